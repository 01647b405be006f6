import { checkInResponseSchema, pauseRequestSchema } from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/Router';
import { getCheckIn } from './getCheckIn';
import { confirmCheckIn, pauseCheckIns, resumeCheckIns } from './submitCheckIn';

export function registerCheckInRoutes(router: Router, dependencies: Dependencies): void {
  const response = { 200: checkInResponseSchema };

  router.get('/check-in', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Read when the next check-in is due', response },
    handler: ({ caller }) => getCheckIn(dependencies, caller.userId),
  });

  router.post('/check-in', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Check in for every record that the caller owns', response },
    handler: ({ caller }) => confirmCheckIn(dependencies, caller),
  });

  router.put('/check-in/pause', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Pause check-ins', body: pauseRequestSchema, response },
    handler: ({ caller, body }) => pauseCheckIns(dependencies, caller, body.days),
  });

  router.delete('/check-in/pause', {
    config: { access: { caller: 'enrolled' } },
    schema: { summary: 'Resume check-ins', response },
    handler: ({ caller }) => resumeCheckIns(dependencies, caller),
  });
}
