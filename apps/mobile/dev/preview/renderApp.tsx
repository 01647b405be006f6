import type { Root } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';
import { App } from '@/App';
import { createBrowserServices } from './createBrowserServices';
import { blockRequestsWhileOffline } from './services/browserConnectivity';

/** react-native-web presses only buttons with Space. */
function toggleChoiceOnSpace(event: KeyboardEvent): void {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.ariaChecked) {
    event.preventDefault();
    event.target.click();
  }
}

/** react-native-web does not implement this method of `AccessibilityInfo`. */
function sendAccessibilityEvent(element: HTMLElement): void {
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus();
}

export function renderApp(root: Root): void {
  blockRequestsWhileOffline();
  document.addEventListener('keydown', toggleChoiceOnSpace);
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent });
  root.render(<App services={createBrowserServices()} />);
}
