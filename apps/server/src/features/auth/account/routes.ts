import { keyBackupSchema } from '@kinrelay/shared/auth/privateKeyBackup';
import {
  addressParamsSchema,
  idParamsSchema,
  securityOverviewSchema,
} from '@kinrelay/shared/auth/securitySchemas';
import {
  codeSubmissionSchema,
  codeTokenResponseSchema,
  emailRequestSchema,
} from '@kinrelay/shared/auth/signInSchemas';
import { profileChangesSchema, userSchema } from '@kinrelay/shared/auth/userSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { getStrictRateLimit } from '../getStrictRateLimit';
import { getUser } from '../getUser';
import { changeAddress, sendAddressCode } from './changeAddress';
import { completeEnrolment } from './completeEnrolment';
import { revokeSession } from './endSession';
import { getSecurityOverview } from './getSecurityOverview';
import { removeSecondAddress } from './removeSecondAddress';
import { replaceKeyPair, replaceRecoveryKey } from './replaceKeys';
import { updateProfile } from './updateProfile';

export function registerAccountRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', {
    config: { access: { caller: 'signedIn' } },
    schema: { summary: 'Read the signed-in user', response: { 200: userSchema } },
    handler: ({ caller }) => getUser(dependencies, caller.userId),
  });

  router.patch('/me', {
    config: { access: { caller: 'signedIn' } },
    schema: {
      summary: 'Change the name, theme or time zone',
      body: profileChangesSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => updateProfile(dependencies, caller.userId, body),
  });

  router.post('/auth/mfa/enrol', {
    config: { access: { caller: 'signedIn' } },
    schema: {
      summary: 'Finish enrolment, after adding a passkey or a second address',
      body: keyBackupSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => completeEnrolment(dependencies, caller, body),
  });

  router.get('/me/security', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'List the passkeys and sessions',
      response: { 200: securityOverviewSchema },
    },
    handler: ({ caller }) => getSecurityOverview(dependencies, caller),
  });

  router.delete('/me/sessions/:id', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: { summary: 'Revoke a session', params: idParamsSchema },
    handler: async ({ caller, params }, reply) => {
      await revokeSession(dependencies, caller.userId, params.id);
      return reply.status(204).send();
    },
  });

  router.post('/me/addresses/:kind/code', {
    config: { access: { caller: 'signedIn' }, rateLimit: getStrictRateLimit(dependencies) },
    schema: {
      summary: 'E-mail a code to a new address; needs re-verification once enrolled',
      params: addressParamsSchema,
      body: emailRequestSchema,
      response: { 200: codeTokenResponseSchema },
    },
    handler: ({ caller, params, body }) =>
      sendAddressCode(dependencies, caller, params.kind, body.email),
  });

  router.put('/me/addresses/:kind', {
    config: { access: { caller: 'signedIn' } },
    schema: {
      summary: 'Set the address that a code proves; needs re-verification once enrolled',
      params: addressParamsSchema,
      body: codeSubmissionSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, params, body }) => changeAddress(dependencies, caller, params.kind, body),
  });

  router.delete('/me/addresses/second', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: { summary: 'Remove the second address', response: { 200: userSchema } },
    handler: ({ caller }) => removeSecondAddress(dependencies, caller),
  });

  router.put('/me/recovery-key', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: {
      summary: 'Replace the recovery key',
      body: keyBackupSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => replaceRecoveryKey(dependencies, caller, body),
  });

  router.put('/me/key-pair', {
    config: { access: { caller: 'enrolled', requiresReverification: true } },
    schema: {
      summary: 'Replace a lost key pair and the recovery key',
      body: keyBackupSchema,
      response: { 200: userSchema },
    },
    handler: ({ caller, body }) => replaceKeyPair(dependencies, caller, body),
  });
}
