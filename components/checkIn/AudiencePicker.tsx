import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Group } from '@/api/generated';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FieldError } from '@/components/ui/FieldError';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatNameList } from '@/utils/names';

import type { CheckInValues } from './checkInForm';

type AudiencePickerProps = {
  control: Control<CheckInValues>;
  groups: Group[];
  /** False when the sheet belongs to one group, which is then the only alternative to all. */
  canChooseGroups: boolean;
  /** True while a check-in is under way: its groups were fixed by the tap. */
  isDisabled: boolean;
};

export function AudiencePicker({
  control,
  groups,
  canChooseGroups,
  isDisabled,
}: AudiencePickerProps) {
  const { field: allGroupsField } = useController({ control, name: 'isForAllGroups' });
  const { field: chosenField, fieldState } = useController({ control, name: 'chosenGroupIds' });
  const isForAllGroups = allGroupsField.value;
  const chosenIds = chosenField.value;

  function formatAudience(): string {
    const audience = groups.filter(({ id }) => isForAllGroups || chosenIds.includes(id));
    const names = formatNameList(audience.map(({ name }) => name));
    if (isForAllGroups) return names;
    return audience.length > 0 ? `Only ${names}` : 'Choose the groups below';
  }

  function toggleGroup(groupId: string) {
    chosenField.onChange(
      chosenIds.includes(groupId)
        ? chosenIds.filter((id) => id !== groupId)
        : [...chosenIds, groupId],
    );
  }

  return (
    <View className="rounded-card border border-border bg-field px-4">
      <SwitchRow
        title="All my groups"
        subtitle={formatAudience()}
        value={isForAllGroups}
        onValueChange={allGroupsField.onChange}
        isDisabled={isDisabled}
      />
      {!isForAllGroups && canChooseGroups && !isDisabled && (
        <View className="gap-1 pb-3">
          <View role="group" aria-label="Groups" className="flex-row flex-wrap gap-x-2">
            {groups.map(({ id, name }) => (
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
          <FieldError message={fieldState.error?.message} />
        </View>
      )}
    </View>
  );
}
