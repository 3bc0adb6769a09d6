import { screen } from '@testing-library/react-native';
import { raiseToast } from '@/store/toastStore';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { requestConfirmation } from './ConfirmDialog';

async function renderOverlays() {
  await renderElement(await startApp(), <></>);
}

async function openDialog(title: string) {
  const onAnswer = jest.fn();
  await runAndFlush(
    () => void requestConfirmation({ title, confirmLabel: 'Leave' }).then(onAnswer),
  );
  return onAnswer;
}

test.each([
  ['Leave', true],
  ['Cancel', false],
])('pressing "%s" answers a confirmation with %s', async (label, expectedAnswer) => {
  await renderOverlays();
  const onAnswer = await openDialog('Leave Flat 4?');

  await pressButton(label);

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  expect(screen.queryByText('Leave Flat 4?')).not.toBeOnTheScreen();
});

test('a second confirmation declines the first', async () => {
  await renderOverlays();
  const onFirstAnswer = await openDialog('Leave Flat 4?');

  await openDialog('Leave Family?');

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});

test('a message raised before the UI existed is shown', async () => {
  const app = await startApp();
  raiseToast({ tone: 'error', message: 'Your nudge wasn’t sent.' });

  await renderElement(app, <></>);

  expect(screen.getByText('Your nudge wasn’t sent.')).toBeOnTheScreen();
});

test('a message waits until the error before it has been readable', async () => {
  await renderOverlays();
  await runAndFlush(() => raiseToast({ tone: 'error', message: 'Your nudge wasn’t sent.' }));

  await runAndFlush(() => raiseToast({ tone: 'success', message: 'Checked in' }));
  expect(screen.getByText('Your nudge wasn’t sent.')).toBeOnTheScreen();

  await advanceTime(3000);
  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});
