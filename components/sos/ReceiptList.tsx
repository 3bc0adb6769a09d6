import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { Person, SosReceipt } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { AvatarStack } from '@/components/ui/AvatarStack';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { findReceipt, type AlertSummary } from '@/store/alertsStore';
import { formatNameList } from '@/utils/names';
import { convertToMs, formatClockTime } from '@/utils/time';

import { SOS_PANEL_CONTENT_STYLE } from './SosLayout';

type Viewer = { person: Person; receipt: SosReceipt };

/** Those on their way come first, then the order in which they saw it. */
function listViewers(alert: AlertSummary): Viewer[] {
  return alert.recipients
    .flatMap((person) => {
      const receipt = findReceipt(alert, person.userId);
      return receipt ? [{ person, receipt }] : [];
    })
    .sort(
      ({ receipt: first }, { receipt: second }) =>
        Number(!first.replyType) - Number(!second.replyType) ||
        convertToMs(first.seenAt) - convertToMs(second.seenAt),
    );
}

function ViewerRow({ person, receipt }: Viewer) {
  const isOnTheWay = receipt.replyType === 'on_my_way';
  useAnnouncement(isOnTheWay ? `${person.displayName} is on the way` : null);
  return (
    <>
      <ListRow
        title={person.displayName}
        subtitle={`Seen ${formatClockTime(receipt.seenAt)}`}
        leading={<Avatar person={person} size={40} />}
        trailing={
          isOnTheWay ? (
            <Chip label="On my way" icon="walk" tone="success" />
          ) : (
            <Icon name="checkmark-done" color="success" />
          )
        }
      />
      <Divider />
    </>
  );
}

function UnseenRow({ people }: { people: Person[] }) {
  const names = people.map((person) => person.displayName);
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      <AvatarStack people={people} />
      <Text variant="detail" color="muted" className="flex-1">
        Not seen yet: {formatNameList(names, names.length)}
      </Text>
    </View>
  );
}

type ReceiptListProps = {
  /** Undefined until the server has the alert. */
  alert: AlertSummary | undefined;
  /** Beside the heading, or above it without room. */
  headerAction: ReactNode;
  footerAction: ReactNode;
};

export function ReceiptList({ alert, headerAction, footerAction }: ReceiptListProps) {
  const viewers = alert ? listViewers(alert) : [];
  const unseenPeople = alert?.recipients.filter(({ userId }) => !findReceipt(alert, userId)) ?? [];
  const title = alert ? `Seen by ${viewers.length} of ${alert.recipients.length}` : 'Not seen yet';
  useAnnouncement(viewers.length > 0 ? title : null);

  return (
    <FlatList
      tabIndex={0}
      data={viewers}
      keyExtractor={(viewer) => viewer.person.userId}
      renderItem={({ item }) => <ViewerRow {...item} />}
      className="grow-0"
      contentContainerStyle={SOS_PANEL_CONTENT_STYLE}
      ListHeaderComponent={
        <View className="flex-row flex-wrap-reverse items-center justify-between gap-3">
          <Text role="heading" aria-level={2} variant="cardTitle">
            {title}
          </Text>
          {headerAction}
        </View>
      }
      ListFooterComponent={
        <>
          {!alert && (
            <Text variant="callout" color="muted" className="pb-1">
              Once your SOS gets through, you’ll see here who has opened it.
            </Text>
          )}
          {unseenPeople.length > 0 && <UnseenRow people={unseenPeople} />}
          {footerAction ? <View className="pt-1.5">{footerAction}</View> : null}
        </>
      }
    />
  );
}
