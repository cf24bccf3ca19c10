/** Puts the preview's storage into a state that would take long to reach by playing. */
import type { Page } from '@playwright/test';

import { compileNotation } from '@/engine/notation/compileNotation';
import type { FeatureKey, FeatureRecord } from '@/types/storage';

export async function storeRecord<Key extends FeatureKey>(
  page: Page,
  key: Key,
  record: FeatureRecord<Key>,
): Promise<void> {
  await page.evaluate((json) => {
    const entry = JSON.parse(json);
    return clefstep.services.storage.updateRecord(entry.key, () => entry.record);
  }, JSON.stringify({ key, record }));
}

/** Stores text notation as an imported piece, and returns its id. */
export function storePiece(page: Page, notation: string): Promise<string> {
  return page.evaluate(
    async (json) => {
      const { id } = await clefstep.services.storage.importPiece({
        bytes: new TextEncoder().encode(json),
        format: 'musicxml',
        score: JSON.parse(json),
        notices: [],
      });
      return id;
    },
    JSON.stringify(compileNotation(notation)),
  );
}
