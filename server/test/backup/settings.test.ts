import { expect, test } from 'vitest';

import { createBackupDependencies } from '../../src/backup/settings.js';
import { parseConfig } from '../../src/config.js';

const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://oncemore.example',
  TRUSTED_PROXY_COUNT: '1',
});

const environment = {
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
  BACKUP_ENCRYPTION_KEY: Buffer.alloc(32, 7).toString('base64'),
};

test('backup is off without its variables', () => {
  expect(createBackupDependencies({}, { config }).settings).toBeNull();
});

test('the redirect URI is under PUBLIC_URL', () => {
  const { settings } = createBackupDependencies(environment, { config });

  expect(settings?.google.redirectUri).toBe('https://oncemore.example/backup/callback');
});

test.each([undefined, 'c2hvcnQ=', 'not base64!'])('the encryption key %s is refused', (key) => {
  const invalidEnvironment = { ...environment, BACKUP_ENCRYPTION_KEY: key };

  expect(() => createBackupDependencies(invalidEnvironment, { config })).toThrow(
    'BACKUP_ENCRYPTION_KEY: must be 32 random bytes in base64',
  );
});
