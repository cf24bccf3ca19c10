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

const CHILD_ELEMENT = /[^<]*(<([\w:.-]+)(?:\s[^<>]*?)?(?:\/>|>[^]*?<\/\2\s*>))/y;
const LAYOUT_ATTRIBUTE = /(?:default-[xy]|relative-[xy]|bezier-\w+|dynamics)="[^"]*"/g;

/** The source text of each child element that holds music. */
function splitChildren(content: string): string[] {
  const childTexts: string[] = [];
  let endIndex = (CHILD_ELEMENT.lastIndex = 0);
  for (let match = CHILD_ELEMENT.exec(content); match; match = CHILD_ELEMENT.exec(content)) {
    if (EVENT_READERS.has(match[2])) childTexts.push(match[1]);
    endIndex = CHILD_ELEMENT.lastIndex;
  }
  if (content.includes('<', endIndex)) {
    throw new ImportError('damaged', `measure content has an unclosed element after index ${endIndex}`);
  }
  return childTexts;
}

/**
 * Returns a function from the content of a `<measure>` to its events. Without their page positions most
 * elements of a score occur many times, so each distinct one is validated and parsed once and its event shared.
 */
export function createEventReader(): (content: string) => BarEvent[] {
  const eventsByText = new Map<string, BarEvent | undefined>();
  return (content) => {
    const childTexts = splitChildren(content.replace(LAYOUT_ATTRIBUTE, ''));
    const newTexts = [...new Set(childTexts.filter((text) => !eventsByText.has(text)))];
    if (newTexts.length > 0) {
      parseXml(`<measure>${newTexts.join('')}</measure>`).children.forEach((element, index) => {
        eventsByText.set(newTexts[index], EVENT_READERS.get(element.name)?.(element));
      });
    }
    return childTexts.map((text) => eventsByText.get(text)).filter((event) => event !== undefined);
  };
}
