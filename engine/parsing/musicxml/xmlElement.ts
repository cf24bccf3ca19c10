import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { ImportError } from '../importError';

export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** A node of fast-xml-parser's `preserveOrder` output: one key for its name and one for its attributes. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  jPath: false,
});

function createElement(name: string, attributes: unknown, nodes: OrderedNode[]): XmlElement {
  const element: XmlElement = {
    name,
    attributes: (attributes ?? {}) as XmlElement['attributes'],
    children: [],
    text: '',
  };
  for (const node of nodes) {
    const [key] = Object.keys(node);
    if (key === TEXT_KEY) element.text += String(node[key]);
    else element.children.push(createElement(key, node[ATTRIBUTES_KEY], node[key] as OrderedNode[]));
  }
  return element;
}

/** Parses a document and returns its root. The parser accepts malformed XML, so the text is validated first. */
export function parseXml(text: string): XmlElement {
  const compactText = text.replace(/>\s+</g, '><');
  const validation = XMLValidator.validate(compactText);
  if (validation !== true) throw new ImportError('damaged', `XML is malformed: ${validation.err.msg}`);
  const { children } = createElement('', undefined, parser.parse(compactText));
  return children[children.length - 1];
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element ? element.children.filter((child) => child.name === name) : [];
}

export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text ?? '';
}

/** `undefined` when `text` does not start with a finite number. */
export function parseNumber(text: string | undefined): number | undefined {
  const value = parseFloat(text ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function getChildNumber(element: XmlElement | undefined, name: string): number | undefined {
  return parseNumber(findChild(element, name)?.text);
}

export function isPrinted(element: XmlElement): boolean {
  return element.attributes['print-object'] !== 'no';
}
