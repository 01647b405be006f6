/* eslint-disable -- PLACEHOLDER */
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';

export function registerAuthRoutes(router: Router, dependencies: Dependencies): void {}
