import { SwitchRow } from '@/components/ui/SwitchRow';

const FULL_SUBTITLES = {
  on: 'If a location check times out, your location goes to this group once. Only you see this setting.',
  off: 'If a location check times out, this group sees “No location available”. Only you see this setting.',
};
const SHORT_SUBTITLES = { on: 'Share once if I don’t answer', off: 'Share nothing' };

type TimeoutShareSwitchProps = {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** For a list with one switch for each group. The list then explains the setting, not each row. */
  title?: string;
  isDisabled?: boolean;
};

/** Place it in a `ListCard`. */
export function TimeoutShareSwitch({ title, ...switchProps }: TimeoutShareSwitchProps) {
  const subtitles = title ? SHORT_SUBTITLES : FULL_SUBTITLES;
  return (
    <SwitchRow
      title={title ?? 'Share if I don’t answer'}
      subtitle={switchProps.value ? subtitles.on : subtitles.off}
      {...switchProps}
    />
  );
}
