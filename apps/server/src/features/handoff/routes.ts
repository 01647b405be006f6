/* eslint-disable -- PLACEHOLDER */
import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/Router';

export function registerHandoffRoutes(router: Router, dependencies: Dependencies): void {}
