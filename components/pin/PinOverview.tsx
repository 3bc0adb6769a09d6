import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { useIsSosActive } from '@/store/sosStore';

export type PinTask = 'set' | 'change' | 'remove' | 'reset';

type PinOverviewProps = {
  hasPin: boolean;
  isSendingCode: boolean;
  onSelectTask: (task: PinTask) => void;
};

export function PinOverview({ hasPin, isSendingCode, onSelectTask }: PinOverviewProps) {
  const isSosActive = useIsSosActive();

  return (
    <Screen
      footer={
        !hasPin && (
          <Button label="Set a PIN" isDisabled={isSosActive} onPress={() => onSelectTask('set')} />
        )
      }
    >
      <PageIntro
        icon="lock-closed"
        tone={hasPin ? 'success' : 'accent'}
        title={hasPin ? 'Your PIN is on' : 'Protect your SOS'}
      >
        With a PIN, someone who takes your phone can’t cancel your SOS. Sending one never needs it.
      </PageIntro>
      {isSosActive && (
        <Banner
          tone="danger"
          icon="lock-closed"
          title="Not while your SOS is on"
          message="A PIN can’t be set, changed, removed or reset until it has ended."
        />
      )}
      {hasPin && !isSosActive && (
        <ListCard>
          <ListRow icon="keypad" title="Change PIN" onPress={() => onSelectTask('change')} />
          <ListRow
            icon="mail"
            title="Forgot PIN"
            subtitle={isSendingCode ? 'Sending a code…' : 'Remove it with a code by email'}
            onPress={() => onSelectTask('reset')}
          />
          <ListRow
            icon="trash"
            title="Remove PIN"
            isDestructive
            onPress={() => onSelectTask('remove')}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon="warning"
          tone="neutral"
          title={hasPin ? 'Don’t forget your PIN' : 'Choose one you won’t forget'}
          subtitle="“Forgot PIN” doesn’t work during an SOS. The only way to stop sharing then is to withdraw location permission in your phone’s settings."
        />
        <ListRow
          icon="cloud"
          tone="neutral"
          title="Cancelling needs a connection"
          subtitle="Your PIN is checked by Porchlight, not by this phone."
        />
      </ListCard>
    </Screen>
  );
}
