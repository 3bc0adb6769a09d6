/** The style layers that draw something wherever a street tile exists. */
export const STREET_BASE_LAYER_IDS = { land: 'street-land', water: 'street-water' };

/** The names of the bundled glyph files. */
export const MAP_FONTS = { regular: 'Inter-Medium', bold: 'Inter-SemiBold' } as const;

export const MAX_MAP_ZOOM = 18;

export const MAP_CREDITS =
  'Streets © OpenStreetMap contributors (ODbL). World map from Natural Earth. Town names from GeoNames (CC BY 4.0).';
