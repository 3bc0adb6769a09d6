import { SwitchRow } from '@/components/ui/SwitchRow';

type TimeoutShareSwitchProps = {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** For a list with one switch for each group. */
  title?: string;
  isDisabled?: boolean;
};

/** Place it in a `ListCard`. */
export function TimeoutShareSwitch({
  title = 'Share if I don’t answer',
  ...switchProps
}: TimeoutShareSwitchProps) {
  const subtitle = switchProps.value
    ? 'If a location check runs out, your location goes to this group once. Only you see this setting.'
    : 'If a location check runs out, this group sees “No location available”. Only you see this setting.';
  return <SwitchRow title={title} subtitle={subtitle} {...switchProps} />;
}
