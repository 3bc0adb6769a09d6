import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { useUserAction } from '@/hooks/useUserAction';
import { assertNoActiveSos } from '@/services/sos/sosGuard';

export function DeleteAccountScreen() {
  const { account, session } = useServices();
  const exportAction = useUserAction();
  const deleteAction = useUserAction();

  async function deleteAccount() {
    assertNoActiveSos({ allowsLostContact: true });
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.deleteAccount();
    showToast('Your account has been deleted', 'success');
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Download my data first"
            icon="download-outline"
            variant="plain"
            size="small"
            isLoading={exportAction.isRunning}
            onPress={() => exportAction.runAction(account.shareExport)}
          />
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deleteAction.isRunning}
            onPress={() => deleteAction.runAction(deleteAccount)}
          />
        </>
      }
    >
      <PageIntro icon="trash" tone="danger" title="Delete your account">
        Everything that Porchlight holds about you is erased at once.
      </PageIntro>
      <ListCard>
        <ListRow
          icon="location"
          tone="danger"
          title="Your pins and history"
          subtitle="Every check-in, location check, nudge and SOS."
        />
        <ListRow
          icon="people"
          tone="danger"
          title="Your place in every group"
          subtitle="The groups carry on, and you get none of their alerts."
        />
        <ListRow
          icon="person"
          tone="danger"
          title="Your profile"
          subtitle="Your name, photo and email address. All of your phones are signed out."
        />
      </ListCard>
    </Screen>
  );
}
