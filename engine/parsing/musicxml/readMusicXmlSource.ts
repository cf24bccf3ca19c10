import type { ImportTask, ScoreSource } from '@/types/importing';

import { ImportError } from '../importError';
import { convertParts } from './convertParts';
import { readCredits } from './credits';
import { decodeXml } from './decodeXml';
import { readOutline } from './outline';
import { describePart, preselectParts } from './parts';

/** Reads an uncompressed MusicXML document as far as its list of parts. */
export function* readMusicXmlSource(bytes: Uint8Array): ImportTask<ScoreSource> {
  const text = decodeXml(bytes);
  yield 0.1;
  const outline = yield* readOutline(text);
  if (outline.parts.length === 0) throw new ImportError('not_a_score', 'document has no part with a measure');
  yield 0.9;
  const parts = outline.parts.map(describePart);
  const preselection = preselectParts(parts);
  const credits = readCredits(outline.root);
  return {
    format: 'musicxml',
    parts: parts.map(({ id, name, noteCount }) => ({ id, name, noteCount })),
    preselectedPartIds: preselection.parts.map(({ id }) => id),
    needsPartChoice: preselection.isAmbiguous,
    convert: (partIds) =>
      convertParts(
        parts.filter(({ id }) => partIds.includes(id)),
        parts[0],
        credits,
      ),
  };
}
