import type { ImageSource } from 'expo-image';
import { createContext } from 'react';

export type GetPhotoSource = (photoId: string) => ImageSource;

/** Maps a photo id to its authenticated request. Null while nobody is signed in. */
export const PhotoSourceContext = createContext<GetPhotoSource | null>(null);
