import { View } from 'react-native';
import type { User } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { UserAvatar } from '@/components/ui/UserAvatar';

export function PhotoEditor({ user }: { user: User }) {
  const { account } = useServices();
  const chooseAction = useUserAction();
  const removeAction = useUserAction();

  return (
    <View className="items-center gap-4 py-3">
      <UserAvatar user={user} size={104} />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={user.photoId ? 'Change photo' : 'Add a photo'}
          icon="image"
          variant="tinted"
          size="small"
          isLoading={chooseAction.isRunning}
          onPress={() => chooseAction.runAction(account.choosePhoto)}
        />
        {user.photoId && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="outline"
            size="small"
            isLoading={removeAction.isRunning}
            onPress={() => removeAction.runAction(account.removePhoto)}
          />
        )}
      </View>
    </View>
  );
}
