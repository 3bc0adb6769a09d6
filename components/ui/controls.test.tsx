import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LEO, MAYA, SAM } from '@/test/builders';
import { Avatar } from './Avatar';
import { AvatarStack } from './AvatarStack';
import { Banner } from './Banner';
import { Button } from './Button';
import { CodeInput } from './CodeInput';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';

jest.mock('./Icon', () => ({ Icon: () => null }));

const INCLUDING_DECORATIVE = { includeHiddenElements: true };

test.each([{ isLoading: true }, { isDisabled: true }])(
  'a button with %o ignores a press',
  (state) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...state} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  },
);

test('pressing a switch row reports the opposite value', () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="All my groups" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'All my groups', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('a segmented control reports the option that is pressed', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'all', label: 'Everything' },
    { value: 'own', label: 'My location' },
  ];
  render(<SegmentedControl label="Filter" options={options} value="all" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { selected: false }));

  expect(onChange).toHaveBeenCalledWith('own');
});

test('a code pasted after some characters replaces them', () => {
  const onChangeText = jest.fn();
  render(<CodeInput label="Code" length={6} value="12" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '12482913');

  expect(onChangeText).toHaveBeenCalledWith('482913');
});

test('a banner with a running timer is announced once', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const props = { tone: 'danger', icon: 'lock-closed', announcement: 'Locked' } as const;
  render(<Banner {...props} title="Locked for 0:52" />);

  screen.rerender(<Banner {...props} title="Locked for 0:51" />);

  expect(announce.mock.calls).toEqual([['Locked']]);
});

test('an avatar shows a whole emoji as its initial', () => {
  render(<Avatar person={{ ...SAM, displayName: '👩🏽‍🚒 Sam' }} />);

  expect(screen.getByText('👩🏽‍🚒', INCLUDING_DECORATIVE)).toBeOnTheScreen();
});

test('an avatar stack counts the people that it has no room for', () => {
  render(<AvatarStack people={[SAM, MAYA, LEO]} maxCount={2} />);

  expect(screen.getByText('+2', INCLUDING_DECORATIVE)).toBeOnTheScreen();
});
