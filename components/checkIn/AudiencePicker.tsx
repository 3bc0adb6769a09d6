import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { Group } from '@/api/generated';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatNameList } from '@/utils/names';

import type { CheckInValues } from './checkInForm';
import { GroupChooser } from './GroupChooser';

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
  const isForAllGroups = allGroupsField.value;
  const chosenIds = useWatch({ control, name: 'chosenGroupIds' });

  function formatAudience(): string {
    const audience = groups.filter(({ id }) => isForAllGroups || chosenIds.includes(id));
    const names = formatNameList(audience.map(({ name }) => name));
    if (isForAllGroups) return names;
    return audience.length > 0 ? `Only ${names}` : 'Choose the groups below';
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
        <GroupChooser control={control} groups={groups} />
      )}
    </View>
  );
}
