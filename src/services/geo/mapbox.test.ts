import { createMapboxStyle, parseMapboxToken } from './mapbox';

it.each([undefined, ''])('reads %p as no token', (value) => {
  expect(parseMapboxToken(value)).toBeNull();
});

it('accepts a public token with surrounding spaces', () => {
  expect(parseMapboxToken(' pk.example ')).toBe('pk.example');
});

it('refuses a secret token', () => {
  expect(() => parseMapboxToken('sk.example')).toThrow('must be a public token');
});

it('requests raster tiles with the token', () => {
  expect(createMapboxStyle('pk.example', false).sources.base.tiles).toEqual([
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=pk.example',
  ]);
});
