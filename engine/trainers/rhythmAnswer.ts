import { createEventProgram } from '@/engine/audio/createEventProgram';
import { matchEvents } from '@/engine/grading/createMatcher';
import { MATCH_WINDOW_MS } from '@/engine/grading/noteTiming';
import { getClickEvents, getCountIn } from '@/engine/playback/clickEvents';
import { getNoteEvents } from '@/engine/playback/noteEvents';
import { getPositionAtTime } from '@/engine/playback/timeConversion';
import { getNoteKey } from '@/engine/score/noteKey';
import { PIANO_RANGE } from '@/engine/theory/pitch';
import type { SoundEvent, SoundProgram } from '@/types/audio';
import type { InputEvent } from '@/types/input';
import type { BarMarks, NoteMark } from '@/types/scoreView';
import type { Question, TapJudgement } from '@/types/trainers';

/** Keys that are pressed this close together are one tap, as when a finger lands on two keys. */
const SAME_TAP_MS = 45;

/** The count-in, at negative times, and then the beats of the bar. */
export function listRhythmClicks({ score, timeline }: Question): SoundEvent[] {
  return [...getCountIn(score.bars[0], 0, 100), ...getClickEvents(score.bars, timeline.bars)];
}

/** The clicks from time 0. It outlasts the bar by `latencyMs`, so that the last tap has arrived when it ends. */
export function createRhythmProgram(question: Question, latencyMs: number): SoundProgram {
  const clicks = listRhythmClicks(question);
  const countInMs = -clicks[0].timeMs;
  return createEventProgram(
    clicks.map((click) => ({ ...click, timeMs: click.timeMs + countInMs })),
    countInMs + question.timeline.durationMs + Math.max(0, latencyMs),
  );
}

/** The rhythm as it should sound, over its beats. */
export function createRhythmDemonstration({ score, timeline }: Question): SoundProgram {
  return createEventProgram([
    ...getClickEvents(score.bars, timeline.bars),
    ...getNoteEvents(timeline.notes, []),
  ]);
}

/** `tapTimesMs` are ascending times on the timeline. Taps along with the count-in are ignored. */
export function judgeTaps({ item, timeline }: Question, tapTimesMs: number[]): TapJudgement {
  const events = tapTimesMs
    .filter((timeMs, index) => timeMs >= -MATCH_WINDOW_MS && !(timeMs - tapTimesMs[index - 1] < SAME_TAP_MS))
    .map((timeMs): InputEvent => ({ type: 'noteOn', timeMs, pitch: timeline.notes[0].pitch, velocity: 1 }));
  const outcomes: TapJudgement['outcomes'] = timeline.notes.map(() => 'missed');
  const extraTapTimesMs: number[] = [];
  for (const { kind, noteIndex, offsetMs, timeMs } of matchEvents(
    { timeline, hands: ['R'], pitchRange: PIANO_RANGE },
    events,
  )) {
    if (kind !== 'matched') extraTapTimesMs.push(timeMs);
    else if (Math.abs(offsetMs) <= (item.toleranceMs ?? 0)) outcomes[noteIndex] = 'right';
    else outcomes[noteIndex] = offsetMs < 0 ? 'early' : 'late';
  }
  const isRight = extraTapTimesMs.length === 0 && outcomes.every((outcome) => outcome === 'right');
  return { outcomes, extraTapTimesMs, isRight };
}

/** Until the bar is over, a note without a tap is left unmarked. */
export function getTapMarks({ timeline }: Question, judgement: TapJudgement, isBarOver: boolean): BarMarks {
  const notes = new Map<number, NoteMark>();
  timeline.notes.forEach(({ tick, pitch }, index) => {
    const outcome = judgement.outcomes[index];
    if (isBarOver || outcome !== 'missed') notes.set(getNoteKey(tick, pitch), outcome);
  });
  const wrongKeys = judgement.extraTapTimesMs.map((timeMs) => ({
    tick: getPositionAtTime(timeline, timeMs).tick,
    pitch: timeline.notes[0].pitch,
  }));
  return { notes, wrongKeys };
}

/** Such as "1 early, 2 missed". */
export function describeTapFaults({ outcomes, extraTapTimesMs }: TapJudgement): string {
  const faults = [...outcomes, ...extraTapTimesMs.map(() => 'extra')];
  return ['early', 'late', 'missed', 'extra']
    .map((name) => ({ name, count: faults.filter((fault) => fault === name).length }))
    .filter(({ count }) => count > 0)
    .map(({ name, count }) => `${count} ${name}`)
    .join(', ');
}
