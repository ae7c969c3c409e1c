import { convertFahrenheitToCelsius } from '../../../../common/units/units';
import { parseHex } from './bytes';
import { decodeFlukeTemperatureC } from './fluke';

// The records were captured from a Fluke 289 by jwanga/fluke-connect-client.

it('converts a display of 76.9 °F to °C', () => {
  expect(decodeFlukeTemperatureC(parseHex('0103000208220000'))).toBe(convertFahrenheitToCelsius(76.9));
});

it('gives no value while the dial is on volts', () => {
  expect(decodeFlukeTemperatureC(parseHex('340000c6020b0000'))).toBeNull();
});

it('gives no value while the meter has no reading', () => {
  expect(decodeFlukeTemperatureC(parseHex('ffff7f00000c0000'))).toBeNull();
});
