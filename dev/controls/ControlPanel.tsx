import { useStore } from 'zustand';
import { PLACES } from '@/dev/demo/places';
import type { PhoneState } from '@/dev/phone/phoneStore';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { DEV_PORTS, getLocalUrl } from '@/dev/stack/ports';
import { ChoiceGroup } from './ChoiceGroup';
import { PersonPicker } from './PersonPicker';

export function ControlPanel({ phone }: { phone: SimulatedPhone }) {
  const state = useStore(phone.store);
  const lastHandoff = state.handoffs.at(-1);

  function renderSetting<Key extends keyof PhoneState>(
    label: string,
    key: Key,
    choices: Record<string, PhoneState[Key]>,
  ) {
    return (
      <ChoiceGroup
        label={label}
        choices={choices}
        selectedValue={state[key]}
        onSelect={(value) => phone.store.setState({ [key]: value })}
      />
    );
  }

  return (
    <aside className="preview-panel">
      <header>
        <h1>Preview controls</h1>
        <p>
          Each tab is its own phone:{' '}
          <a href="/" target="_blank" rel="noreferrer">
            open another
          </a>
          . Reloading restarts the app. Mail arrives in the{' '}
          <a href={getLocalUrl(DEV_PORTS.inbox)} target="_blank" rel="noreferrer">
            inbox
          </a>
          .
        </p>
      </header>
      <PersonPicker phone={phone} />
      {renderSetting('Position', 'position', {
        Home: PLACES.home,
        Work: PLACES.work,
        Park: PLACES.park,
        Library: PLACES.library,
        School: PLACES.school,
      })}
      {renderSetting('Movement', 'speedMps', { Still: 0, Walk: 2, Cycle: 7, Drive: 20 })}
      {renderSetting('GPS signal', 'hasGpsSignal', { Good: true, None: false })}
      {renderSetting('Location permission', 'locationPermission', {
        'Not asked': 'undetermined',
        Denied: 'denied',
        'While using': 'whileInUse',
        Always: 'always',
      })}
      {renderSetting('Notification permission', 'notificationPermission', {
        'Not asked': 'undetermined',
        Denied: 'denied',
        Allowed: 'granted',
      })}
      {renderSetting('Network', 'isOffline', { Online: false, Offline: true })}
      {renderSetting('Screen', 'isLocked', { Unlocked: false, Locked: true })}
      {lastHandoff && (
        <p role="status">
          Handed to the phone ({lastHandoff.type}): {lastHandoff.text}
        </p>
      )}
    </aside>
  );
}
