import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoAdapter } from './types';

const PHOTO_WIDTH_PX = 640;
const JPEG_QUALITY = 0.85;

export function createPhotoAdapter(): PhotoAdapter {
  return {
    async pickPhoto() {
      // The system picker needs no photo-library permission.
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: true,
        aspect: [1, 1],
      });
      const asset = assets?.[0];
      if (!asset) return null;

      // Decoding applies the EXIF orientation, and encoding drops all metadata.
      const image = await ImageManipulator.manipulate(asset.uri)
        .resize({ width: PHOTO_WIDTH_PX })
        .renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri, name: 'photo.jpg', type: 'image/jpeg' };
    },
  };
}
