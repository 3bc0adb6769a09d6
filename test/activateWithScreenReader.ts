import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Emits the event of a VoiceOver or TalkBack double tap on the button `name`. */
export function activateWithScreenReader(name: string): void {
  const button = screen.getByRole('button', { name });
  if (Platform.OS === 'ios') fireEvent(button, 'accessibilityTap');
  else fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
}
