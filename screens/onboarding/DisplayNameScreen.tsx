import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useServices } from '@/hooks/useServices';
import { useUserId } from '@/store/sessionStore';
import { displayNameSchema } from '@/utils/text';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen() {
  const { session } = useServices();
  const userId = useUserId();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName: '' } });
  const typedName = useWatch({ control: form.control, name: 'displayName' }).trim();
  const { submitForm, isSubmitting } = useFormSubmit(form, 'displayName', ({ displayName }) =>
    session.setDisplayName(displayName),
  );

  return (
    <Screen
      variant="bare"
      footer={<Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <View className="mt-3 h-16 w-16 items-center justify-center rounded-full bg-accent-tint">
        {userId && typedName ? (
          <Avatar person={{ userId, displayName: typedName }} size={64} />
        ) : (
          <Icon name="person" size={28} color="accent" />
        )}
      </View>
      <PageIntro title="What’s your name?">
        Your groups see it when you check in or send an SOS. You can change it later.
      </PageIntro>
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        placeholder="What your people call you"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        autoFocus
      />
    </Screen>
  );
}
