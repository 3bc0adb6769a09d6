import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { buildSosAlert } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { openSheet } from '@/test/sheetActions';
import { runAndFlush } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';

import { ActiveSosScreen } from './ActiveSosScreen';
import { SosAlertScreen } from './SosAlertScreen';

test.each([
  ['I’m safe', 'safe'],
  ['Sent by mistake', 'mistake'],
])('"%s" cancels with the reason %s', async (buttonName, cancelReason) => {
  const app = await startSosApp();
  await app.holdSos();
  await renderScreen(app, 'ActiveSos', ActiveSosScreen);
  await openSheet('Cancel SOS');

  await pressButton(buttonName);

  expect(app.server.listRequests('POST /sos/:id/cancel')).toMatchObject([
    { body: { cancelReason } },
  ]);
});

test('a refused cancel brings the SOS screen back', async () => {
  const app = await startSosApp();
  await app.holdSos();
  await app.setOnline(false);
  await runAndFlush(() => app.services.sos.cancelWithoutPin('safe'));
  render(<App services={app.services} />);
  await runAndFlush();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Groups');
  app.server.data.user = buildUserWithPin();

  await app.setOnline(true);

  expect(screen.getByRole('heading', { name: 'SOS is on' })).toBeOnTheScreen();
});

test('a receiver can open the dialler with the region’s number', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await renderScreen(app, 'SosAlert', SosAlertScreen, { sosId: 'sos-1' });

  await pressButton(/Call emergency services|Emergency call/);

  expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('911');
});
