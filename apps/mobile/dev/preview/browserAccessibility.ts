import { AccessibilityInfo } from 'react-native';

/** react-native-web presses only buttons with Space. */
function toggleChoiceOnSpace(event: KeyboardEvent): void {
  if (event.key === ' ' && event.target instanceof HTMLElement && event.target.ariaChecked) {
    event.preventDefault();
    event.target.click();
  }
}

function sendAccessibilityEvent(element: HTMLElement): void {
  // On a phone, moving the screen reader's focus does not interrupt typing.
  if (document.activeElement?.matches('input, textarea')) {
    return;
  }
  if (element.tabIndex < 0) {
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  element.focus({ preventScroll: true });
}

/** Supplies the accessibility behavior of a phone that react-native-web lacks. */
export function installBrowserAccessibility(): void {
  document.addEventListener('keydown', toggleChoiceOnSpace);
  Object.assign(AccessibilityInfo, {
    sendAccessibilityEvent,
    announceForAccessibilityWithOptions: AccessibilityInfo.announceForAccessibility,
  });
}
