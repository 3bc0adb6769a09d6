import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './startApp';

/** Presses the last matching button, which is the dialog's while one is open, and lets its action settle. */
export function pressButton(name: string | RegExp): Promise<void> {
  const [button] = screen.getAllByRole('button', { name }).slice(-1);
  return settle(() => void (button && fireEvent.press(button)));
}
