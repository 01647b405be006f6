import type { Root } from 'react-dom/client';
import { App } from '@/App';
import { appDriver } from './appDriver';
import { installBrowserAccessibility } from './browserAccessibility';
import { createBrowserServices } from './createBrowserServices';
import { blockRequestsWhileOffline } from './services/browserConnectivity';

export function renderApp(root: Root): void {
  blockRequestsWhileOffline();
  installBrowserAccessibility();
  Object.assign(window, { appDriver });
  root.render(<App services={createBrowserServices()} />);
}
