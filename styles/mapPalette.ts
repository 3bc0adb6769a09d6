const lightPalette = {
  land: '#F1F3F8',
  water: '#B4DBF7',
  park: '#CDEBC6',
  beach: '#F7EFD8',
  campus: '#ECEEF5',
  hospital: '#F7E9EC',
  building: '#E2E6EE',
  path: '#FAFCFA',
  minorRoad: '#FFFFFF',
  minorRoadOutline: '#E1E5EE',
  majorRoad: '#FFFFFF',
  majorRoadOutline: '#D2D8E4',
  rail: '#C9CFDB',
  border: '#B9BFD0',
  roadText: '#667086',
  areaText: '#5B667E',
  townText: '#2F3747',
  parkText: '#2F7040',
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  land: '#1E2430',
  water: '#17385F',
  park: '#1D3B34',
  beach: '#34352F',
  campus: '#222937',
  hospital: '#2C2834',
  building: '#282F3E',
  path: '#2B4440',
  minorRoad: '#333C4E',
  minorRoadOutline: '#1E2430',
  majorRoad: '#48546B',
  majorRoadOutline: '#1A1F2A',
  rail: '#3C4558',
  border: '#525C73',
  roadText: '#9AA5BA',
  areaText: '#AEB9CE',
  townText: '#E3E8F2',
  parkText: '#7CBF95',
};

export const mapPalettes = { light: lightPalette, dark: darkPalette };
