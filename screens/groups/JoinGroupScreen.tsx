import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { isRefusal } from '@/api/apiError';
import { TimeoutShareSwitch } from '@/components/group/TimeoutShareSwitch';
import { Footnote } from '@/components/ui/Footnote';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { ListCard } from '@/components/ui/ListCard';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useServices } from '@/hooks/useServices';
import {
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
  normalizeCode,
  parseInviteCode,
} from '@/utils/codes';

const formSchema = z.object({ inviteCode: inviteCodeSchema });

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>) {
  const linkedCode = route.params?.inviteCode;
  const { groups } = useServices();
  const replaceScreen = useReplaceScreen();
  const [isTimeoutShareEnabled, setIsTimeoutShareEnabled] = useState(true);
  const [existingGroupId, setExistingGroupId] = useState<string>();

  const form = useForm({
    resolver: zodResolver(formSchema),
    values: { inviteCode: linkedCode ?? '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'inviteCode' });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'inviteCode', async ({ inviteCode }) => {
    try {
      const group = await groups.joinGroup({ inviteCode, isTimeoutShareEnabled });
      replaceScreen('Group', { groupId: group.id });
    } catch (error) {
      if (isRefusal(error, 'already_member')) setExistingGroupId(error.details.groupId);
      throw error;
    }
  });

  function handleChangeText(text: string) {
    const code = parseInviteCode(text) ?? normalizeCode(text);
    if (code.length > INVITE_CODE_LENGTH) {
      form.setError('inviteCode', { message: `A code has ${INVITE_CODE_LENGTH} characters.` });
      return;
    }
    form.clearErrors();
    setExistingGroupId(undefined);
    field.onChange(code);
  }

  return (
    <Screen
      footer={
        existingGroupId && fieldState.error ? (
          <Button
            label="Go to group"
            onPress={() => replaceScreen('Group', { groupId: existingGroupId })}
          />
        ) : (
          <Button label="Join group" isLoading={isSubmitting} onPress={submitForm} />
        )
      }
    >
      <PageIntro title="Join a group">
        {linkedCode
          ? 'The code from your invite is filled in. Join only if you know who sent it.'
          : `Enter the ${INVITE_CODE_LENGTH}-character code, or paste the whole invite.`}
      </PageIntro>
      <CodeInput
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        value={field.value}
        onChangeText={handleChangeText}
        errorMessage={fieldState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        autoFocus={!linkedCode}
      />
      <ListCard>
        <TimeoutShareSwitch
          value={isTimeoutShareEnabled}
          onValueChange={setIsTimeoutShareEnabled}
        />
      </ListCard>
      <Footnote>
        The group is told that you joined. Joining shares your name, not your location. A code lasts
        7 days, so ask for a new one if yours isn’t found.
      </Footnote>
    </Screen>
  );
}
