import { expect, it } from 'vitest';
import { readConfig } from './config';

it('names each missing variable', () => {
  expect(() => readConfig({})).toThrow(/DATABASE_URL[^]*CONTENT_KEYS[^]*STORAGE_DRIVER/);
});

it('refuses a PUBLIC_URL that is not https', () => {
  expect(() => readConfig({ PUBLIC_URL: 'http://kinrelay.example' })).toThrow(
    'PUBLIC_URL: Invalid URL'
  );
});
