import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { SOS_HOLD_DURATION_MS } from '@/constants/sos';
import { activateWithScreenReader } from '@/test/activateWithScreenReader';
import { buildGroup, buildMember, SAM } from '@/test/builders';
import { fireHoldStates } from '@/test/fireHoldStates';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, type AppOptions } from '@/test/startApp';
import { startSosApp } from '@/test/startSosApp';

import { SosButton } from './SosButton';
import { SosHoldOverlay } from './SosHoldOverlay';

async function renderButton(options?: AppOptions) {
  const app = await startSosApp(options);
  const navigation = await renderElement(
    app,
    <>
      <SosButton />
      <SosHoldOverlay />
    </>,
  );
  return { app, navigation };
}

test('an early release sends nothing and says so', async () => {
  const { app } = await renderButton();

  await fireHoldStates(State.BEGAN, State.FAILED);

  expect(screen.getByText('No SOS sent. Hold for 2 seconds.')).toBeOnTheScreen();
  expect(app.listSosWrites()).toEqual([]);
});

test('a completed hold sends the SOS', async () => {
  const { app } = await renderButton();

  await fireHoldStates(State.BEGAN, State.ACTIVE, State.END);

  expect(app.listSosWrites()).toEqual(['sos']);
  expect(screen.queryByText(/No SOS sent/)).toBeNull();
});

test('the overlay names the audience, and its haptics build', async () => {
  const { app } = await renderButton();

  await fireHoldStates(State.BEGAN);
  await advanceTime(SOS_HOLD_DURATION_MS);

  expect(screen.getByText(/Everyone in Flat 4 will be alerted/)).toBeOnTheScreen();
  const effects = app.adapters.haptics.playEffect.mock.calls.flat();
  expect([...new Set(effects)]).toEqual(['light', 'medium', 'heavy']);
});

test('a screen reader’s action sends only after a confirmation', async () => {
  const { app } = await renderButton();
  await runAndFlush(() => activateWithScreenReader('SOS, hold to send'));
  expect(app.listSosWrites()).toEqual([]);

  await pressButton('Send SOS');

  expect(app.listSosWrites()).toEqual(['sos']);
});

test('with nobody to alert, it says so and offers the emergency call', async () => {
  const { app } = await renderButton({ groups: [buildGroup({ members: [buildMember(SAM)] })] });

  await pressButton('SOS, nobody would be alerted');
  await pressButton('Call emergency services');

  expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('911');
});

test('during an SOS it leads back to that screen', async () => {
  const { app, navigation } = await renderButton();
  await app.holdSos();

  await pressButton('SOS is on, open it');

  expect(navigation.getCurrentRoute()?.name).toBe('ActiveSos');
});
