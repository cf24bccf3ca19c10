import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { MIN_TARGET_SIZE } from '@/constants/layout';
import { openScenario, showOnDevice } from '@/scripts/screenshots/scenario';
import { SCENARIOS } from '@/scripts/screenshots/scenarios';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const CONTROL_SELECTOR = ['button', 'tab', 'switch', 'radio', 'checkbox', 'slider', 'link']
  .map((role) => `[role=${role}]`)
  .concat('input')
  .join();
/** Piano keys and bars are as wide as the music allows. The bar sheet's full-size buttons also reach every bar. */
const MUSIC_LABEL = /^([A-G][♯♭]?\d|Bars? \d|Pickup)/;

/** One state of each screen that has other controls on a tablet. */
const TABLET_SCENARIO_NAME =
  /^(input-picker|settings-keyboard|calibration-measured|metronome-running|library-built-in|piece-graded|player-loop|report-overview|today-coach|plan-in-progress|path-map|unit-staff-lesson|practice-in-progress|trainer-notes)$/;

async function listViolations(page: Page) {
  // Legacy mode runs in the page itself, and spares a second page for each analysis.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
}

async function listSmallTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets.filter(
    ({ label, width, height }) => Math.min(width, height) < MIN_TARGET_SIZE && !MUSIC_LABEL.test(label),
  );
}

for (const scenario of SCENARIOS) {
  test(`${scenario.name} meets WCAG AA and has 44 pt targets`, async ({ page }) => {
    await openScenario(page, scenario);

    const deviceNames = TABLET_SCENARIO_NAME.test(scenario.name) ? ['smallPhone', 'tablet'] : ['smallPhone'];
    for (const deviceName of deviceNames) {
      await showOnDevice(page, deviceName);

      expect.soft(await listViolations(page), deviceName).toEqual([]);
      expect.soft(await listSmallTargets(page), deviceName).toEqual([]);
    }
  });
}
