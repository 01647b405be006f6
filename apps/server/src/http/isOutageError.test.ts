import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { expect, it } from 'vitest';
import { isOutageError } from './isOutageError';

function buildError(properties) {
  return Object.assign(new Error('Failed'), properties);
}

function buildQueryError(code) {
  const cause = Object.assign(new DatabaseError('Failed', 0, 'error'), { code });
  return new DrizzleQueryError('SELECT 1', [], cause);
}

it.each([
  ['a refused connection', buildError({ code: 'ECONNREFUSED' })],
  ['a full disk', buildError({ code: 'ENOSPC' })],
  ['an exhausted connection pool', new Error('timeout exceeded when trying to connect')],
  ['a PostgreSQL shutdown', buildQueryError('57P01')],
  ['too many PostgreSQL connections', buildQueryError('53300')],
  ['status 503 from S3', buildError({ $metadata: { httpStatusCode: 503 } })],
])('returns true for %s', (_description, error) => {
  expect(isOutageError(error)).toBe(true);
});

it.each([
  ['a TypeError', new TypeError('Failed')],
  ['a missing file', buildError({ code: 'ENOENT' })],
  ['a unique violation', buildQueryError('23505')],
  ['status 404 from S3', buildError({ $metadata: { httpStatusCode: 404 } })],
])('returns false for %s', (_description, error) => {
  expect(isOutageError(error)).toBe(false);
});
