import { Button } from '@/components/ui/Button';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSessionStore } from '@/store/sessionStore';

import { ButtonRow } from './ButtonRow';
import { EmergencyCallButton } from './EmergencyCallButton';
import { EmergencyNote } from './EmergencyNote';

/** On a compact display the two buttons share a row, which leaves room for the receipts. */
export function OwnSosActions({ onCancel }: { onCancel: () => void }) {
  const hasPin = useSessionStore((state) => Boolean(state.user?.pinSalt));
  const isCompact = useIsCompact();
  const cancelProps = { label: 'Cancel SOS', variant: 'outline', onPress: onCancel } as const;

  return (
    <>
      <EmergencyNote />
      {isCompact ? (
        <ButtonRow>
          <EmergencyCallButton
            label="Emergency call"
            icon={undefined}
            variant="destructive"
            className="grow"
          />
          <Button {...cancelProps} className="grow" />
        </ButtonRow>
      ) : (
        <>
          <EmergencyCallButton variant="destructive" />
          <Button {...cancelProps} icon={hasPin ? 'lock-closed' : undefined} />
        </>
      )}
    </>
  );
}
