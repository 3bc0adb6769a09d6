import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useGroupsStore } from '@/store/groupsStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useIsSosActive } from '@/store/sosStore';

import { AudiencePicker } from './AudiencePicker';
import { LocationDeniedNotice } from './LocationDeniedNotice';
import { PlacePicker } from './PlacePicker';
import { useCheckInForm } from './useCheckInForm';

type CheckInSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** The audience when "All my groups" is off. Without it, the user chooses groups. */
  groupId?: string;
};

/** Mounts each time that the sheet opens, so no choice carries over from the last check-in. */
function CheckInForm({ groupId, onClose }: Omit<CheckInSheetProps, 'isVisible'>) {
  const groups = useGroupsStore((state) => state.groups);
  const isLocationDenied = usePermissionsStore((state) => state.location?.permission === 'denied');
  const isSosActive = useIsSosActive();
  const { form, progress, submitCheckIn } = useCheckInForm(groupId, onClose);
  const isLocating = progress.phase === 'locating';
  const failure = progress.phase === 'failed' ? progress : null;
  const canRetryFix = failure?.wasWithLocation && !isLocationDenied;
  const idleLabel = canRetryFix ? 'Try again with location' : 'With location';

  return (
    <>
      <PlacePicker form={form} />
      <AudiencePicker
        control={form.control}
        groups={groups}
        canChooseGroups={groupId === undefined}
        isDisabled={isLocating}
      />
      {isLocationDenied && (
        <LocationDeniedNotice message="Location access is off, so your pin can’t be added." />
      )}
      {(canRetryFix || !failure?.wasWithLocation) && <FieldError message={failure?.message} />}
      <Button
        label={isLocating ? 'Finding your location…' : idleLabel}
        icon={canRetryFix ? 'refresh' : 'location'}
        isDisabled={isLocationDenied}
        isLoading={isLocating}
        onPress={() => submitCheckIn(true)}
      />
      <Button
        label="Without location"
        icon="checkmark"
        variant={isLocationDenied ? 'primary' : 'tinted'}
        onPress={() => submitCheckIn(false)}
      />
      {(isSosActive || !isLocationDenied) && (
        <Text variant="caption" color="muted" className="text-center">
          {isSosActive
            ? 'Checking in doesn’t end your SOS.'
            : 'Your location is sent once. It won’t follow you.'}
        </Text>
      )}
    </>
  );
}

export function CheckInSheet({ isVisible, onClose, groupId }: CheckInSheetProps) {
  return (
    <Sheet isOpen={isVisible} onClose={onClose} title="Let them know you’re OK">
      <CheckInForm groupId={groupId} onClose={onClose} />
    </Sheet>
  );
}
