import { findChromium } from './findChromium';

it('names Chromium when PATH has none', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('Chromium is required');
});

it('names a CHROMIUM_PATH that does not exist', () => {
  expect(() => findChromium({ CHROMIUM_PATH: '/missing/chromium' })).toThrow('received /missing/chromium');
});
