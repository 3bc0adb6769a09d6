import { screen, within } from '@testing-library/react-native';

import { RenderFailure } from '@/components/shell/RenderFailure';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { GROUP_ID } from '@/test/builders';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { startSosApp } from '@/test/startSosApp';
import { SECOND_MS } from '@/utils/time';

import { SharingStrip } from './SharingStrip';

const SOS_LABEL = 'SOS and location sharing are on';

test('a sheet says that an SOS is sharing the location', async () => {
  const app = await startSosApp();
  await app.holdSos();

  await renderElement(
    app,
    <Sheet isOpen onClose={jest.fn()} title="Check in">
      {null}
    </Sheet>,
  );
  await advanceTime(SECOND_MS);

  expect(screen.getByText(SOS_LABEL)).toBeOnTheScreen();
});

test('a dialog says that an SOS is sharing the location', async () => {
  const app = await startSosApp();
  await app.holdSos();
  await renderElement(app, <></>);

  await runAndFlush(() => void requestConfirmation({ title: 'Discard?', confirmLabel: 'Discard' }));

  expect(within(screen.getByLabelText('Discard?')).getByText(SOS_LABEL)).toBeOnTheScreen();
});

test('a failed screen says that a check-in is sharing the location', async () => {
  const app = await startApp();
  await app.setOnline(false);
  await renderElement(app, <RenderFailure onRetry={jest.fn()} />);

  await runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: true }),
  );

  expect(screen.getByText('Sharing your location once')).toBeOnTheScreen();
});

test.each([{ permission: 'denied' }, { areServicesEnabled: false }])(
  'an SOS with the location access %j does not claim to share the location',
  async (access) => {
    const app = await startSosApp();
    await app.setOnScreen(false);
    Object.assign(app.adapters.location.access, access);
    await app.setOnScreen(true);
    await app.holdSos();

    await renderElement(app, <SharingStrip />);

    expect(screen.getByText('Your SOS is on')).toBeOnTheScreen();
  },
);
