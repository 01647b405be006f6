import {
  passkeyCreationOptionsSchema,
  passkeyRequestOptionsSchema,
} from '@kinrelay/shared/auth/passkeySchemas';
import {
  addPasskeyRequestSchema,
  idParamsSchema,
  passkeyBackupSchema,
} from '@kinrelay/shared/auth/securitySchemas';
import { userSchema } from '@kinrelay/shared/auth/userSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { getStrictRateLimit } from '../getStrictRateLimit';
import { addPasskey } from './addPasskey';
import { createPasskeyCreationOptions, createPasskeyRequestOptions } from './createPasskeyOptions';
import { removePasskey } from './removePasskey';
import { savePasskeyBackup } from './savePasskeyBackup';

export function registerPasskeyRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/passkey-options', {
    config: { access: { caller: 'public' }, rateLimit: getStrictRateLimit(dependencies) },
    schema: {
      summary: 'Create a challenge for a passkey to sign',
      response: { 200: passkeyRequestOptionsSchema },
    },
    handler: () => createPasskeyRequestOptions(dependencies),
  });

  router.post('/me/passkeys/options', {
    config: { access: { caller: 'signedIn' }, rateLimit: getStrictRateLimit(dependencies) },
    schema: {
      summary: 'Start adding a passkey; needs re-verification once enrolled',
      response: { 200: passkeyCreationOptionsSchema },
    },
    handler: ({ caller }) => createPasskeyCreationOptions(dependencies, caller),
  });

  router.post('/me/passkeys', {
    config: { access: { caller: 'signedIn' } },
    schema: {
      summary: 'Add a passkey; needs re-verification once enrolled',
      body: addPasskeyRequestSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => addPasskey(dependencies, caller, body),
  });

  router.put('/me/passkeys/private-key', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: {
      summary: 'Store the private key encrypted under a passkey',
      body: passkeyBackupSchema,
    },
    handler: async ({ caller, body }, reply) => {
      await savePasskeyBackup(dependencies, caller.userId, body);
      return reply.status(204).send();
    },
  });

  router.delete('/me/passkeys/:id', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: { summary: 'Remove a passkey', params: idParamsSchema, response: { 200: userSchema } },
    handler: ({ caller, params }) => removePasskey(dependencies, caller, params.id),
  });
}
