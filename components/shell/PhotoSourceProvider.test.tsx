import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Avatar } from '@/components/ui/Avatar';
import { MAYA } from '@/test/builders';
import { renderElement } from '@/test/renderScreen';
import { API_URL, startApp } from '@/test/startApp';
import { PhotoSourceProvider } from './PhotoSourceProvider';

async function renderAvatar(isSignedIn: boolean) {
  await renderElement(
    await startApp({ isSignedIn }),
    <PhotoSourceProvider>
      <Avatar person={{ ...MAYA, photoId: 'photo-1' }} />
    </PhotoSourceProvider>,
  );
}

test('an avatar requests its photo from the server with the bearer token', async () => {
  await renderAvatar(true);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: `${API_URL}/photos/photo-1`,
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('an avatar requests no photo without a session', async () => {
  await renderAvatar(false);

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
