// What the app must tell its users, whatever the layout of each screen.
import { screen } from '@testing-library/react-native';

import { buildSosAlert } from '@/test/builders';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';

import { HowSharingWorksScreen } from './settings/HowSharingWorksScreen';
import { SignInScreen } from './signIn/SignInScreen';
import { SosAlertScreen } from './sos/SosAlertScreen';
import { TestAlertScreen } from './sos/TestAlertScreen';

test('sign-in says that each person needs their own address', async () => {
  await renderScreen(await startApp({ isSignedIn: false }), 'SignIn', SignInScreen);

  expect(screen.getByText(/Each person needs their own address/)).toBeOnTheScreen();
});

test('Settings says that locations are erased after 30 days', async () => {
  await renderScreen(await startApp(), 'HowSharingWorks', HowSharingWorksScreen);

  expect(screen.getByText(/erased after 30 days/)).toBeOnTheScreen();
});

test.each(['Mute', 'Do Not Disturb'])('"Test my alert" explains %s', async (topic) => {
  await renderScreen(await startApp(), 'TestAlert', TestAlertScreen);

  expect(screen.getByText(topic)).toBeOnTheScreen();
});

test('a received alert says that the app does not contact emergency services', async () => {
  const app = await startApp({ alerts: [buildSosAlert()] });

  await renderScreen(app, 'SosAlert', SosAlertScreen, { sosId: 'sos-1' });

  expect(screen.getByText(/doesn’t contact emergency services/)).toBeOnTheScreen();
});
