import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from './Text';

test('a sentence that starts with a right-to-left name is laid out left to right', () => {
  render(<Text>{'ليلى'} needs help</Text>);

  const expectedMark = Platform.OS === 'android' ? '\u200E' : '';
  expect(screen.getByText(`${expectedMark}ليلى needs help`)).toHaveStyle({
    writingDirection: 'ltr',
  });
});

test('a sentence that starts with a Latin letter gets no direction mark', () => {
  render(<Text>Waiting for ليلى</Text>);

  expect(screen.getByText('Waiting for ليلى')).toBeOnTheScreen();
});

test('a number after a right-to-left label and a separator stays on its right', () => {
  render(<Text>At العمل · 50 min ago</Text>);

  expect(screen.getByText('At العمل ·\u200E 50 min ago')).toBeOnTheScreen();
});
