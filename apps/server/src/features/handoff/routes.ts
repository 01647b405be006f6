import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { registerCheckInRoutes } from './checkIns/routes';
import { registerApiHeartbeat } from './heartbeats';
import { registerRequestRoutes } from './requests/routes';
import { registerRuleRoutes } from './rules/routes';
import { registerTransferRoutes } from './transfers/routes';

export function registerHandoffRoutes(router: Router, dependencies: Dependencies): void {
  registerApiHeartbeat(router, dependencies);
  registerCheckInRoutes(router, dependencies);
  registerRuleRoutes(router, dependencies);
  registerRequestRoutes(router, dependencies);
  registerTransferRoutes(router, dependencies);
}
