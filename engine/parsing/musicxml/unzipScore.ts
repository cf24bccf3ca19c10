import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

import type { ImportTask } from '@/types/importing';

import { ImportError } from '../importError';
import { scaleProgress } from '../importTask';
import { checkLimit } from '../limits';
import { decodeXml } from './decodeXml';
import { findChild, parseXml } from './xmlElement';

const CONTAINER_PATH = 'META-INF/container.xml';
/** An .mxl file that was unpacked and zipped again has these below a directory of its own. */
const METADATA_PATH_PATTERN = /(^|[/\\])(META-INF|__MACOSX)[/\\]/i;
const XML_PATH_PATTERN = /\.(musicxml|xml)$/i;
const BINARY_SCORE_PATH_PATTERN = /\.(mxl|midi?|rmi|kar)$/i;
const MAX_ENTRY_COUNT = 1_000;
/** The container is parsed in one step. A real one has a few hundred bytes. */
const MAX_CONTAINER_BYTE_LENGTH = 100_000;
/** Deflate expands at most about 1,000 times, which bounds the output of one slice to 8 MB. */
const SLICE_BYTE_LENGTH = 8 * 1024;

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  const collectEntry = (entry: UnzipFileInfo): boolean => {
    if (entries.push(entry) > MAX_ENTRY_COUNT) {
      throw new ImportError(
        'not_a_score',
        `archive has more than MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT} entries`,
      );
    }
    return false;
  };
  try {
    unzipSync(archive, { filter: collectEntry });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('truncated', `archive has no central directory: ${String(error)}`);
  }
  return entries;
}

/** Inflates as a stream and stops at the declared size, which an archive may understate. */
function* inflateEntry(archive: Uint8Array, { name, originalSize }: UnzipFileInfo): ImportTask<Uint8Array> {
  checkLimit('unzippedByteLength', originalSize);
  const output = new Uint8Array(originalSize);
  let byteLength = 0;
  let failure: Error | undefined;
  let isComplete = false;
  const unzip = new Unzip((file) => {
    if (file.name !== name) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) failure = error;
      else if (byteLength + chunk.length <= originalSize) output.set(chunk, byteLength);
      byteLength += error ? 0 : chunk.length;
      isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += SLICE_BYTE_LENGTH) {
    const endOffset = offset + SLICE_BYTE_LENGTH;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    if (isComplete || failure || byteLength > originalSize) break;
    yield offset / archive.length;
  }
  if (failure || byteLength !== originalSize) {
    throw new ImportError(
      'damaged',
      `entry inflated to ${byteLength} bytes, not originalSize ${originalSize}`,
    );
  }
  return output;
}

/** `undefined` when `container` is damaged, since the score beside it may be intact. */
function* readRootPath(archive: Uint8Array, container: UnzipFileInfo): ImportTask<string | undefined> {
  try {
    const root = parseXml(decodeXml(yield* inflateEntry(archive, container)).trim());
    return findChild(findChild(root, 'rootfiles'), 'rootfile')?.attributes['full-path'];
  } catch (error) {
    if (error instanceof ImportError) return undefined;
    throw error;
  }
}

/** For an archive whose container file is missing, damaged or names no entry. */
function findXmlEntry(entries: UnzipFileInfo[]): UnzipFileInfo {
  const contentEntries = entries.filter(({ name }) => !METADATA_PATH_PATTERN.test(name));
  const xmlEntry = contentEntries.find(({ name }) => XML_PATH_PATTERN.test(name));
  if (xmlEntry) return xmlEntry;
  const hasBinaryScore = contentEntries.some(({ name }) => BINARY_SCORE_PATH_PATTERN.test(name));
  throw new ImportError(hasBinaryScore ? 'archive' : 'not_a_score', 'archive has no XML entry');
}

/** Returns the MusicXML document of an .mxl archive. */
export function* unzipScore(archive: Uint8Array): ImportTask<Uint8Array> {
  const entries = listEntries(archive);
  if (entries.some(({ name }) => name.endsWith('.mscx'))) {
    throw new ImportError('musescore_project', 'archive has an .mscx entry');
  }
  const container = entries.find(
    ({ name, originalSize }) => name === CONTAINER_PATH && originalSize <= MAX_CONTAINER_BYTE_LENGTH,
  );
  const rootPath = container && (yield* scaleProgress(readRootPath(archive, container), 0, 0));
  const scoreEntry = entries.find(({ name }) => name === rootPath) ?? findXmlEntry(entries);
  return yield* inflateEntry(archive, scoreEntry);
}
