import { strToU8 } from 'fflate';

import { drainTask } from '@/engine/tasks/runTask';
import { writeMusicXml, writeNote, writeWords } from '@/test/fixtures/musicXmlFile';
import { listNotes, readXml } from '@/test/fixtures/readMusicXml';

import { readScoreSource } from '../readScore';

const PIANO = { name: 'Piano', clefs: 'GF', bars: [writeNote('C4')] };
const VOICE = { name: 'Soprano', bars: [writeWords('Lento', '<sound tempo="50"/>') + writeNote('A4')] };
const RIGHT_HAND = { name: 'Piano (right)', bars: [writeNote('C5')] };
const LEFT_HAND = { name: 'Piano (left)', clefs: 'F', bars: [writeNote('C3')] };

function readSource(parts) {
  return drainTask(readScoreSource(strToU8(writeMusicXml(parts)), 'file.xml'));
}

it.each([
  ['the piano of a song', [VOICE, PIANO], ['P2'], false],
  ['a piano written as two parts', [VOICE, RIGHT_HAND, LEFT_HAND], ['P2', 'P3'], false],
  ['the only part, whatever its instrument', [VOICE], ['P1'], false],
  ['the first of two pianos, and asks', [PIANO, PIANO], ['P1'], true],
  ['the first part of a trio without piano, and asks', [VOICE, VOICE, VOICE], ['P1'], true],
])('preselects %s', (_, parts, preselectedPartIds, needsPartChoice) => {
  expect(readSource(parts)).toMatchObject({ preselectedPartIds, needsPartChoice });
});

it('lists each part with its name and note count', () => {
  expect(readSource([VOICE, PIANO]).parts).toEqual([
    { id: 'P1', name: 'Soprano', noteCount: 1 },
    { id: 'P2', name: 'Piano', noteCount: 1 },
  ]);
});

it('gives two one-staff parts a hand each, by clef', () => {
  expect(listNotes(readXml(writeMusicXml([LEFT_HAND, RIGHT_HAND])).score).sort()).toEqual([
    'L 48@0',
    'R 72@0',
  ]);
});

it('takes the tempo from a top part that is not played', () => {
  expect(readXml(writeMusicXml([VOICE, PIANO])).score.bars[0].quarterBpm).toBe(50);
});

it('joins a chosen melody to the right hand', () => {
  expect(listNotes(readXml(writeMusicXml([VOICE, PIANO]), ['P1', 'P2']).score)).toEqual(['R 69@0', 'R 60@0']);
});

it('matches parts without ids by their order', () => {
  const xml = writeMusicXml([VOICE, PIANO]).replace(/<part id="P\d">/g, '<part>');
  expect(listNotes(readXml(xml).score)).toEqual(['R 60@0']);
});

it('reads a timewise document like a partwise one', () => {
  const partwise = writeMusicXml([PIANO]);
  const timewise = partwise
    .replace(/score-partwise/g, 'score-timewise')
    .replace(/(<part id="P1">)\n(<measure number="1">)(.*)<\/measure>\n<\/part>/, '$2$1$3</part></measure>');
  expect(readXml(timewise)).toEqual(readXml(partwise));
});
