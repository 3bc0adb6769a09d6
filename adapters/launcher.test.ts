import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createLauncherAdapter } from './launcher';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sms', () => ({}));

test('opens the dialler with the number', async () => {
  await createLauncherAdapter().openDialler('112');

  expect(openURL).toHaveBeenLastCalledWith('tel:112');
});

test('opens the maps app with decimal coordinates and an escaped label', async () => {
  await createLauncherAdapter().openMaps({ lat: 51.48, lng: 1e-7, label: 'Ana (R&D)' });

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?ll=51.480000,0.000000&q=Ana%20%28R%26D%29'
      : 'geo:51.480000,0.000000?q=51.480000,0.000000(Ana%20%28R%26D%29)',
  );
});
