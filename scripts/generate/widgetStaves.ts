/** Rasterises the staves of the name-the-note widget for iOS, whose widgets cannot draw SVG. Runs after glyphs.ts. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { QUIZ_NOTES } from '@/engine/widgets/noteQuiz';
import { drawStaffSvg } from '@/widgets/staffSvg';

/** About 120 points at 3x. */
const IMAGE_WIDTH = 372;

const urlsByClef: Record<string, Record<number, string>> = { treble: {}, bass: {} };
for (const note of QUIZ_NOTES) {
  const options = { fitTo: { mode: 'width', value: IMAGE_WIDTH }, font: { loadSystemFonts: false } } as const;
  const png = new Resvg(drawStaffSvg(note), options).render().asPng();
  urlsByClef[note.clef][note.position] = `data:image/png;base64,${png.toString('base64')}`;
}
writeFileSync(
  path.join(__dirname, '../../assets/generated/widgetStaves.ts'),
  `export const STAFF_IMAGE_URLS: Record<string, Record<number, string>> = ${JSON.stringify(urlsByClef)};\n`,
);
