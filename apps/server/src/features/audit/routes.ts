/* eslint-disable -- PLACEHOLDER */
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';

export function registerAuditRoutes(router: Router, dependencies: Dependencies): void {}
