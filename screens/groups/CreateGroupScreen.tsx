import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TimeoutShareSwitch } from '@/components/group/TimeoutShareSwitch';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useServices } from '@/hooks/useServices';
import { groupNameSchema } from '@/utils/text';

const formSchema = z.object({ name: groupNameSchema });

export function CreateGroupScreen() {
  const { groups } = useServices();
  const replaceScreen = useReplaceScreen();
  const [isTimeoutShareEnabled, setIsTimeoutShareEnabled] = useState(true);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'name', async ({ name }) => {
    const group = await groups.createGroup({ name, isTimeoutShareEnabled });
    replaceScreen('Invite', { groupId: group.id, isNewGroup: true });
  });
  useDiscardConfirmation(form.formState.isDirty && !isSubmitting, 'Discard this group?');

  return (
    <Screen footer={<Button label="Create group" isLoading={isSubmitting} onPress={submitForm} />}>
      <PageIntro title="Create a group">
        Name it, then invite your people. Everyone gets the same tools, and nobody is in charge.
      </PageIntro>
      <TextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="Family, Flat 4, Sunday hikers…"
        autoCapitalize="sentences"
        enterKeyHint="done"
        autoFocus
      />
      <ListCard>
        <TimeoutShareSwitch
          value={isTimeoutShareEnabled}
          onValueChange={setIsTimeoutShareEnabled}
        />
      </ListCard>
    </Screen>
  );
}
