import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { SECOND_MS } from '@/utils/time';
import { Sheet } from './Sheet';

/** Returns the navigator, and a function that calls the back handlers as Android does. */
async function renderOpenSheet() {
  const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const onClose = jest.fn();
  const navigation = await renderElement(
    await startApp(),
    <Sheet isOpen onClose={onClose} title="Check in">
      {null}
    </Sheet>,
  );
  await advanceTime(SECOND_MS);

  async function pressBack(): Promise<boolean> {
    let isHandled = false;
    await runAndFlush(() => {
      const event = { type: 'hardwareBackPress', timeStamp: 0 };
      isHandled = [...handlers].reverse().some((handler) => handler(event));
    });
    return isHandled;
  }
  return { navigation, onClose, pressBack };
}

test('an open sheet takes the back button, which would otherwise leave the app', async () => {
  const { pressBack } = await renderOpenSheet();

  expect(await pressBack()).toBe(true);
});

test('a sheet whose closing animation never ends is removed and reports the close', async () => {
  const { onClose, pressBack } = await renderOpenSheet();
  await pressBack();
  expect(screen.getByText('Check in')).toBeOnTheScreen();

  await advanceTime(SECOND_MS);

  expect(screen.queryByText('Check in', { includeHiddenElements: true })).toBeNull();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet leaves the back button to a screen that opens over it', async () => {
  const { navigation, pressBack } = await renderOpenSheet();
  await runAndFlush(() => navigation.navigate('SosAlert', { sosId: 'sos-1' }));

  await pressBack();

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
