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
