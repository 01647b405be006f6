import {
  codeTokenResponseSchema,
  emailRequestSchema,
  factorResultSchema,
  firstCodeRequestSchema,
  firstCodeResponseSchema,
  newSessionSchema,
  secondFactorRequestSchema,
  secondFactorSchema,
  signInTokenRequestSchema,
} from '@kinrelay/shared/auth/signInSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { deleteSession } from '../account/endSession';
import { sendCode } from '../codes/sendCode';
import { sendSecondCode } from '../codes/sendSecondCode';
import { getStrictRateLimit } from '../getStrictRateLimit';
import { getPendingUserId } from './pendingSignIns';
import { reverifySession } from './reverifySession';
import { signInWithSecondFactor } from './signInWithSecondFactor';
import { verifyFirstCode } from './verifyFirstCode';

export function registerSignInRoutes(router: Router, dependencies: Dependencies): void {
  router.post('/auth/start', {
    config: { access: { caller: 'public' }, rateLimit: getStrictRateLimit(dependencies) },
    schema: {
      summary: 'E-mail the first code',
      body: emailRequestSchema,
      response: { 200: codeTokenResponseSchema },
    },
    handler: ({ body }) =>
      sendCode(dependencies, { purpose: 'sign_in', email: body.email, userId: null }),
  });

  router.post('/auth/verify', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'Verify the first code',
      body: firstCodeRequestSchema,
      response: { 200: firstCodeResponseSchema },
    },
    handler: ({ body }) => verifyFirstCode(dependencies, body),
  });

  router.post('/auth/mfa/code', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'E-mail the second code of a sign-in',
      body: signInTokenRequestSchema,
      response: { 200: codeTokenResponseSchema },
    },
    handler: async ({ body }) =>
      sendSecondCode(dependencies, await getPendingUserId(dependencies, body.signInToken)),
  });

  router.post('/auth/mfa/verify', {
    config: { access: { caller: 'public' } },
    schema: {
      summary: 'Sign in with a passkey, or with signInToken and another second factor',
      body: secondFactorRequestSchema,
      response: { 200: newSessionSchema },
    },
    handler: ({ body }) => signInWithSecondFactor(dependencies, body),
  });

  router.post('/auth/reverify/code', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'E-mail a code for re-verification',
      response: { 200: codeTokenResponseSchema },
    },
    handler: ({ caller }) => sendSecondCode(dependencies, caller.userId),
  });

  router.post('/auth/reverify', {
    config: { access: { caller: 'enrolled' } },
    schema: {
      summary: 'Pass a second factor in this session',
      body: secondFactorSchema,
      response: { 200: factorResultSchema },
    },
    handler: ({ caller, body }) => reverifySession(dependencies, caller, body),
  });

  router.post('/auth/sign-out', {
    config: { access: { caller: 'signedIn' } },
    schema: { summary: 'End this session' },
    handler: async ({ caller }, reply) => {
      await deleteSession(dependencies, caller.sessionId);
      return reply.status(204).send();
    },
  });
}
