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

/** Runs `action` while timeouts of 0 ms are discarded, which holds a screen in the state before its deferred work. */
export async function dropDeferredWork(page: Page, action: () => Promise<void>): Promise<void> {
  const originalSetTimeout = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 ? 0 : setTimeout(callback, delayMs),
    });
    return setTimeout;
  });
  await action();
  await page.evaluate(async (setTimeout) => {
    // Work is deferred from the frame that follows the render.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    Object.assign(window, { setTimeout });
  }, originalSetTimeout);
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
