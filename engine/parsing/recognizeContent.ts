import type { ImportErrorReason } from '@/types/importing';

import { ImportError } from './importError';

const HEADER_BYTE_LENGTH = 16;

const REFUSED_SIGNATURES: readonly [signature: RegExp, reason: ImportErrorReason][] = [
  [/^%PDF/, 'pdf'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp(hei|mif|avi))/, 'image'],
  [/^(ID3|\xff[\xf2\xf3\xfb]|OggS|fLaC|RIFF[^]{4}WAVE|FORM[^]{4}AIF|[^]{4}ftyp)/, 'audio'],
];

/** Tells the kind of a file from its first bytes. Anything unrecognised is left to the XML reader to judge. */
export function recognizeContent(bytes: Uint8Array): 'midi' | 'zip' | 'text' {
  if (bytes.length === 0) throw new ImportError('empty', 'byteLength is 0');
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_LENGTH));
  if (/^(MThd|RIFF[^]{4}RMID)/.test(header)) return 'midi';
  if (header.startsWith('PK')) return 'zip';
  const refusal = REFUSED_SIGNATURES.find(([signature]) => signature.test(header));
  if (refusal) throw new ImportError(refusal[1], `header matches signature ${refusal[0].source}`);
  return 'text';
}
