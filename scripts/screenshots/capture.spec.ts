/** Writes screenshots/SCENARIO.VARIANT.png for every scenario. */
import { type Page, test } from '@playwright/test';

import type { PreviewDeviceName } from '@/dev/panel/previewDevices';

import { openScenario, showOnDevice } from './scenario';
import { SCENARIOS } from './scenarios';

interface Variant {
  name: string;
  deviceName: PreviewDeviceName;
  fontScale: number;
}

const OUTPUT_DIRECTORY = 'screenshots';

const VARIANTS: Variant[] = [
  { name: 'phone', deviceName: 'phone', fontScale: 1 },
  { name: 'small', deviceName: 'smallPhone', fontScale: 1 },
  { name: 'small-text-200', deviceName: 'smallPhone', fontScale: 2 },
  { name: 'tablet-text-200', deviceName: 'tablet', fontScale: 2 },
  { name: 'tablet', deviceName: 'tablet', fontScale: 1 },
  { name: 'portrait', deviceName: 'portraitTablet', fontScale: 1 },
];

async function captureVariant(page: Page, scenarioName: string, variant: Variant): Promise<void> {
  await showOnDevice(page, variant.deviceName, variant.fontScale);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scenarioName}.${variant.name}.png` });
}

for (const scenario of SCENARIOS) {
  const variantGroups = scenario.isTransient ? VARIANTS.map((variant) => [variant]) : [VARIANTS];
  for (const variants of variantGroups) {
    test(scenario.isTransient ? `${scenario.name}.${variants[0].name}` : scenario.name, async ({ page }) => {
      await openScenario(page, scenario);
      for (const variant of variants) await captureVariant(page, scenario.name, variant);
    });
  }
}
