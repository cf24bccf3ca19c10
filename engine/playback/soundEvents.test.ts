import { compileNotation } from '@/engine/notation/compileNotation';

import { buildTimeline } from './buildTimeline';
import { getClickEvents, getCountIn } from './clickEvents';
import { getNoteEvents } from './noteEvents';

const compileScore = (text) => compileNotation(`tempo: 60\n${text}`);
const listTimes = (events) => events.map((event) => event.timeMs);

function listClicks(text) {
  const score = compileScore(text);
  return getClickEvents(score.bars, buildTimeline(score).bars);
}

function listNoteEvents(text) {
  const { notes, pedals } = buildTimeline(compileScore(text));
  return getNoteEvents(notes, pedals);
}

describe('click', () => {
  it('counts dotted quarters in 6/8', () => {
    expect(listTimes(listClicks('meter: 6/8\nR: C4/2. |'))).toEqual([0, 1000]);
  });

  it('accents the downbeat after a pickup', () => {
    const accents = listClicks('meter: 3/4\nR: C4/4 | D/2. |').map((click) => click.accent);
    expect(accents).toEqual(['beat', 'downbeat', 'beat', 'beat']);
  });

  it('follows a tempo change', () => {
    expect(listTimes(listClicks('R: C4/2 !tempo=120 D |'))).toEqual([0, 1000, 2000, 2500]);
  });

  it('keeps the pulse through the extra beat of a fermata', () => {
    expect(listTimes(listClicks('R: C4/1+fermata |'))).toEqual([0, 1000, 2000, 3000, 4000]);
  });
});

describe('count-in', () => {
  const buildCountIn = (text, tempoPct = 100) => getCountIn(compileScore(text).bars[0], 0, tempoPct);

  it('is one bar', () => {
    expect(listTimes(buildCountIn('R: C4/1 |'))).toEqual([-4000, -3000, -2000, -1000]);
  });

  it('counts up to a pickup', () => {
    expect(buildCountIn('R: C4/4 | D/1 |').map((click) => click.beatNumber)).toEqual([1, 2, 3]);
  });

  it('is two bars when one would pass too quickly', () => {
    expect(listTimes(buildCountIn('meter: 2/4\nR: C4/2 |', 200))).toEqual([-2000, -1500, -1000, -500]);
  });
});

describe('note events', () => {
  it('halves a staccato note', () => {
    expect(listNoteEvents("R: C4/1' |")[0].durationMs).toBe(2000);
  });

  it('sustains a note until the pedal lifts', () => {
    expect(listNoteEvents('R: !ped C4/4 D E !lift F |')[0].durationMs).toBe(3000);
  });

  it('plays grace notes in order before the beat', () => {
    expect(listNoteEvents('R: r/2 E4/16+grace D+grace C/2 |')).toMatchObject([
      { pitch: 60, timeMs: 2000 },
      { pitch: 62, timeMs: 1930 },
      { pitch: 64, timeMs: 1860 },
    ]);
  });

  it('takes the velocity from the dynamic', () => {
    expect(listNoteEvents('R: !p C4/2 !f D |').map((event) => event.velocity)).toEqual([50, 88]);
  });
});
