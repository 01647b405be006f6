import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';
import { App } from '@/App';
import { createBrowserServices } from './createBrowserServices';
import { blockRequestsWhileOffline } from './services/browserConnectivity';

blockRequestsWhileOffline();

// react-native-web does not implement this method.
Object.assign(AccessibilityInfo, {
  sendAccessibilityEvent(element: HTMLElement): void {
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus();
  },
});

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
