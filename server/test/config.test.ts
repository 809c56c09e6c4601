import { expect, it } from 'vitest';

import { parseConfig } from '../src/config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://oncemore:secret@localhost/oncemore',
  PUBLIC_URL: 'https://oncemore.example/',
  TRUSTED_PROXY_COUNT: '1',
};

it('applies the defaults to unset and empty variables', () => {
  expect(parseConfig({ ...VALID_ENVIRONMENT, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    logLevel: 'info',
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(VALID_ENVIRONMENT).publicUrl).toBe('https://oncemore.example');
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/oncemore'],
  ['PUBLIC_URL', undefined],
  ['PUBLIC_URL', 'http://oncemore.example'],
  ['PUBLIC_URL', 'http://localhost.example'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TRUSTED_PROXY_COUNT', undefined],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

it('keeps the password out of its error message', () => {
  const environment = { ...VALID_ENVIRONMENT, DATABASE_URL: 'mysql://user:secret@localhost' };

  expect(() => parseConfig(environment)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
