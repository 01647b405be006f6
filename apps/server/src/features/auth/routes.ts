import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';
import { registerAccountRoutes } from './account/routes';
import { registerPasskeyRoutes } from './passkeys/routes';
import { registerResetRoutes } from './resets/routes';
import { registerSignInRoutes } from './signIn/routes';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {
  registerSignInRoutes(router, dependencies);
  registerAccountRoutes(router, dependencies);
  registerPasskeyRoutes(router, dependencies);
  registerResetRoutes(router, dependencies);
}
