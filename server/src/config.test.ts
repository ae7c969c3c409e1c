import { parseConfig, serverConfigSchema } from './config';

it.each(['DATABASE_URL', 'SMTP_URL', 'EMAIL_FROM', 'SIGN_IN_CODE_SECRET', 'PUBLIC_URL'])(
  'has no default for %s',
  (name) => {
    expect(() => parseConfig(serverConfigSchema, { [name]: '' })).toThrow(`${name}: is not set`);
  },
);

it('names an invalid variable without its value', () => {
  const parse = () => parseConfig(serverConfigSchema, { DATABASE_URL: 'mysql://app:hunter2@db.invalid' });

  expect(parse).toThrow('DATABASE_URL: must start with postgres://');
  expect(parse).not.toThrow('hunter2');
});
