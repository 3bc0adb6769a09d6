import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from './startApp';

export function pressButton(name: string | RegExp): Promise<void> {
  return settle(() => void fireEvent.press(screen.getByRole('button', { name })));
}

export function enterText(label: string, text: string): Promise<void> {
  return settle(() => void fireEvent.changeText(screen.getByLabelText(label), text));
}
