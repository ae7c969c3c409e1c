import { emailSchema, signInCodeSchema } from './auth';

describe('emailSchema', () => {
  it('ignores case and surrounding spaces', () => {
    expect(emailSchema.parse(' Sam@Shop.com ')).toBe('sam@shop.com');
  });

  it.each(['sam', 'sam@shop', 'sam@shop.com, lee@shop.com', 'sam@shop.com\nBcc: lee@shop.com'])(
    'refuses %j',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['012 345', ' 012345\n', '012-345', '012\u00a0345', '０１２３４５'])('normalizes %j', (code) => {
    expect(signInCodeSchema.parse(code)).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('refuses %j', (code) => {
    expect(signInCodeSchema.safeParse(code).success).toBe(false);
  });
});
