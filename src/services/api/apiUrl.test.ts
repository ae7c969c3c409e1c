import { parseApiUrl } from './apiUrl';

it('removes a trailing slash and keeps a path prefix', () => {
  expect(parseApiUrl('https://shop.example/api/')).toBe('https://shop.example/api');
});

it.each([undefined, '', 'shop.example', 'ftp://shop.example'])('names the setting when it is %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});
