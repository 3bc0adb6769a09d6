import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { TextField } from '@/components/ui/TextField';

import { OTHER_PLACE, type CheckInValues } from './checkInForm';

const PLACES = [
  { label: 'Home', icon: 'home' },
  { label: 'Work', icon: 'briefcase' },
  { label: 'School', icon: 'school' },
  { label: OTHER_PLACE, icon: 'create' },
] as const;
/** In a narrower window, or with larger text, the four chips fit on one line only without their icons. */
const ICONS_MIN_WINDOW_WIDTH = 375;

export function PlacePicker({ form }: { form: UseFormReturn<CheckInValues> }) {
  const place = useWatch({ control: form.control, name: 'place' });
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= ICONS_MIN_WINDOW_WIDTH;

  function togglePlace(label: string) {
    form.setValue('place', label === place ? '' : label);
    // A hidden field must not hold an invalid value.
    form.setValue('customLabel', '');
    form.clearErrors('customLabel');
  }

  return (
    <>
      <View
        role="group"
        aria-label="Place label, optional"
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {PLACES.map(({ label, icon }) => (
          <ChoiceChip
            key={label}
            label={label}
            icon={hasIcons ? icon : undefined}
            isSelected={label === place}
            onPress={() => togglePlace(label)}
          />
        ))}
      </View>
      {place === OTHER_PLACE && (
        <TextField
          control={form.control}
          name="customLabel"
          label="Where are you?"
          placeholder="Library, Gym, Mum’s…"
          autoCapitalize="sentences"
          enterKeyHint="done"
          autoFocus
        />
      )}
    </>
  );
}
