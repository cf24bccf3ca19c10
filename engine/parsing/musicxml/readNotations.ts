import { clampValue } from '@/engine/math/statistics';
import type { Articulation, Finger, Ornament } from '@/types/score';

import type { ChordDetails, NoteEvent } from './events';
import { readDynamics } from './readDynamics';
import { readPlacement, readSpanEnd } from './readSpanEnd';
import { findChildren, isPrinted, parseNumber, type XmlElement } from './xmlElement';

const ARTICULATIONS = new Map<string, Articulation>([
  ['staccato', 'staccato'],
  ['staccatissimo', 'staccatissimo'],
  ['spiccato', 'staccatissimo'],
  ['tenuto', 'tenuto'],
  ['accent', 'accent'],
  ['strong-accent', 'marcato'],
  ['detached-legato', 'portato'],
]);

const ORNAMENTS = new Map<string, Ornament>([
  ['trill-mark', 'trill'],
  ['shake', 'trill'],
  ['mordent', 'mordent'],
  ['inverted-mordent', 'inverted_mordent'],
  ['turn', 'turn'],
  ['delayed-turn', 'turn'],
  ['vertical-turn', 'turn'],
  ['haydn', 'turn'],
  ['inverted-turn', 'inverted_turn'],
  ['delayed-inverted-turn', 'inverted_turn'],
]);

const MAX_TREMOLO_STROKE_COUNT = 8;

function readOrnament({ name, attributes, text }: XmlElement, details: ChordDetails): void {
  const ornament = name === 'wavy-line' && attributes.type === 'start' ? 'trill' : ORNAMENTS.get(name);
  if (ornament) details.ornament ??= ornament;
  if (name !== 'tremolo') return;
  const kind = attributes.type === 'start' || attributes.type === 'stop' ? attributes.type : 'single';
  details.tremolo = {
    kind,
    strokeCount: Math.round(clampValue(parseNumber(text) ?? 3, 1, MAX_TREMOLO_STROKE_COUNT)),
  };
  // MusicXML writes the halved length of each chord of an alternating tremolo as a 2:1 tuplet.
  if (kind !== 'single' && details.tuplet?.actualCount === 2) delete details.tuplet;
}

function readTuplet(element: XmlElement, isVisible: boolean, { tuplet }: ChordDetails): void {
  if (!tuplet) return;
  const { attributes } = element;
  if (attributes.type === 'stop') tuplet.isStop = true;
  if (attributes.type !== 'start') return;
  tuplet.isStart = true;
  const isNumberHidden = !isVisible || attributes['show-number'] === 'none';
  if (isNumberHidden) tuplet.isNumberHidden = true;
  if (isVisible && attributes.bracket === 'yes') tuplet.hasBracket = true;
}

/** One finger per line of text. Of a substitution such as "4-5", the finger that presses the key is kept. */
function readFingers(technical: XmlElement): Finger[] {
  return findChildren(technical, 'fingering')
    .filter(({ attributes }) => attributes.substitution !== 'yes' && attributes.alternate !== 'yes')
    .flatMap(({ text }) => text.split('\n'))
    .flatMap((line) => /[1-5]/.exec(line) ?? [])
    .map((digit) => Number(digit) as Finger);
}

/** Adds the content of one `<notations>` element to `event`. */
export function readNotations(notations: XmlElement, event: NoteEvent): void {
  const { chordDetails, noteDetails } = event;
  for (const element of notations.children) {
    const { type } = element.attributes;
    switch (element.name) {
      case 'tied':
        if (type === 'start') noteDetails.isTieStart = true;
        if (type === 'stop') noteDetails.isTieStop = true;
        break;
      case 'slur':
      case 'glissando':
      case 'slide':
        if (type !== 'start' && type !== 'stop') break;
        event.spanEnds.push(
          readSpanEnd(element, element.name === 'slur' ? 'slur' : 'glissando', type === 'start'),
        );
        break;
      case 'tuplet':
        readTuplet(element, isPrinted(notations), chordDetails);
        break;
      case 'articulations':
        for (const { name } of element.children) {
          const articulation = ARTICULATIONS.get(name);
          if (articulation) (chordDetails.articulations ??= []).push(articulation);
        }
        break;
      case 'ornaments':
        for (const ornament of element.children) readOrnament(ornament, chordDetails);
        break;
      case 'technical':
        event.fingers.push(...readFingers(element));
        break;
      case 'dynamics':
        event.dynamics = readDynamics(element, readPlacement(element));
        break;
      case 'fermata':
        chordDetails.hasFermata = true;
        break;
      case 'arpeggiate':
        chordDetails.isArpeggiated = true;
        break;
    }
  }
}
