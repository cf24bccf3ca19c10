import type { Locator, Page } from '@playwright/test';

import { PREVIEW_DEVICES, type PreviewDeviceName } from '@/dev/panel/previewDevices';
import { openPreview, type PreviewOptions } from '@/scripts/preview/previewPage';

/** One screen in one state. Both the screenshots and the accessibility tests open every scenario. */
export interface Scenario extends PreviewOptions {
  /** In kebab case and starting with the feature, such as `report-bar-sheet`. It names the images. */
  name: string;
  /** Loads two weeks of graded runs of Minuet in G and Ode to Joy. */
  hasHistory?: boolean;
  /** The state passes within seconds, so it is reached anew for each image. */
  isTransient?: boolean;
  /** Drives the app from launch, and resolves once the state is on screen. It starts on a phone. */
  open(page: Page): Promise<unknown>;
}

const TIME_STEP_MS = 1000;
const MAX_STEP_COUNT = 600;
const SETTLE_INTERVAL_MS = 130;
/** A playing score never settles. */
const MAX_SETTLE_CHECK_COUNT = 6;

export async function hideDevPanel(page: Page): Promise<void> {
  await page.addStyleTag({ content: '[data-testid=dev-panel-tab] { display: none }' });
}

export async function openScenario(page: Page, scenario: Scenario): Promise<void> {
  const { name, hasHistory, isTransient, open, ...previewOptions } = scenario;
  await page.clock.install();
  await openPreview(page, previewOptions);
  await hideDevPanel(page);
  if (hasHistory) await page.evaluate(() => clefstep.loadSampleHistory());
  await open(page);
  // A scenario may have reloaded the page.
  await hideDevPanel(page);
}

/** Skips the app's time forward until `locator` is visible. The simulated pianist keeps up. */
export async function skipTimeUntil(locator: Locator): Promise<void> {
  for (let stepCount = 0; !(await locator.isVisible()); stepCount++) {
    if (stepCount === MAX_STEP_COUNT) throw new Error(`${locator} is not visible after ${stepCount} steps`);
    await locator.page().clock.fastForward(TIME_STEP_MS);
  }
}

/** Waits for visible text. Screens lower in the stack keep their text, hidden. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Resizes the preview, and waits until it has laid itself out and stopped mounting elements. */
export async function showOnDevice(page: Page, deviceName: PreviewDeviceName, fontScale = 1): Promise<void> {
  const { width, height } = PREVIEW_DEVICES[deviceName];
  await page.setViewportSize({ width, height });
  await page.evaluate((changes) => clefstep.updatePanelSettings(changes), { fontScale });
  let previousCount: number | undefined;
  for (let checkIndex = 0; checkIndex < MAX_SETTLE_CHECK_COUNT; checkIndex++) {
    // The page's own timer queues behind its pending renders, however busy the machine is.
    const elementCount = await page.evaluate(async (delayMs) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return document.querySelectorAll('div').length;
    }, SETTLE_INTERVAL_MS);
    if (elementCount === previousCount) return;
    previousCount = elementCount;
  }
}
