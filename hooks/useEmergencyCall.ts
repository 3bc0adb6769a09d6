import { raiseToast } from '@/store/toastStore';
import { getEmergencyNumber } from '@/utils/emergencyNumber';
import { logError } from '@/utils/errors';

import { useServices } from './useServices';

/** Opens the dialler with the region's number. The user still places the call. */
export function useEmergencyCall() {
  const { device, launcher } = useServices().adapters;
  const emergencyNumber = getEmergencyNumber(device.getRegionCode());

  async function callEmergencyServices(): Promise<void> {
    try {
      await launcher.openDialler(emergencyNumber);
    } catch (error) {
      logError('Opening the dialler', error);
      raiseToast({ tone: 'error', message: `Couldn’t open the dialler. Call ${emergencyNumber}.` });
    }
  }

  return { emergencyNumber, callEmergencyServices };
}
