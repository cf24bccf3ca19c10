/** Injects storage, audio and app-state faults into the preview. */
import type { Page } from '@playwright/test';

import type { AppStorage } from '@/types/storage';

/** From now on, calls of `methodName` never settle, which holds a screen in its loading state. */
export async function stallStorage(page: Page, methodName: keyof AppStorage): Promise<void> {
  await page.evaluate((name) => {
    Object.assign(clefstep.services.storage, { [name]: () => new Promise(() => undefined) });
  }, methodName);
}

/** From now on, calls of `methodName` reject. */
export async function failStorage(page: Page, methodName: keyof AppStorage): Promise<void> {
  await page.evaluate((name) => {
    Object.assign(clefstep.services.storage, { [name]: () => Promise.reject(new Error(`${name} failed`)) });
  }, methodName);
}

/** From now on, every write of the app fails as it does on a full disk. */
export async function fillDisk(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key !== 'dev-panel') throw new Error('ENOSPC: no space left on device');
      setItem.call(this, key, value);
    };
  });
}

/** Reloads the page with storage that cannot be read, as at a failed launch. */
export async function relaunchWithUnreadableStorage(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key !== 'dev-panel') throw new Error('EIO: input/output error');
      return getItem.call(this, key);
    };
  });
  await page.reload();
}

export async function failAudio(page: Page): Promise<void> {
  await page.route(/\.wav(\?|$)/, (route) => route.abort());
}

/** Sends the app to the background and brings it back. */
export async function switchApps(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
