import { validateScore } from '@/assets/generated/validators';
import { drainTask } from '@/engine/tasks/runTask';
import type { ImportResult, ImportTask, ScoreFormat, ScoreSource } from '@/types/importing';
import type { Score } from '@/types/score';

import { normalizeDisplayText } from './displayText';
import { ImportError } from './importError';
import { scaleProgress } from './importTask';
import { checkLimit } from './limits';
import { readMidiSource } from './midi/readMidiSource';
import { readMusicXmlSource } from './musicxml/readMusicXmlSource';
import { unzipScore } from './musicxml/unzipScore';
import { recognizeContent } from './recognizeContent';

const UNZIP_PROGRESS_FRACTION = 0.6;
const CONVERSION_PROGRESS_FRACTION = 0.9;
const VALIDATION_SLICE_BAR_COUNT = 32;

/** The parser libraries throw their own errors, and strings, on malformed input. */
function* convertFailures<Result>(task: ImportTask<Result>): ImportTask<Result> {
  try {
    return yield* task;
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('damaged', `reader failed: ${String(error)}`);
  }
}

function* openSource(bytes: Uint8Array): ImportTask<ScoreSource> {
  checkLimit('byteLength', bytes.length);
  const content = recognizeContent(bytes);
  if (content === 'midi') return yield* readMidiSource(bytes);
  if (content === 'text') return yield* readMusicXmlSource(bytes);
  const document = yield* scaleProgress(unzipScore(bytes), 0, UNZIP_PROGRESS_FRACTION);
  return yield* scaleProgress(readMusicXmlSource(document), UNZIP_PROGRESS_FRACTION, 1);
}

function* checkScore(score: Score): ImportTask<void> {
  checkLimit('playedBarCount', score.playOrder.length);
  for (let barIndex = 0; barIndex < score.bars.length; barIndex += VALIDATION_SLICE_BAR_COUNT) {
    const bars = score.bars.slice(barIndex, barIndex + VALIDATION_SLICE_BAR_COUNT);
    if (!validateScore({ ...score, bars, playOrder: barIndex === 0 ? score.playOrder : [] })) {
      const [error] = validateScore.errors ?? [];
      throw new ImportError('damaged', `from barIndex ${barIndex}, ${error?.instancePath} ${error?.message}`);
    }
    yield barIndex / score.bars.length;
  }
}

function getFileTitle(fileName: string): string {
  const stem = fileName.replace(/(\.(musicxml|mxl|xml|midi?|rmi|kar|zip|txt))+$/i, '');
  return normalizeDisplayText(stem.replaceAll('_', ' ')) || 'Untitled';
}

function hasNotes({ bars }: Score): boolean {
  return bars.some(({ voices }) => voices.some(({ chords }) => chords.some(({ notes }) => notes.length > 0)));
}

function* convertSource(source: ScoreSource, partIds: string[], fileName: string): ImportTask<ImportResult> {
  const { score, notices } = yield* scaleProgress(source.convert(partIds), 0, CONVERSION_PROGRESS_FRACTION);
  yield* scaleProgress(checkScore(score), CONVERSION_PROGRESS_FRACTION, 1);
  return {
    score: { ...score, title: normalizeDisplayText(score.title) || getFileTitle(fileName) },
    notices: hasNotes(score) ? notices : [{ kind: 'no_notes' }, ...notices],
  };
}

/**
 * Recognises `bytes` by content and lists its parts. `fileName` is only the fallback title.
 * This task and the source's `convert` throw nothing but `ImportError`.
 */
export function* readScoreSource(bytes: Uint8Array, fileName: string): ImportTask<ScoreSource> {
  const source = yield* convertFailures(openSource(bytes));
  return { ...source, convert: (partIds) => convertFailures(convertSource(source, partIds, fileName)) };
}

/** Reads a score without pausing, from `partIds` or else the preselected parts. */
export function readScore(
  bytes: Uint8Array,
  fileName: string,
  partIds?: string[],
): ImportResult & { format: ScoreFormat } {
  const source = drainTask(readScoreSource(bytes, fileName));
  return { ...drainTask(source.convert(partIds ?? source.preselectedPartIds)), format: source.format };
}
