import { createMetronomeProgram } from './createMetronomeProgram';
import { changeMeter, DEFAULT_METRONOME_SETTINGS } from './settings';

const FOUR_FOUR = { ...DEFAULT_METRONOME_SETTINGS, bpm: 60 };
const THREE_FOUR = changeMeter(FOUR_FOUR, { beatCount: 3, beatValue: 4 }, [1, 1, 1]);
const SIX_EIGHT = changeMeter(FOUR_FOUR, { beatCount: 6, beatValue: 8 }, [3, 3]);
const SEVEN_EIGHT = changeMeter(FOUR_FOUR, { beatCount: 7, beatValue: 8 }, [2, 2, 3]);
const TRAINER = { ...FOUR_FOUR, tempoTrainer: { isEnabled: true, stepBpm: 20, intervalBarCount: 2 } };

const getTimes = (events) => events.map(({ timeMs }) => Math.round(timeMs));
const getClickTimes = (settings, toMs) => getTimes(createMetronomeProgram(settings).getEvents(0, toMs));

describe('clicks', () => {
  it('accents the first beat of each bar', () => {
    const accents = createMetronomeProgram(THREE_FOUR)
      .getEvents(0, 4000)
      .map(({ accent }) => accent);
    expect(accents).toEqual(['downbeat', 'beat', 'beat', 'downbeat']);
  });

  it('counts 6/8 in two beats of three quavers', () => {
    expect(getClickTimes({ ...SIX_EIGHT, subdivision: 3 }, 2000)).toEqual([0, 333, 667, 1000, 1333, 1667]);
  });

  it('makes the long beat of 7/8 half as long again', () => {
    expect(getClickTimes(SEVEN_EIGHT, 4000)).toEqual([0, 1000, 2000, 3500]);
  });

  it('keeps the quavers of 7/8 even, whatever the swing', () => {
    expect(getClickTimes({ ...SEVEN_EIGHT, subdivision: 2, swingPct: 70 }, 3500)).toEqual([
      0, 500, 1000, 1500, 2000, 2500, 3000,
    ]);
  });

  it('delays every second subdivision by the swing', () => {
    expect(getClickTimes({ ...FOUR_FOUR, subdivision: 4, swingPct: 66 }, 1000)).toEqual([0, 330, 500, 830]);
  });

  it('does not swing triplets', () => {
    expect(getClickTimes({ ...FOUR_FOUR, subdivision: 3, swingPct: 66 }, 1000)).toEqual([0, 333, 667]);
  });

  it('gives the same clicks in windows as in one read', () => {
    const settings = { ...TRAINER, bpm: 120, subdivision: 4 };
    const program = createMetronomeProgram(settings);
    const events = Array.from({ length: 120 }, (_, index) =>
      program.getEvents(index * 500, (index + 1) * 500),
    );
    expect(getTimes(events.flat())).toEqual(getClickTimes(settings, 60_000));
  });

  it('is silent for one bar after every two', () => {
    const silentBars = { isEnabled: true, playedBarCount: 2, silentBarCount: 1 };
    expect(getClickTimes({ ...THREE_FOUR, silentBars }, 10_000)).toEqual([
      0, 1000, 2000, 3000, 4000, 5000, 9000,
    ]);
  });
});

describe('tempo trainer', () => {
  it('adds the step after the interval', () => {
    const program = createMetronomeProgram(TRAINER);
    expect([7999, 8000, 14_000].map((timeMs) => program.getBeat(timeMs).bpm)).toEqual([60, 80, 100]);
  });

  it('counts down the bars to the next step', () => {
    const program = createMetronomeProgram(TRAINER);
    expect([0, 4000, 8000].map((timeMs) => program.getBeat(timeMs).barsUntilSpeedUp)).toEqual([2, 1, 2]);
  });

  it('stops at 240 bpm', () => {
    expect(createMetronomeProgram(TRAINER).getBeat(600_000)).toMatchObject({
      bpm: 240,
      barsUntilSpeedUp: undefined,
    });
  });

  it('returns to the set tempo on setBpm', () => {
    const program = createMetronomeProgram(TRAINER);
    program.getEvents(0, 9000);
    program.setBpm(60);
    expect(program.getBeat(10_000).bpm).toBe(60);
  });

  it('keeps the tempo that it reached when another setting changes', () => {
    const program = createMetronomeProgram(TRAINER);
    program.getEvents(0, 9000);
    program.updateSettings({ ...TRAINER, subdivision: 2 });
    expect(program.getBeat(10_000).bpm).toBe(80);
  });
});

describe('changes while running', () => {
  it('finishes the current beat before a new tempo', () => {
    const program = createMetronomeProgram(FOUR_FOUR);
    program.getEvents(0, 1200);
    program.updateSettings({ ...FOUR_FOUR, bpm: 120 });
    expect(getTimes(program.getEvents(1200, 3100))).toEqual([2000, 2500, 3000]);
  });

  it('finishes the current bar before a new meter', () => {
    const program = createMetronomeProgram(FOUR_FOUR);
    program.getEvents(0, 1200);
    program.updateSettings(THREE_FOUR);
    const downbeats = program.getEvents(1200, 11_000).filter(({ accent }) => accent === 'downbeat');
    expect(getTimes(downbeats)).toEqual([4000, 7000, 10_000]);
  });
});
