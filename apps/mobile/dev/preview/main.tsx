import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createBrowserServices } from './createBrowserServices';
import { blockRequestsWhileOffline } from './services/browserConnectivity';

blockRequestsWhileOffline();

// react-native-web presses only buttons with Space.
document.addEventListener('keydown', (event) => {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.ariaChecked) {
    event.preventDefault();
    event.target.click();
  }
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createBrowserServices()} />
);
