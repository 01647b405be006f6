import { expect } from '@playwright/test';

/** Waits until nothing is loading, fading in, or dimmed by a press. */
function waitUntilSettled(phone) {
  return phone.waitForFunction(() => {
    const isTranslucent = (element) => element.textContent && Number(element.style.opacity) < 1;
    const fadingElements = [...document.querySelectorAll('[aria-modal] [style*="opacity"]')];
    return (
      window.appDriver.isIdle() &&
      document.fonts.status === 'loaded' &&
      !document.querySelector('[aria-label="Loading"]') &&
      !fadingElements.some(isTranslucent) &&
      [...document.querySelectorAll('button')].every(
        (button) => getComputedStyle(button).opacity === '1'
      )
    );
  });
}

/** Applies a window size, theme and text size, and waits for the new layout. */
export async function setDisplay(phone, { viewport, ...preferences }) {
  await phone.setViewportSize(viewport);
  await phone.evaluate(async (newPreferences) => {
    window.appDriver.setPreferences(newPreferences);
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
  }, preferences);
}

/** Opens each of `views` in turn and calls `inspectView` while it is shown. */
export async function visitViews(phone, recordId, views, inspectView) {
  for (const view of views) {
    if (view.route) {
      await phone.getByRole('heading').first().waitFor();
      await waitUntilSettled(phone);
      await phone.evaluate(
        ([name, params]) => window.appDriver.openRoute(name, params),
        [view.route, { recordId, ...view.params }]
      );
    }
    await view.act?.(phone);
    for (const name of view.press ?? []) {
      await phone.pressButton(name);
    }
    await phone.getByRole('heading', { name: view.heading }).first().waitFor();
    await waitUntilSettled(phone);

    await inspectView(view);

    await phone.keyboard.press('Escape');
    await expect(phone.locator('[aria-modal]')).toHaveCount(0);
  }
}
