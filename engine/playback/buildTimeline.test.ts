import { compileNotation } from '@/engine/notation/compileNotation';

import { buildTimeline } from './buildTimeline';
import { getPositionAtTime } from './timeConversion';

const buildTimelineAt60 = (text, options?) => buildTimeline(compileNotation(`tempo: 60\n${text}`), options);
const listOnsets = (timeline) => timeline.notes.map((note) => note.onsetMs);
const listBars = (timeline) => timeline.bars.map((bar) => bar.barIndex);
const createRange = (firstBarIndex, lastBarIndex) => ({ barRange: { firstBarIndex, lastBarIndex } });

const ENDINGS = 'R: |: C4/1 | D | !volta=1 E :| !volta=2 F | G |';

describe('playing order', () => {
  it('takes the repeats of a whole piece', () => {
    expect(listBars(buildTimelineAt60(ENDINGS))).toEqual([0, 1, 2, 0, 1, 3, 4]);
  });

  it('plays a range once, by its last ending', () => {
    expect(listBars(buildTimelineAt60(ENDINGS, createRange(0, 4)))).toEqual([0, 1, 3, 4]);
  });

  it('plays the first ending of a range that stops there', () => {
    expect(listBars(buildTimelineAt60(ENDINGS, createRange(1, 2)))).toEqual([1, 2]);
  });

  it('plays the first ending of a range that starts there', () => {
    expect(listBars(buildTimelineAt60(ENDINGS, createRange(2, 3)))).toEqual([2, 3]);
  });

  it('rejects a range outside the piece', () => {
    expect(() => buildTimelineAt60(ENDINGS, createRange(3, 5))).toThrow('barRange 3..5 is outside 0..4');
  });
});

describe('time', () => {
  it('scales with tempoPct', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/2 D |', { tempoPct: 50 }))).toEqual([0, 4000]);
  });

  it('follows a tempo change inside a bar', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/4 D !tempo=120 E F |'))).toEqual([0, 1000, 2000, 2500]);
  });

  it('adds one beat for a fermata', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/2+fermata D |'))).toEqual([0, 3000]);
  });

  it('adds one beat for fermatas that sound together', () => {
    expect(buildTimelineAt60('R: C4/2 D+fermata |\nL: C3/1+fermata |').durationMs).toBe(5000);
  });

  it('keeps the notes under a fermata in time', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/4 D E F |\nL: C3/1+fermata |'))).toEqual([
      0, 0, 1000, 2000, 3000,
    ]);
  });

  it('converts a time to a bar and a tick', () => {
    expect(getPositionAtTime(buildTimelineAt60(ENDINGS), 13_000)).toEqual({
      playedBarIndex: 3,
      barIndex: 0,
      tick: 20_160,
    });
  });
});

describe('ties', () => {
  it('merges tied notes into one press', () => {
    expect(buildTimelineAt60('R: C4/1~ | C/2 r |').notes).toMatchObject([
      { durationMs: 6000, tiedPositions: [{ barIndex: 1, tick: 0 }] },
    ]);
  });

  it('needs a press when a range starts inside a tie', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/1~ | C |', createRange(1, 1)))).toEqual([0]);
  });

  it('needs a press when a repeat returns to the end of a tie', () => {
    expect(listOnsets(buildTimelineAt60('R: C4/1~ |: C | D :|'))).toEqual([0, 8000, 12_000, 16_000]);
  });

  it('makes one required press of a grace note tied to its principal note', () => {
    const score = compileNotation('tempo: 60\nR: C4/8+grace C/1 |');
    const [graceChord, principalChord] = score.bars[0].voices[0].chords;
    graceChord.notes[0].isTieStart = true;
    principalChord.notes[0].isTieStop = true;
    expect(buildTimeline(score).notes).toMatchObject([{ role: 'required', durationMs: 4000 }]);
  });

  it('makes one press of a unison', () => {
    expect(buildTimelineAt60('R: C4/1 |\nL: C4/2 r |').notes).toHaveLength(1);
  });
});

describe('marks', () => {
  const listDynamics = (timeline) => timeline.notes.map((note) => note.dynamic);

  it('carries a dynamic into a range that starts after it', () => {
    expect(listDynamics(buildTimelineAt60('R: !p C4/1 | D |', createRange(1, 1)))).toEqual(['p']);
  });

  it('repeats a bar at the dynamic of its first pass', () => {
    expect(listDynamics(buildTimelineAt60('R: !p C4/1 |: D | !f E :|'))).toEqual(['p', 'p', 'f', 'p', 'f']);
  });

  it('flags the notes under a hairpin', () => {
    const { notes } = buildTimelineAt60('R: C4/4 !< D E !f F |');
    expect(notes.map((note) => note.isInHairpin)).toEqual([undefined, true, true, undefined]);
  });

  it('allows an ornament two semitones either way', () => {
    expect(buildTimelineAt60('R: C4/1+trill |').notes[0].ornamentPitches).toEqual([58, 59, 60, 61, 62]);
  });

  it('counts a grace group on its notes and on the principal note', () => {
    expect(buildTimelineAt60('R: C4/16+grace D+grace E/1 |').notes).toMatchObject([
      { role: 'grace', graceCount: 2, onsetMs: 0 },
      { role: 'grace', graceCount: 2, onsetMs: 0 },
      { role: 'required', graceCount: 2, onsetMs: 0 },
    ]);
  });

  it('holds one pedal across a barline', () => {
    expect(buildTimelineAt60('R: C4/2 !ped D | E !lift F |').pedals).toEqual([
      { pressMs: 2000, releaseMs: 6000, pressPlayedBarIndex: 0, releasePlayedBarIndex: 1 },
    ]);
  });

  it('cuts a pedal at the start of a range', () => {
    const { pedals } = buildTimelineAt60('R: C4/2 !ped D | E !lift F |', createRange(1, 1));
    expect(pedals).toMatchObject([{ pressMs: 0, releaseMs: 2000 }]);
  });
});
