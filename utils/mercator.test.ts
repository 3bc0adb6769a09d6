import { createProjection, getCentralLongitude } from './mercator';

test.each([
  { longitudes: [10, 30], expected: 20 },
  { longitudes: [170, -178], expected: 176 },
  { longitudes: [-170, 178, -175], expected: -176 },
  { longitudes: [42], expected: 42 },
])('the central longitude of $longitudes is $expected', ({ longitudes, expected }) => {
  expect(getCentralLongitude(longitudes.map((lng) => ({ lat: 0, lng })))).toBeCloseTo(expected);
});

test('unprojects a position east of the antimeridian to where it was', () => {
  const { project, unproject } = createProjection(10, 179);

  const { lat, lng } = unproject(project({ lat: -16.5, lng: -179.5 }));

  expect(lat).toBeCloseTo(-16.5);
  expect(lng).toBeCloseTo(-179.5);
});

test('projects a pole to the edge of the world', () => {
  expect(createProjection(0, 0).project({ lat: 90, lng: 0 }).y).toBeCloseTo(-256, 0);
});
