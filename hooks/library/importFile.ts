import { ImportError } from '@/engine/parsing/importError';
import { checkLimit } from '@/engine/parsing/limits';
import { readScoreSource } from '@/engine/parsing/readScore';
import { runInSlices } from '@/hooks/runInSlices';
import type { PickedFile } from '@/types/files';
import type { ImportState, ScoreSource } from '@/types/importing';
import type { ImportedPiece } from '@/types/pieces';
import type { Services } from '@/types/services';

/** The share of the progress bar that opening the file takes; converting it takes the rest. */
const OPENING_PROGRESS_SHARE = 0.25;

interface ImportControls {
  signal: AbortSignal;
  onStateChange(state: ImportState): void;
  /** Resolves to `undefined` when the user cancels. */
  requestPartIds(source: ScoreSource): Promise<string[] | undefined>;
}

function throwInaccessible(cause: unknown): never {
  throw new ImportError('inaccessible', `the picked file could not be read: ${String(cause)}`);
}

/** The picker itself fails when it cannot copy the file, as for one in cloud storage while offline. */
export function pickFile({ filePicker }: Services): Promise<PickedFile | undefined> {
  return filePicker.pickFile().catch(throwInaccessible);
}

/** The picker's temporary copy is deleted as soon as it has been read or refused. */
async function readPickedFile(file: PickedFile, { reportSink }: Services): Promise<Uint8Array> {
  try {
    checkLimit('byteLength', file.byteLength);
    return await file.readBytes().catch(throwInaccessible);
  } finally {
    await file.discard().catch(() => reportSink.send({ area: 'import', code: 'discard_failed' }));
  }
}

/** Reads `file` and adds it to the library. Resolves to `undefined`, with nothing stored, when cancelled. */
export async function importFile(
  file: PickedFile,
  services: Services,
  { signal, onStateChange, requestPartIds }: ImportControls,
): Promise<{ piece: ImportedPiece; isDuplicate: boolean } | undefined> {
  const { clock, storage } = services;
  const showProgress = (progress: number): void =>
    onStateChange({ status: 'reading', fileName: file.name, progress });
  showProgress(0);
  const bytes = await readPickedFile(file, services);
  const existingPiece = await storage.findPieceByContent(bytes);
  if (signal.aborted) return undefined;
  if (existingPiece) return { piece: existingPiece, isDuplicate: true };

  const source = await runInSlices(readScoreSource(bytes, file.name), clock, signal, (progress) =>
    showProgress(progress * OPENING_PROGRESS_SHARE),
  );
  if (!source) return undefined;
  const partIds = source.needsPartChoice ? await requestPartIds(source) : source.preselectedPartIds;
  if (!partIds) return undefined;

  showProgress(OPENING_PROGRESS_SHARE);
  const result = await runInSlices(source.convert(partIds), clock, signal, (progress) =>
    showProgress(OPENING_PROGRESS_SHARE + progress * (1 - OPENING_PROGRESS_SHARE)),
  );
  if (!result) return undefined;
  onStateChange({ status: 'saving', fileName: file.name });
  const piece = await storage.importPiece({ bytes, format: source.format, partIds, ...result });
  return { piece, isDuplicate: false };
}
