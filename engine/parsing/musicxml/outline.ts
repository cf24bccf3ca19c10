import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { ImportTask } from '@/types/importing';

import { ImportError } from '../importError';
import { checkLimit } from '../limits';
import { findChild, findChildren, parseXml, type XmlElement } from './xmlElement';

/** One part's content of a bar. Its content is still text, to be parsed only if the part is needed. */
export interface OutlineBar {
  attributes: XmlElement['attributes'];
  content: string;
}

export interface OutlinePart {
  id: string;
  /** The part's `<score-part>`. */
  definition?: XmlElement;
  bars: OutlineBar[];
}

export interface Outline {
  root: XmlElement;
  parts: OutlinePart[];
}

const COMMENT_INSTRUCTION_OR_CDATA = /<(?:!--[^]*?(?:-->|$)|\?[^]*?(?:\?>|$)|!\[CDATA\[([^]*?)(?:\]\]>|$))/g;
const PAGE_LAYOUT = / (?:width|default-[xy])="[\d.-]*"|<defaults>[^]*?(?:<\/defaults>|$)/g;
const ROOT_TAG = /<(score-partwise|score-timewise|museScore)[\s>]/;
/** More than any score within the bar limit has, with an orchestra's parts. */
const MAX_PART_BAR_COUNT = 100_000;
const MAX_HEADER_LENGTH = 500_000;
const MAX_BAR_TAG_LENGTH = 200;

/** After this, every "<" starts a tag, so that elements can be found by searching the text. */
function removeNonElementMarkup(text: string): string {
  return text.replace(COMMENT_INSTRUCTION_OR_CDATA, (_, cdata: string = '') =>
    cdata.replace(/&/g, '&amp;').replace(/</g, '&lt;'),
  );
}

function findEndTagIndex(text: string, tagName: string, fromIndex: number): number {
  const tagStart = `</${tagName}`;
  let index = text.indexOf(tagStart, fromIndex);
  while (index >= 0 && text[index + tagStart.length] === '-') index = text.indexOf(tagStart, index + 1);
  return index;
}

/** Moves the content of each `tagName` element to `contents` and leaves its index there as the element's text. */
function extractContents(text: string, tagName: string): { outlineText: string; contents: string[] } {
  const startTag = new RegExp(`<${tagName}(?:\\s[^<>]*)?>`, 'g');
  const contents: string[] = [];
  let outlineText = '';
  let copiedIndex = 0;
  for (let match = startTag.exec(text); match; match = startTag.exec(text)) {
    if (match[0].endsWith('/>')) continue;
    const endIndex = findEndTagIndex(text, tagName, startTag.lastIndex);
    if (endIndex < 0) throw new ImportError('damaged', `<${tagName}> at index ${match.index} has no end tag`);
    outlineText += text.slice(copiedIndex, startTag.lastIndex) + contents.length;
    if (contents.push(text.slice(startTag.lastIndex, endIndex)) > MAX_PART_BAR_COUNT) {
      throw new ImportError(
        'too_many_bars',
        `<${tagName}> count exceeds MAX_PART_BAR_COUNT ${MAX_PART_BAR_COUNT}`,
      );
    }
    copiedIndex = startTag.lastIndex = endIndex;
  }
  return { outlineText: outlineText + text.slice(copiedIndex), contents };
}

function listParts(root: XmlElement, contents: string[]): OutlinePart[] {
  const definitions = findChildren(findChild(root, 'part-list'), 'score-part');
  const definitionsById = new Map(definitions.map((definition) => [definition.attributes.id, definition]));
  const partsById = new Map<string, OutlinePart>();
  const addBar = (part: XmlElement, partIndex: number, measure: XmlElement, contentIndex: string): void => {
    const id = part.attributes.id || definitions[partIndex]?.attributes.id || `P${partIndex + 1}`;
    const outlinePart = getOrCreate(partsById, id, () => ({
      id,
      definition: definitionsById.get(id),
      bars: [],
    }));
    const content = contentIndex === '' ? '' : contents[Number(contentIndex)];
    checkLimit('barCount', outlinePart.bars.push({ attributes: measure.attributes, content }));
  };
  if (root.name === 'score-timewise') {
    for (const measure of findChildren(root, 'measure')) {
      findChildren(measure, 'part').forEach((part, partIndex) => addBar(part, partIndex, measure, part.text));
    }
  } else {
    findChildren(root, 'part').forEach((part, partIndex) => {
      for (const measure of findChildren(part, 'measure')) addBar(part, partIndex, measure, measure.text);
    });
  }
  return [...partsById.values()];
}

/** `outlineText` is parsed in one step, so its size is limited before that. */
function checkOutlineLength(outlineText: string, partBarCount: number): void {
  const partCount = Math.max(1, outlineText.split(/<score-part[\s>]/).length - 1);
  checkLimit('barCount', Math.floor(partBarCount / partCount));
  const maxLength = MAX_HEADER_LENGTH + partBarCount * MAX_BAR_TAG_LENGTH;
  if (outlineText.length > maxLength) {
    throw new ImportError(
      'damaged',
      `outlineText length ${outlineText.length} exceeds maxLength ${maxLength}`,
    );
  }
}

/** Parses everything but the contents of the bars, for partwise and timewise documents. */
export function* readOutline(documentText: string): ImportTask<Outline> {
  const text = removeNonElementMarkup(documentText);
  const rootName = ROOT_TAG.exec(text)?.[1];
  if (!rootName) throw new ImportError('not_a_score', 'document has no MusicXML root element');
  if (rootName === 'museScore') throw new ImportError('musescore_project', 'root element is <museScore>');
  const rootEndIndex = text.lastIndexOf(`</${rootName}`);
  const documentLength = rootEndIndex < 0 ? 0 : text.indexOf('>', rootEndIndex) + 1;
  if (documentLength === 0) throw new ImportError('truncated', `<${rootName}> has no end tag`);
  yield 0.3;
  const barTagName = rootName === 'score-timewise' ? 'part' : 'measure';
  const { outlineText, contents } = extractContents(
    text.slice(text.indexOf('<'), documentLength),
    barTagName,
  );
  checkOutlineLength(outlineText, contents.length);
  yield 0.5;
  const root = parseXml(outlineText.replace(PAGE_LAYOUT, ''));
  return { root, parts: listParts(root, contents) };
}
