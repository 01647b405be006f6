import { expect } from '@playwright/test';
import axe from 'axe-core';
import { test } from '../support/test';
import { listAxeViolations, listLayoutDefects, listTabOrderDefects } from './pageChecks';
import { seedUsers } from './seedUsers';
import { listViewsByUser } from './views';
import { setDisplay, visitViews } from './visitViews';

const VISIT_TIMEOUT_MS = 540_000;
const LANDSCAPE = { viewport: { width: 667, height: 375 }, textScale: 2, theme: 'dark' };
const SMALL_PORTRAIT = { viewport: { width: 320, height: 568 }, textScale: 2, theme: 'dark' };
const PORTRAIT = { viewport: { width: 390, height: 844 }, textScale: 1, theme: 'light' };

const defects = { landscape: [], largeText: [], darkAxe: [], lightAxe: [], tabOrder: [] };
let unvisitedRouteNames;

// Opening the views takes as long as checking them, so the tests share one visit.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ server, openPhone }) => {
  test.setTimeout(VISIT_TIMEOUT_MS);
  const seed = await seedUsers(server);

  for (const [userName, views] of Object.entries(listViewsByUser(server, seed))) {
    const phone = await openPhone(seed.users[userName]);
    await phone.emulateMedia({ reducedMotion: 'reduce' });
    await phone.evaluate(axe.source);
    unvisitedRouteNames ??= new Set(await phone.evaluate(() => window.appDriver.routeNames));

    await visitViews(phone, seed.record.id, views, async ({ route, heading }) => {
      async function runCheck(checkName, listDefects) {
        for (const defect of await phone.evaluate(listDefects)) {
          defects[checkName].push(`${userName}, ${heading}: ${defect}`);
        }
      }

      unvisitedRouteNames.delete(route);
      await setDisplay(phone, LANDSCAPE);
      await runCheck('landscape', listLayoutDefects);
      await setDisplay(phone, SMALL_PORTRAIT);
      await runCheck('largeText', listLayoutDefects);
      await runCheck('darkAxe', listAxeViolations);
      await setDisplay(phone, PORTRAIT);
      await runCheck('lightAxe', listAxeViolations);
      await runCheck('tabOrder', listTabOrderDefects);
    });
    await phone.close();
  }
});

test('every screen passes axe in both themes', () => {
  expect({ light: defects.lightAxe, dark: defects.darkAxe }).toEqual({ light: [], dark: [] });
});

test('every route is in the table of views', () => {
  expect([...unvisitedRouteNames]).toEqual([]);
});

test('every screen fits 200% text at a width of 320 pt', () => {
  expect(defects.largeText).toEqual([]);
});

test('every screen fits 200% text in landscape', () => {
  expect(defects.landscape).toEqual([]);
});

test('every control is a tab stop, in layout order', () => {
  expect(defects.tabOrder).toEqual([]);
});
