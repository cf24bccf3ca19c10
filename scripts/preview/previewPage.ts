/** Drives the browser preview, for the browser tests, the screenshots and the interface benchmarks. */
import type { Locator, Page } from '@playwright/test';

import type { StackParamList } from '@/app/navigation/routes';
import type { DevTools } from '@/dev/index';
import type { PanelSettings } from '@/dev/panel/usePanelSettings';
import { RETURNING_USER_SETTINGS } from '@/dev/returningUser';
import { formatKey } from '@/services/storage/layout';
import type { Settings } from '@/types/settings';

declare global {
  /** Set by the dev entry, inside the page. */
  var clefstep: DevTools;
}

export interface PreviewOptions extends Partial<PanelSettings> {
  /** By default the user has finished the first session and calibrated both inputs. */
  isFreshInstall?: boolean;
  /** Changes to that user's settings. */
  settings?: Partial<Settings>;
}

export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => globalThis.clefstep?.navigation.isReady());
}

export async function openPreview(
  page: Page,
  { isFreshInstall, settings, ...panelSettings }: PreviewOptions = {},
): Promise<void> {
  const entries = {
    'dev-panel': { playingStyle: 'silent', ...panelSettings },
    ...(!isFreshInstall && {
      [formatKey({ name: 'settings' })]: { ...RETURNING_USER_SETTINGS, ...settings },
    }),
  };
  await page.addInitScript((initialEntries) => {
    if (localStorage.length > 0) return;
    Object.entries(initialEntries).forEach(([key, value]) =>
      localStorage.setItem(key, JSON.stringify(value)),
    );
  }, entries);
  // A development server would reload the page whenever a file is saved.
  await page.routeWebSocket(/^ws:\/\/(localhost|127\.0\.0\.1):\d+\/(hot|message)/, () => undefined);
  await page.goto('/');
  await waitForApp(page);
}

export async function navigateTo<Name extends keyof StackParamList>(
  page: Page,
  name: Name,
  params?: StackParamList[Name],
): Promise<void> {
  await page.evaluate((route) => clefstep.navigation.dispatch({ type: 'NAVIGATE', payload: route }), {
    name,
    params,
  });
}

/** Taps `control` where the page has a touch screen, and clicks it otherwise. */
async function pressControl(control: Locator): Promise<void> {
  const hasTouch = await control.page().evaluate(() => navigator.maxTouchPoints > 0);
  await (hasTouch ? control.tap() : control.click());
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await pressControl(page.getByRole('button', { name, exact: true }));
}

/** Imports a file through the Library's own button. */
export async function importFile(page: Page, file: string | { name: string; buffer: Buffer }): Promise<void> {
  await pressControl(page.getByRole('tab', { name: 'Library' }));
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import')]);
  await fileChooser.setFiles(
    typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' },
  );
}
