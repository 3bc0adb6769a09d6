import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { Group } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useServices } from '@/hooks/useServices';
import { groupNameSchema } from '@/utils/text';

const formSchema = z.object({ name: groupNameSchema });

export function RenameGroupForm({ group }: { group: Group }) {
  const { groups } = useServices();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { name: group.name },
    // Another member's rename must not replace what the user is typing.
    resetOptions: { keepDirtyValues: true },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'name', async (values) => {
    const { name } = await groups.renameGroup(group.id, values.name);
    form.reset({ name }, { keepDirtyValues: false });
    Keyboard.dismiss();
    showToast('Group renamed', 'success');
  });
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty && !isSubmitting, 'Discard the new name?');

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Group name"
        hint="Any member can change it, for everyone."
        autoCapitalize="sentences"
        enterKeyHint="done"
        onSubmitEditing={isDirty ? submitForm : undefined}
      />
      {isDirty && <Button label="Save name" isLoading={isSubmitting} onPress={submitForm} />}
    </>
  );
}
