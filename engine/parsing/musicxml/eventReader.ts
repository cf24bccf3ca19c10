import { getOrCreate } from '@/engine/collections/getOrCreate';

import { ImportError } from '../importError';
import type { BarEvent } from './events';
import { readAttributes } from './readAttributes';
import { readBarline } from './readBarline';
import { readDirection } from './readDirection';
import { readNote } from './readNote';
import { getChildNumber, parseXml, type XmlElement } from './xmlElement';

const EVENT_READERS = new Map<string, (element: XmlElement) => BarEvent>([
  ['note', readNote],
  ['backup', (element) => ({ kind: 'move', duration: -(getChildNumber(element, 'duration') ?? 0) })],
  ['forward', (element) => ({ kind: 'move', duration: getChildNumber(element, 'duration') ?? 0 })],
  ['attributes', readAttributes],
  ['direction', readDirection],
  ['sound', (element) => readDirection({ name: 'direction', attributes: {}, children: [element], text: '' })],
  ['barline', readBarline],
]);

/** Captures an element's text, its name, its attributes and, unless it is empty, its content. */
const NEXT_ELEMENT = /[^<]*(<([\w:.-]+)(\s[^<>]*?)?(?:\/>|>([^]*?)<\/\2\s*>))/y;
const LAYOUT_ATTRIBUTE = / (?:default-[xy]|relative-[xy]|bezier-\w+|(?:end-)?dynamics)="[^"]*"/g;
/** A bar is read in one step, so its length is limited. This allows a whole piece without bar lines. */
const MAX_BAR_LENGTH = 1_000_000;
const MAX_ELEMENT_LENGTH = 20_000;

interface ElementSource {
  text: string;
  name: string;
  attributesText: string;
  content: string;
}

function checkLength(tagName: string, { length }: string, maxLength: number): void {
  if (length > maxLength) {
    throw new ImportError('damaged', `<${tagName}> length ${length} exceeds maxLength ${maxLength}`);
  }
}

function splitElements(content: string): ElementSource[] {
  const sources: ElementSource[] = [];
  let endIndex = (NEXT_ELEMENT.lastIndex = 0);
  for (let match = NEXT_ELEMENT.exec(content); match; match = NEXT_ELEMENT.exec(content)) {
    sources.push({ text: match[1], name: match[2], attributesText: match[3] ?? '', content: match[4] ?? '' });
    endIndex = NEXT_ELEMENT.lastIndex;
  }
  if (content.includes('<', endIndex)) {
    throw new ImportError('damaged', `content has an unclosed element after index ${endIndex}`);
  }
  return sources;
}

/**
 * Returns a function from the content of a `<measure>` to its events.
 *
 * Validating and parsing XML is most of the cost of an import. Without their page positions, most elements of
 * a score occur many times, and a new note is usually made of known children. Both are therefore cached by text.
 */
export function createEventReader(): (content: string) => BarEvent[] {
  const elementsByText = new Map<string, XmlElement>();
  const eventsByText = new Map<string, BarEvent>();
  const parseElement = (text: string): XmlElement => getOrCreate(elementsByText, text, parseXml);

  function assembleElement({ name, attributesText, content }: ElementSource): XmlElement {
    checkLength(name, attributesText + content, MAX_ELEMENT_LENGTH);
    const { attributes } = parseElement(`<${name}${attributesText}/>`);
    return {
      name,
      attributes,
      children: splitElements(content).map(({ text }) => parseElement(text)),
      text: '',
    };
  }

  return (content) => {
    checkLength('measure', content, MAX_BAR_LENGTH);
    const events: BarEvent[] = [];
    for (const source of splitElements(content.replace(LAYOUT_ATTRIBUTE, ''))) {
      const readEvent = EVENT_READERS.get(source.name);
      if (readEvent)
        events.push(getOrCreate(eventsByText, source.text, () => readEvent(assembleElement(source))));
    }
    return events;
  };
}
