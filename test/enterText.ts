import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './startApp';

/** Replaces the text of the field named `label`, and lets its handlers settle. */
export function enterText(label: string, text: string): Promise<void> {
  return settle(() => void fireEvent.changeText(screen.getByLabelText(label), text));
}
