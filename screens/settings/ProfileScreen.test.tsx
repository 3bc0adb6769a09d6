import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '@/test/builders';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile() {
  const app = await startApp();
  await renderScreen(app, 'Profile', ProfileScreen);
  return app;
}

async function saveName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  await pressButton('Save name');
}

test('saves the name without its surrounding spaces', async () => {
  const app = await renderProfile();
  app.server.respond('PATCH /me', buildSuccess(buildUser({ displayName: 'Samira' })));

  await saveName('  Samira ');

  expect(app.server.listRequests('PATCH /me')[0]?.body).toEqual({ displayName: 'Samira' });
});

test('keeps the typed name when saving fails', async () => {
  const app = await renderProfile();
  app.server.respond('PATCH /me', 'networkError');

  await saveName('Samira');

  expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Samira');
});

test('uploads nothing when the photo picker is cancelled', async () => {
  const app = await renderProfile();

  await pressButton('Add a photo');

  expect(app.server.listRequests('PUT /me/photo')).toEqual([]);
});

test('offers to remove the photo after uploading one', async () => {
  const app = await renderProfile();
  app.adapters.photo.pickPhoto.mockResolvedValue(new Blob(['jpeg']));
  app.server.respond('PUT /me/photo', buildSuccess(buildUser({ photoId: 'photo-1' })));

  await pressButton('Add a photo');

  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('explains a photo that the server cannot read', async () => {
  const app = await renderProfile();
  app.adapters.photo.pickPhoto.mockResolvedValue(new Blob(['text']));
  app.server.respond('PUT /me/photo', buildFailure(400, 'photo_invalid'));

  await pressButton('Add a photo');

  expect(screen.getByText(/That photo couldn’t be read/)).toBeOnTheScreen();
});
