import { fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from './startApp';

/** Replaces the text of the field named `label`, and flushes the promises of its handlers. */
export function enterText(label: string, text: string): Promise<void> {
  return runAndFlush(() => void fireEvent.changeText(screen.getByLabelText(label), text));
}
