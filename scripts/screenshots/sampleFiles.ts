import type { Page } from '@playwright/test';

import { importFile, pressButton } from '@/scripts/preview/previewPage';

import { waitForText } from './scenario';

const LONG_TITLE =
  'Variations on a Theme from an Unfinished Opera, for the Left Hand and the Right, Op. 142 No. 3';
/** Longer than the toast that confirms an import. */
const TOAST_TIMEOUT_MS = 4000;
const SCALE_BARS = ['CDEF', 'GAGF', 'EFED', 'CEGC'];

function writePart(id: string): string {
  const measures = SCALE_BARS.map((steps, index) => {
    const attributes =
      '<attributes><divisions>1</divisions><time><beats>4</beats><beat-type>4</beat-type></time></attributes>';
    const notes = [...steps].map(
      (step) =>
        `<note><pitch><step>${step}</step><octave>4</octave></pitch><duration>1</duration><type>quarter</type></note>`,
    );
    return `<measure number="${index + 1}">${index === 0 ? attributes : ''}${notes.join('')}</measure>`;
  });
  return `<part id="${id}">${measures.join('')}</part>`;
}

/** A four-bar MusicXML file with a long title and no tempo. */
export function createScoreFile(partNames: string[]): { name: string; buffer: Buffer } {
  const definitions = partNames.map(
    (name, index) => `<score-part id="P${index}"><part-name>${name}</part-name></score-part>`,
  );
  const xml = [
    `<score-partwise version="4.0"><work><work-title>${LONG_TITLE}</work-title></work>`,
    '<identification><creator type="composer">Traditional, arranged for piano</creator></identification>',
    `<part-list>${definitions.join('')}</part-list>`,
    ...partNames.map((_name, index) => writePart(`P${index}`)),
    '</score-partwise>',
  ].join('');
  return { name: 'variations.musicxml', buffer: Buffer.from(xml) };
}

/** Resolves while the toast is on the piece's screen. */
export async function importFromToday(page: Page): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import a piece'),
  ]);
  await fileChooser.setFiles({ ...createScoreFile(['Piano']), mimeType: 'application/octet-stream' });
  await waitForText(page, 'Make a plan');
}

/** Imports a piece with a long title through the Library, and returns its id. */
export async function importLongTitle(page: Page): Promise<string> {
  await importFile(page, createScoreFile(['Piano']));
  await waitForText(page, /^Imported · 4 bars/);
  await page.clock.fastForward(TOAST_TIMEOUT_MS);
  const [{ id }] = await page.evaluate(() => clefstep.services.storage.listImportedPieces());
  return id;
}
