import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '@/api/errorMessage';

/**
 * Returns a handler that validates `form` and runs `action`, once at a time. A failure keeps the
 * input and appears under the field `fieldName`.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldName: FieldPath<Values>,
  action: (values: Output) => Promise<void>,
) {
  const { isSubmitting } = form.formState;

  async function submitForm(): Promise<void> {
    if (isSubmitting) return;
    await form.handleSubmit(async (values) => {
      try {
        await action(values);
      } catch (error) {
        form.setError(fieldName, { message: getErrorMessage(error) });
      }
    })();
  }

  return { submitForm, isSubmitting };
}
