import { computePlayOrder } from '@/engine/score/playOrder';
import { addSpan } from '@/engine/score/spans';
import { getMeterTicks } from '@/engine/score/ticks';
import type { Bar, Clef, Hand, Score } from '@/types/score';

import { convertToQuarterBpm } from './applyDirective';
import { createVoiceReader } from './createVoiceReader';
import { NotationError } from './notationError';
import { parseClef, parseKey, parseMeter } from './parseSettings';
import { type NotationSource, splitSource } from './splitSource';

const DEFAULT_CLEFS: Record<Hand, Clef> = { R: 'treble', L: 'bass' };
const DEFAULT_BEAT_BPM = 120;

function createFirstBar(header: NotationSource['header'], hands: Hand[]): Bar {
  const meter = parseMeter(header.meter ?? '4/4');
  const [beatBpm, ...tempoWords] = header.tempo?.split(' ') ?? [DEFAULT_BEAT_BPM];
  return {
    index: 0,
    number: 1,
    durationTicks: 0,
    key: parseKey(header.key ?? 'C'),
    meter,
    clefs: header.clefs?.split(' ').map(parseClef) ?? hands.map((hand) => DEFAULT_CLEFS[hand]),
    quarterBpm: convertToQuarterBpm(Number(beatBpm), meter),
    voices: [],
    ...(tempoWords.length > 0 && {
      marks: [{ kind: 'tempo', tick: 0, staff: 0, text: tempoWords.join(' ') }],
    }),
  };
}

function createNextBar({ index, key, meter, clefs, clefChanges, quarterBpm, tempoChanges }: Bar): Bar {
  const endClefs = [...clefs];
  clefChanges?.forEach(({ staff, clef }) => (endClefs[staff] = clef));
  return {
    index: index + 1,
    number: 0,
    durationTicks: 0,
    key,
    meter,
    clefs: endClefs,
    quarterBpm: tempoChanges?.at(-1)?.quarterBpm ?? quarterBpm,
    voices: [],
  };
}

/** Numbers the bars, and rejects one that is neither full, a pickup, nor the complement of a pickup. */
function numberBars(bars: Bar[]): void {
  let number = 0;
  for (const bar of bars) {
    const missingTicks = getMeterTicks(bar.meter) - bar.durationTicks;
    const previousBar: Bar | undefined = bars[bar.index - 1];
    const isPickup =
      missingTicks > 0 &&
      (!previousBar || (!previousBar.isPickup && previousBar.durationTicks === missingTicks));
    const complementsPickup = [bars[0], bars[bar.index + 1]].some(
      (other) => other?.durationTicks === missingTicks,
    );
    if (missingTicks !== 0 && !isPickup && !complementsPickup) {
      throw new NotationError(
        `bar ${bar.index + 1} lasts ${bar.durationTicks} ticks, and its meter ${getMeterTicks(bar.meter)}`,
      );
    }
    if (isPickup) bar.isPickup = true;
    else number++;
    bar.number = number;
  }
}

function markVoltaBrackets(bars: Bar[]): void {
  const getPasses = (barIndex: number): string | undefined => bars[barIndex]?.volta?.passes.join();
  for (const { index, volta, repeatCount } of bars) {
    if (!volta) continue;
    if (getPasses(index - 1) !== getPasses(index)) volta.isStart = true;
    if (getPasses(index + 1) !== getPasses(index)) volta.end = repeatCount ? 'closed' : 'open';
  }
}

/** Compiles the text notation that content/README.md describes. Throws `NotationError` on any mistake. */
export function compileNotation(text: string): Score {
  const { header, voices } = splitSource(text);
  const hands = [...new Set(voices.map((voice) => voice.hand))];
  const readers = voices.map((voice) => createVoiceReader(voice, voice.hand === hands[0] ? 0 : 1));
  const barCount = Math.max(...voices.map((voice) => voice.bars.length));

  const bars: Bar[] = [];
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const bar = barIndex === 0 ? createFirstBar(header, hands) : createNextBar(bars[barIndex - 1]);
    readers.forEach((reader) => reader.readBar(bar));
    bars.push(bar);
  }
  bars[barCount - 1].endBarline = 'final';
  numberBars(bars);
  markVoltaBrackets(bars);
  readers.flatMap((reader) => reader.finishSpans()).forEach((span) => addSpan(bars, span));

  return {
    title: header.title ?? '',
    ...(header.composer && { composer: header.composer }),
    staffCount: hands.length === 1 ? 1 : 2,
    tempoSource: header.tempo ? 'marked' : 'default',
    bars,
    playOrder: computePlayOrder(bars),
  };
}
