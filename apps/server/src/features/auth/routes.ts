import { profileChangesSchema, userSchema } from '@kinrelay/shared/auth/userSchemas';
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { getUser } from './getUser';
import { updateProfile } from './updateProfile';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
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
}
