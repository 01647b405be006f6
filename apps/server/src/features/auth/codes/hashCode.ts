import { createHmac } from 'node:crypto';
import type { CodeSubmission } from '@kinrelay/shared/auth/signInSchemas';

/** The key is `codeToken`, which is not stored, so a database dump cannot be searched for `code`. */
export function hashCode({ codeToken, code }: CodeSubmission): string {
  return createHmac('sha256', codeToken).update(code).digest('base64url');
}
