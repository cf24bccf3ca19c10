import type { Page } from '@playwright/test';

import type { DevTools } from '@/dev/index';
import { waitForApp } from '@/scripts/preview/previewPage';
import type { FeatureKey } from '@/types/storage';

import { hideDevPanel } from '../scenario';

/** Relaunches with every read of the record `name` stalled or failing, for a record that Today caches at launch. */
export async function relaunchWithRecordFault(
  page: Page,
  name: FeatureKey['name'],
  fault: 'stall' | 'fail',
): Promise<void> {
  await page.addInitScript(
    (options) => {
      Object.defineProperty(globalThis, 'clefstep', {
        configurable: true,
        set(devTools: DevTools) {
          const { storage } = devTools.services;
          const { getRecord } = storage;
          storage.getRecord = (key) => {
            if (key.name !== options.name) return getRecord(key);
            if (options.fault === 'stall') return new Promise(() => undefined);
            return Promise.reject(new Error(`getRecord failed for name ${key.name}`));
          };
          Object.defineProperty(globalThis, 'clefstep', { value: devTools });
        },
      });
    },
    { name, fault },
  );
  await page.reload();
  await waitForApp(page);
  await hideDevPanel(page);
}
