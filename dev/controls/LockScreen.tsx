import { useStore } from 'zustand';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';

export function LockScreen({ phone }: { phone: SimulatedPhone }) {
  const { isLocked, isUpdatingLocation, notifications } = useStore(phone.store);
  if (!isLocked) return null;

  return (
    <div className="preview-lock">
      <h2>Locked</h2>
      {isUpdatingLocation && <p>Porchlight is using your location</p>}
      {notifications.map(({ title, body, payload }) => (
        <button
          key={payload.id}
          className="preview-notification"
          onClick={() => phone.tapNotification(payload)}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      <button onClick={() => phone.store.setState({ isLocked: false })}>Unlock</button>
    </div>
  );
}
