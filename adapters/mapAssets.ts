import { Asset } from 'expo-asset';

import regularGlyphs from '@/assets/map/Inter-Medium.pbf';
import boldGlyphs from '@/assets/map/Inter-SemiBold.pbf';
import worldArchive from '@/assets/map/world.pmtiles';
import { MAP_FONTS } from '@/constants/map';

export function getWorldArchiveAsset(): Asset {
  return Asset.fromModule(worldArchive);
}

export function getGlyphAssetsByFontName(): Record<string, Asset> {
  return {
    [MAP_FONTS.regular]: Asset.fromModule(regularGlyphs),
    [MAP_FONTS.bold]: Asset.fromModule(boldGlyphs),
  };
}
