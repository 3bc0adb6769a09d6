import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { isRefusal } from '@/api/apiError';
import { TimeoutShareSwitch } from '@/components/group/TimeoutShareSwitch';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeInput } from '@/components/ui/CodeInput';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useReplaceScreen } from '@/hooks/useReplaceScreen';
import { useServices } from '@/hooks/useServices';
import { useGroup } from '@/store/groupsStore';
import {
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
  normalizeCode,
  parseInviteCode,
} from '@/utils/codes';

const TRUST_NOTE = 'Join only if you know who sent it.';

const formSchema = z.object({ inviteCode: inviteCodeSchema });

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>) {
  const linkedCode = route.params?.inviteCode;
  const { groups } = useServices();
  const replaceScreen = useReplaceScreen();
  const [isTimeoutShareEnabled, setIsTimeoutShareEnabled] = useState(true);
  const [joinError, setJoinError] = useState<unknown>(null);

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
      setJoinError(error);
      throw error;
    }
  });

  // Another invite link replaces the code and clears the field's error.
  const currentError = fieldState.error && joinError;
  const isCodeNotFound = isRefusal(currentError, 'invite_code_not_found');
  const joinedGroupId = isRefusal(currentError, 'already_member') && currentError.details.groupId;
  const joinedGroupName = useGroup(joinedGroupId || '')?.name;

  function handleChangeText(text: string) {
    const code = parseInviteCode(text) ?? normalizeCode(text);
    if (code.length > INVITE_CODE_LENGTH) {
      form.setError('inviteCode', { message: `A code has ${INVITE_CODE_LENGTH} characters.` });
      return;
    }
    form.clearErrors();
    setJoinError(null);
    field.onChange(code);
  }

  return (
    <Screen
      footer={
        joinedGroupId ? (
          <Button
            label="Go to group"
            onPress={() => replaceScreen('Group', { groupId: joinedGroupId })}
          />
        ) : (
          <Button label="Join group" isLoading={isSubmitting} onPress={submitForm} />
        )
      }
    >
      <PageIntro title="Join a group">
        {linkedCode
          ? `The code from your invite is filled in.${joinedGroupId ? '' : ` ${TRUST_NOTE}`}`
          : `Enter the ${INVITE_CODE_LENGTH}-character code, or paste the whole invite.`}
      </PageIntro>
      <CodeInput
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        value={field.value}
        onChangeText={handleChangeText}
        errorMessage={joinedGroupId ? null : fieldState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        autoFocus={!linkedCode}
      />
      {isCodeNotFound && <Footnote>Check it, or ask for a new one: a code lasts 7 days.</Footnote>}
      {joinedGroupId ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title="Already a member"
          message={`This code is for ${joinedGroupName ?? 'one of your groups'}.`}
        />
      ) : (
        <>
          <ListCard>
            <TimeoutShareSwitch
              value={isTimeoutShareEnabled}
              onValueChange={setIsTimeoutShareEnabled}
            />
          </ListCard>
          <Footnote>
            The group is told that you joined. Joining shares your name, not your location.
          </Footnote>
        </>
      )}
    </Screen>
  );
}
