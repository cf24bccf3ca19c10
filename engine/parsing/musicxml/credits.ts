import type { Score } from '@/types/score';

import { findChild, findChildren, getChildText, parseNumber, type XmlElement } from './xmlElement';

/** What notation programs write when the author has entered nothing. */
const PLACEHOLDER_TEXT = /^(untitled( score)?|title|score|music21( fragment)?|composer( \/ arranger)?)$/i;

const MIN_HEADING_FONT_SIZE = 18;

function selectText(candidates: string[]): string | undefined {
  return candidates
    .map((text) => text.replace(/\s+/g, ' ').trim())
    .find((text) => /[^\s!-/:-@]/.test(text) && !PLACEHOLDER_TEXT.test(text));
}

function getCreditText(credit: XmlElement): string {
  return findChildren(credit, 'credit-words')
    .map(({ text }) => text)
    .join(' ');
}

function getCreditTexts(root: XmlElement, creditType: string): string[] {
  return findChildren(root, 'credit')
    .filter((credit) => getChildText(credit, 'credit-type') === creditType)
    .map(getCreditText);
}

/** Without a credit type, the title is the largest heading on the first page. */
function getHeadingTexts(root: XmlElement): string[] {
  const getStyle = (credit: XmlElement): XmlElement['attributes'] =>
    findChild(credit, 'credit-words')?.attributes ?? {};
  const isCentered = (credit: XmlElement): boolean =>
    (getStyle(credit).halign ?? getStyle(credit).justify) === 'center';
  const getFontSize = (credit: XmlElement): number => parseNumber(getStyle(credit)['font-size']) ?? 0;
  return findChildren(root, 'credit')
    .filter((credit) => (credit.attributes.page ?? '1') === '1' && !findChild(credit, 'credit-type'))
    .filter((credit) => isCentered(credit) || getFontSize(credit) >= MIN_HEADING_FONT_SIZE)
    .filter((credit) => getStyle(credit).valign !== 'bottom')
    .sort((first, second) => getFontSize(second) - getFontSize(first))
    .map(getCreditText);
}

function readTitle(root: XmlElement): string | undefined {
  const workTitle = selectText([getChildText(findChild(root, 'work'), 'work-title')]);
  const movementTitle = selectText([getChildText(root, 'movement-title')]);
  if (workTitle && movementTitle) {
    return movementTitle.includes(workTitle) ? movementTitle : `${workTitle}: ${movementTitle}`;
  }
  return (
    workTitle ?? movementTitle ?? selectText([...getCreditTexts(root, 'title'), ...getHeadingTexts(root)])
  );
}

/** The title is empty when the document has none. */
export function readCredits(root: XmlElement): Pick<Score, 'title' | 'composer'> {
  const creators = findChildren(findChild(root, 'identification'), 'creator');
  const composers = creators
    .filter(({ attributes }) => attributes.type === 'composer')
    .map(({ text }) => text);
  const composer = selectText([...composers, ...getCreditTexts(root, 'composer')]);
  return { title: readTitle(root) ?? '', ...(composer && { composer }) };
}
