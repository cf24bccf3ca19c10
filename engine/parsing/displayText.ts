import { MAX_TITLE_LENGTH } from './limits';

/** What a decoder writes for bytes that are not valid in its encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * A title or name as one line in Unicode NFC, since macOS stores accents as separate characters.
 * Empty when `text` was decoded with the wrong encoding, so that the caller uses its next candidate.
 */
export function normalizeDisplayText(text: string): string {
  if (text.includes(REPLACEMENT_CHARACTER)) return '';
  const line = text
    .normalize()
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim();
  return [...line].slice(0, MAX_TITLE_LENGTH).join('');
}
