import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';

/** The only three ways in which a location reaches a group. */
export function SharingCases() {
  return (
    <ListCard>
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title="You check in with location"
        subtitle="Once, to the groups you choose."
      />
      <ListRow
        icon="timer"
        tone="pending"
        title="You miss a location check"
        subtitle="Once, after 5 minutes, if your phone can."
      />
      <ListRow
        icon="alert-circle"
        tone="danger"
        title="You send an SOS"
        subtitle="Live, until you cancel it."
      />
    </ListCard>
  );
}
