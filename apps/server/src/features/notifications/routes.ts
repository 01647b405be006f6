/* eslint-disable -- PLACEHOLDER */
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';

export function registerNotificationRoutes(router: Router, dependencies: Dependencies): void {}
