/** Draws the app icon, the Android adaptive icon and the splash image into assets/images. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { CLEF_GLYPHS } from '@/assets/generated/noteGlyphs';
import { Colors } from '@/constants/colors';

const SIZE = 1024;
const KEY_WIDTH = 112;
const KEY_SPACING = 126;
const KEYS_LEFT = 490;
const KEYS_TOP = 236;
const KEY_LENGTHS = [570, 490, 410];
const BLACK_KEY_WIDTH = 82;
const BLACK_KEY_LENGTH = 290;

const BACKDROP = `<rect width="${SIZE}" height="${SIZE}" fill="${Colors.hero}"/>
  <circle cx="860" cy="120" r="560" fill="${Colors.heroCircle}"/>
  <circle cx="60" cy="1010" r="330" fill="${Colors.heroCircleFaint}"/>`;

/** C, D and E, whose fronts rise like steps. The black keys are cut out, so the shape also works in one colour. */
function drawKeys(): string {
  const whiteKeys = KEY_LENGTHS.map(
    (length, index) =>
      `<rect x="${KEYS_LEFT + index * KEY_SPACING}" y="${KEYS_TOP}" width="${KEY_WIDTH}" height="${length}" rx="24"/>`,
  );
  const blackKeys = [1, 2].map((index) => {
    const x = KEYS_LEFT + index * KEY_SPACING - (KEY_SPACING - KEY_WIDTH + BLACK_KEY_WIDTH) / 2;
    return `<rect x="${x}" y="0" width="${BLACK_KEY_WIDTH}" height="${KEYS_TOP + BLACK_KEY_LENGTH}" rx="20"/>`;
  });
  return `<mask id="keys"><g fill="white">${whiteKeys.join('')}</g><g fill="black">${blackKeys.join('')}</g></mask>
    <rect width="${SIZE}" height="${SIZE}" fill="${Colors.inverseText}" mask="url(#keys)"/>`;
}

/** A treble clef and the keys, scaled about the centre of the image. */
function drawMark(scale: number): string {
  const clef = `<path transform="translate(172 600) scale(0.98)" fill="${Colors.heroAccent}" stroke="${Colors.heroAccent}" stroke-width="10" stroke-linejoin="round" d="${CLEF_GLYPHS.treble.path}"/>`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${clef}${drawKeys()}</g>`;
}

function writeImage(fileName: string, shapes: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${shapes}</svg>`;
  writeFileSync(path.join(__dirname, '../assets/images', fileName), new Resvg(svg).render().asPng());
}

writeImage('icon.png', BACKDROP + drawMark(1));
// A launcher may mask everything outside the central 66 of 108 units.
writeImage('adaptive-foreground.png', drawMark(0.6));
writeImage('adaptive-background.png', BACKDROP);
// Round, because Android masks the splash image to a circle.
writeImage(
  'splash.png',
  `<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath><g clip-path="url(#disc)">${BACKDROP}</g>${drawMark(0.86)}`,
);
