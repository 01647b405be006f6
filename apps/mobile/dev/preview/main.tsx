import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { DevPanel } from './panel/DevPanel';
import { renderApp } from './renderApp';

const root = createRoot(document.getElementById('root') as HTMLElement);

// The top-level page is the panel. The app runs in its frame, or alone at any other path.
if (window === window.top && location.pathname === '/') {
  root.render(
    <QueryClientProvider client={new QueryClient()}>
      <DevPanel />
    </QueryClientProvider>
  );
} else {
  renderApp(root);
}
