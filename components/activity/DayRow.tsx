import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatClockTime } from '@/utils/time';

import { joinDetails, type ActivityRow } from './activityRow';

/** On a narrower screen, or with larger text, the time moves into the subtitle. */
const TIME_COLUMN_MIN_WIDTH = 360;

type DayRowProps = {
  row: ActivityRow;
  /** Set on the first row of a day. */
  dayLabel: string | null;
  isLastOfDay: boolean;
};

/** One slice of a day's card, so that a day with many rows is still virtualized. */
export const DayRow = memo(function DayRow({ row, dayLabel, isLastOfDay }: DayRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= TIME_COLUMN_MIN_WIDTH;
  const time = formatClockTime(row.at);
  const topClassName = dayLabel ? 'mt-3 rounded-t-card border-t' : '';
  const bottomClassName = isLastOfDay ? 'mb-3 rounded-b-card border-b' : '';

  return (
    <View>
      {dayLabel ? <SectionLabel>{dayLabel}</SectionLabel> : null}
      <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
        {dayLabel ? null : <Divider />}
        <ListRow
          title={row.title}
          subtitle={joinDetails(!hasTimeColumn && time, row.subtitle)}
          hasChevron={false}
          isFeedEntry
          icon={row.icon}
          tone={row.tone}
          onPress={row.onPress}
          trailing={
            hasTimeColumn && (
              <Text variant="detail" color="muted" isTabular>
                {time}
              </Text>
            )
          }
        />
      </View>
    </View>
  );
});
