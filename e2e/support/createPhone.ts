/**
 * Returns a Playwright page in its own browser context, with a phone's actions added. With `user`,
 * the keychain starts with that user's `token` and `privateKey`.
 */
export async function createPhone(context, server, user) {
  const page = await context.newPage();
  const setStorageItems = (items) =>
    page.evaluate((entries) => {
      Object.assign(localStorage, entries);
      window.dispatchEvent(new Event('storage'));
    }, items);

  // Local storage is reachable only from a page of the preview's origin.
  await page.goto(`${server.previewUrl}/api/dev/state`);
  if (user) {
    await setStorageItems({
      ':sessionToken': user.token,
      ...(user.privateKey && { ':privateKey': user.privateKey }),
    });
  }

  return Object.assign(page, {
    /** Starts the app afresh at a path of its link table, as a cold start from a link does. */
    async openPath(path) {
      await setStorageItems({ clockOffsetMs: server.clock.offsetMs });
      await page.goto(`${server.previewUrl}/${path}`);
    },

    setAirplaneMode: (isAirplaneModeOn) => setStorageItems({ isAirplaneModeOn }),

    pressButton: (name) => page.getByRole('button', { name, exact: true }).click(),

    /** Ignores the screens that the navigator keeps mounted under the current one. */
    getVisibleText: (text) => page.getByText(text).filter({ visible: true }).first(),
  });
}
