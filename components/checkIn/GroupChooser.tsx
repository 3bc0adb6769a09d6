import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Group } from '@/api/generated';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { Footnote } from '@/components/ui/Footnote';
import { TextField } from '@/components/ui/TextField';
import { formatCount } from '@/utils/names';

import type { CheckInValues } from './checkInForm';
import { listOfferedGroups, MAX_OFFERED_GROUP_COUNT } from './listOfferedGroups';

type GroupChooserProps = { control: Control<CheckInValues>; groups: Group[] };

export function GroupChooser({ control, groups }: GroupChooserProps) {
  const { field, fieldState } = useController({ control, name: 'chosenGroupIds' });
  const query = useWatch({ control, name: 'groupQuery' });
  const chosenIds = field.value;
  const { offeredGroups, matchCount, omittedCount } = listOfferedGroups(groups, query, chosenIds);

  function toggleGroup(groupId: string) {
    field.onChange(
      chosenIds.includes(groupId)
        ? chosenIds.filter((id) => id !== groupId)
        : [...chosenIds, groupId],
    );
  }

  return (
    <View className="gap-1 pb-3">
      {groups.length > MAX_OFFERED_GROUP_COUNT && (
        <TextField
          control={control}
          name="groupQuery"
          label="Find a group"
          isLabelHidden
          icon="search"
          placeholder="Find a group"
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      <View role="group" aria-label="Groups" className="flex-row flex-wrap gap-x-2">
        {offeredGroups.map(({ id, name }) => (
          <View key={id} className="max-w-full">
            <ChoiceChip
              label={name}
              icon={chosenIds.includes(id) ? 'checkmark' : 'add'}
              isSelected={chosenIds.includes(id)}
              onPress={() => toggleGroup(id)}
            />
          </View>
        ))}
      </View>
      {matchCount === 0 && <Footnote>None of your groups has that name.</Footnote>}
      {omittedCount > 0 && (
        <Footnote>Search to see {formatCount(omittedCount, 'more group')}.</Footnote>
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
