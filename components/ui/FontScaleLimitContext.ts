import { createContext } from 'react';

/** Limits how far the text inside grows with the system's size, in an area that does not scroll. */
export const FontScaleLimitContext = createContext<number | undefined>(undefined);
