import { canSeparateByZoom, getMapBounds } from './mapBounds';

it('orders the bounds as west, south, east, north', () => {
  const bounds = getMapBounds([
    { lat: 44, lng: -71 },
    { lat: 43, lng: -70 },
  ]);

  expect(bounds.map(Math.round)).toEqual([-71, 43, -70, 44]);
});

it('shows the neighbourhood of a single point', () => {
  expect(getMapBounds([{ lat: 0, lng: 0 }])).toEqual([-0.005, -0.005, 0.005, 0.005]);
});

it('keeps the latitude valid for a point at the pole', () => {
  const [, , , north] = getMapBounds([{ lat: 90, lng: 0 }]);

  expect(north).toBeLessThan(90);
});

it.each([
  ['one building', 0.0001, false],
  ['two towns', 0.2, true],
])('decides whether zooming separates the points of %s', (_description, lat, expectedResult) => {
  expect(
    canSeparateByZoom([
      { lat: 0, lng: 0 },
      { lat, lng: 0 },
    ]),
  ).toBe(expectedResult);
});
