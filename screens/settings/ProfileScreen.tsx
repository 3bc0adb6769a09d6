import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PhotoEditor } from '@/components/settings/PhotoEditor';
import { Button } from '@/components/ui/Button';
import { formatEmail } from '@/components/ui/formatEmail';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/store/sessionStore';
import { displayNameSchema } from '@/utils/text';

const formSchema = z.object({ displayName: displayNameSchema });

export function ProfileScreen() {
  const { session } = useServices();
  const user = useSessionStore((state) => state.user);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const { isDirty } = form.formState;
  const { submitForm, isSubmitting } = useFormSubmit(form, 'displayName', async (values) => {
    await session.setDisplayName(values.displayName);
    form.reset(values);
    showToast('Name saved', 'success');
  });
  useDiscardConfirmation(isDirty, 'Discard your new name?');
  if (!user) return null;

  return (
    <Screen
      title="Profile"
      footer={
        <Button
          label="Save name"
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PhotoEditor user={user} />
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Your groups see your name and photo on your pin and in their lists."
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ListCard>
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title={formatEmail(user.email)}
          subtitle="Nobody in your groups sees this address."
        />
      </ListCard>
    </Screen>
  );
}
