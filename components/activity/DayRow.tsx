import { memo } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatClockTime } from '@/utils/time';

import type { ActivityRow } from './activityRow';

type DayRowProps = {
  row: ActivityRow;
  /** Set on the first row of a day. */
  dayLabel: string | null;
  isLastOfDay: boolean;
};

/** One slice of a day's card, so that a day with many rows is still virtualized. */
export const DayRow = memo(function DayRow({ row, dayLabel, isLastOfDay }: DayRowProps) {
  const topClassName = dayLabel ? 'mt-3 rounded-t-card border-t' : '';
  const bottomClassName = isLastOfDay ? 'mb-3 rounded-b-card border-b' : '';

  return (
    <View>
      {dayLabel ? <SectionLabel>{dayLabel}</SectionLabel> : null}
      <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
        {dayLabel ? null : <Divider />}
        <ListRow
          title={row.title}
          subtitle={row.subtitle}
          icon={row.icon}
          tone={row.tone}
          onPress={row.onPress}
          trailing={
            <Text variant="detail" color="muted" isTabular>
              {formatClockTime(row.at)}
            </Text>
          }
        />
      </View>
    </View>
  );
});
