import { Footnote } from '@/components/ui/Footnote';
import { PhoneCard } from '@/components/settings/PhoneCard';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { usePhones } from '@/hooks/usePhones';
import { useServices } from '@/hooks/useServices';

function PhoneList() {
  const { account } = useServices();
  const { sessions, isFetching, hasFetchFailed } = usePhones();

  if (hasFetchFailed) {
    return (
      <ErrorState
        title="Couldn’t load your phones"
        message="Check your connection and try again."
        isRetrying={isFetching}
        onRetry={account.refreshPhones}
      />
    );
  }
  if (!sessions) return <SkeletonList label="Loading your phones" rowCount={2} />;
  return (
    <>
      {sessions.map((session) => (
        <PhoneCard key={session.id} session={session} />
      ))}
      <Footnote>
        Every phone gets your alerts. Only the main phone can share your location after a missed
        check, so a spare one at home never answers for you.
      </Footnote>
      <Footnote>We email you whenever your account signs in on a new phone.</Footnote>
    </>
  );
}

export function PhonesScreen() {
  return (
    <Screen title="Signed-in phones">
      <PhoneList />
    </Screen>
  );
}
