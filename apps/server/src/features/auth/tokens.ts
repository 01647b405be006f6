import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash is enough, because every token has at least 160 random bits. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
