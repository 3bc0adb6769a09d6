import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';

/** Asks the question `title` before the user goes back from a form with unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean, title: string): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    // Only going back asks: an incoming alert must be able to replace the form at once.
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    const shouldLeave =
      !isGoingBack ||
      (await requestConfirmation({
        title,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(action);
  });
}
