import { completeAddress } from './addressText';

it.each([
  ['12 congress', 'Congress Street, Portland', '12 Congress Street, Portland'],
  ['221b baker', 'Baker Street, London', '221b Baker Street, London'],
  ['12345 ventura', 'Ventura Boulevard, Los Angeles', '12345 Ventura Boulevard, Los Angeles'],
  ['1 route 1', 'Route 1, Falmouth', '1 Route 1, Falmouth'],
  ['friedrichstr 43, berlin', 'Friedrichstraße, Berlin', 'Friedrichstraße 43, Berlin'],
])('keeps the house number of "%s" with a street result', (typedAddress, label, expectedAddress) => {
  expect(completeAddress(typedAddress, { label, precision: 'street' })).toBe(expectedAddress);
});

it.each([
  ['5th avenue', '5th Avenue, New York'],
  ['route 66', 'Route 66, Tulsa'],
  ['congress street 04102', 'Congress Street, Portland'],
])('finds no house number in "%s"', (typedAddress, label) => {
  expect(completeAddress(typedAddress, { label, precision: 'street' })).toBe(label);
});

it('uses the label of a result that has its own house number', () => {
  expect(completeAddress('38 congress', { label: '389 Congress Street', precision: 'address' })).toBe(
    '389 Congress Street',
  );
});

it('keeps a typed street address when only its town is found', () => {
  expect(completeAddress('9 New Lane, Portland', { label: 'Portland, Maine', precision: 'area' })).toBe(
    '9 New Lane, Portland',
  );
});
