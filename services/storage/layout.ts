/** The names of keys and files. See docs/storage.md. */
import type { RecordKey } from '@/types/storage';

const KEY_VERSION = 'v1';

export const SCORE_DIRECTORY = 'scores';

export function formatKey({ name, id }: RecordKey): string {
  return id === undefined ? `${KEY_VERSION}:${name}` : `${KEY_VERSION}:${name}:${id}`;
}

/** The key of a run or session, which starts with its piece so that a piece's records share a prefix. */
export function getOwnedKey<Name extends 'run' | 'session'>(
  name: Name,
  pieceId: string,
  id: string,
): RecordKey<Name> {
  return { name, id: `${pieceId}:${id}` };
}

export function getScorePath(pieceId: string): string {
  return `${SCORE_DIRECTORY}/${pieceId}`;
}

export function getCacheDirectory(pieceId: string): string {
  return `cache/${pieceId}`;
}

export function getRunDirectory(pieceId: string): string {
  return `runs/${pieceId}`;
}

export function getRunPath(pieceId: string, runId: string): string {
  return `${getRunDirectory(pieceId)}/${runId}`;
}
