import { screen } from '@testing-library/react-native';
import { Text } from '@/components/ui/Text';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { ErrorBoundary } from './ErrorBoundary';
import { RenderFailure } from './RenderFailure';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readText = jest.fn((): string => {
    throw new Error('injected render failure');
  });
  const FailingScreen = () => <Text>{readText()}</Text>;
  const app = await startApp();
  await renderElement(
    app,
    <ErrorBoundary renderFallback={(retry) => <RenderFailure onRetry={retry} />}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { app, readText };
}

test('"Try again" renders a failed screen again', async () => {
  const { readText } = await renderFailingScreen();
  readText.mockReturnValue('Recovered');

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a failed screen still offers the emergency call', async () => {
  const { app } = await renderFailingScreen();

  await pressButton('Call emergency services');

  expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('911');
});
