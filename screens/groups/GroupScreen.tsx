import { View } from 'react-native';

import { GroupActionBar } from '@/components/group/GroupActionBar';
import { GroupOverview } from '@/components/group/GroupOverview';
import { GroupUnavailable } from '@/components/group/GroupUnavailable';
import { SosButton } from '@/components/sos/SosButton';
import { useValueFrozenDuringHold } from '@/components/sos/useValueFrozenDuringHold';
import type { ScreenProps } from '@/constants/routes';
import { useGroup } from '@/store/groupsStore';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const group = useValueFrozenDuringHold(useGroup(route.params.groupId));
  if (!group)
    return (
      <GroupUnavailable
        footer={
          <View className="items-end">
            <SosButton />
          </View>
        }
      />
    );

  return (
    // The key resets the camera, the selection and any open sheet when the user switches group.
    <View key={group.id} role="main" className="flex-1 bg-surface">
      <GroupOverview group={group} onSwitchGroup={(groupId) => navigation.setParams({ groupId })} />
      <GroupActionBar groupId={group.id} />
    </View>
  );
}
