import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoAdapter } from './photo';

const mockSaveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' }));
const mockResize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync: mockSaveAsync }) }));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(() => ({ resize: mockResize })) },
}));

beforeEach(() => jest.clearAllMocks());

test.each(['portrait.heic', 'rotated.jpg', 'screenshot.png'])(
  're-encodes %s as a small JPEG',
  async (fileName) => {
    const uri = `file:///picked/${fileName}`;
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, width: 4032, height: 3024 }] });

    const photo = await createPhotoAdapter().pickPhoto();

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(uri);
    expect(mockResize).toHaveBeenCalledWith({ width: 640 });
    expect(mockSaveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(photo).toEqual({
      uri: 'file:///cache/encoded.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  },
);

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoAdapter().pickPhoto()).toBeNull();
});
