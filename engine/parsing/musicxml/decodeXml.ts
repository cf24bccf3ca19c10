import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';

import { ImportError } from '../importError';

const DECLARATION_BYTE_LENGTH = 200;
const ENCODING_DECLARATION = /<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)["']/;

/** Decodes by the byte order mark, else by the XML declaration, else as UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const declaration = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_LENGTH));
  const label = ENCODING_DECLARATION.exec(declaration)?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  if (!encoding) throw new ImportError('unsupported_encoding', `encoding "${label}" is unknown`);
  // A declaration that was readable one byte at a time is not in UTF-16, whatever it says.
  return legacyHookDecode(bytes, encoding.startsWith('utf-16') ? 'utf-8' : encoding);
}
