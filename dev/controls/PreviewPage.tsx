import './controls.css';
import { useState } from 'react';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { ControlPanel } from './ControlPanel';
import { LockScreen } from './LockScreen';

/** The app runs in a frame of its own, so that it measures a phone-sized window. */
export function PreviewPage() {
  const [phone, setPhone] = useState<SimulatedPhone>();

  return (
    <main className="preview">
      <div className="preview-phone">
        <iframe
          title="Phone"
          src="/?view=phone"
          onLoad={({ currentTarget }) => setPhone(currentTarget.contentWindow?.simulatedPhone)}
        />
        {phone && <LockScreen phone={phone} />}
      </div>
      {phone && <ControlPanel phone={phone} />}
    </main>
  );
}
