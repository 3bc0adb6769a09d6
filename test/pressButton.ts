import { fireEvent, screen } from '@testing-library/react-native';
import { runAndFlush } from './startApp';

/** Presses the last matching button, which is the dialog's if one is open, and flushes promises. */
export function pressButton(name: string | RegExp): Promise<void> {
  const [button] = screen.getAllByRole('button', { name }).slice(-1);
  return runAndFlush(() => void (button && fireEvent.press(button)));
}
