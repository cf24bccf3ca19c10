import type { Score } from '@/types/score';

import { normalizeDisplayText } from '../displayText';
import { findChild, findChildren, getChildText, parseNumber, type XmlElement } from './xmlElement';

/** What notation programs write when the author has entered nothing. */
const PLACEHOLDER_PATTERNS = [
  /^(untitled( score)?|unknown|score|music21( fragment)?|title|titel|titre|t[ií]tulo|titolo)$/i,
  /^(partition sans titre|partitura (sin título|sem título|senza titolo)|unbenannte partitur|naamloze partituur)$/i,
  /^(未命名乐谱|未命名樂譜|無題のスコア|제목 없는 악보|партитура без названия)$/i,
  /^(composer|compositeur|compositore?|komponist|componist|композитор|作曲[者家]?|작곡가)( ?\/ ?\S+)?$/i,
];

const COMPOSER_PREFIX = /^((composed|music) by|by|composer:):? /i;
/** A credit for someone other than the composer, such as "arr. Smith" or "Edited by Smith". */
const OTHER_ROLE = /^(arr|ed|transcr|finger|typeset)\w*(\.|:| by)/i;
/** Text at the right of the page that is a date, a notice or a sentence. */
const NOT_A_NAME = /[\d©:]|.{40}/;
const MIN_HEADING_FONT_SIZE = 18;

function selectText(candidates: string[]): string | undefined {
  return candidates
    .map(normalizeDisplayText)
    .find((text) => /[^\s!-/:-@]/.test(text) && !PLACEHOLDER_PATTERNS.some((pattern) => pattern.test(text)));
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

function getStyle(credit: XmlElement): XmlElement['attributes'] {
  return findChild(credit, 'credit-words')?.attributes ?? {};
}

function getAlignment(credit: XmlElement): string | undefined {
  return getStyle(credit).halign ?? getStyle(credit).justify;
}

function getFontSize(credit: XmlElement): number {
  return parseNumber(getStyle(credit)['font-size']) ?? 0;
}

function listUntypedCredits(root: XmlElement): XmlElement[] {
  return findChildren(root, 'credit').filter(
    (credit) => (credit.attributes.page ?? '1') === '1' && !findChild(credit, 'credit-type'),
  );
}

/** Without a credit type, the title is the largest heading on the first page. */
function getHeadingTexts(root: XmlElement): string[] {
  return listUntypedCredits(root)
    .filter((credit) => getAlignment(credit) === 'center' || getFontSize(credit) >= MIN_HEADING_FONT_SIZE)
    .filter((credit) => getStyle(credit).valign !== 'bottom')
    .sort((first, second) => getFontSize(second) - getFontSize(first))
    .map(getCreditText);
}

/** Keeps the name of "Erik Satie (1866–1925)" and of "Music by Erik Satie, arranged by Claude Debussy". */
function extractName(text: string): string {
  return text
    .trim()
    .replace(COMPOSER_PREFIX, '')
    .split(/\n|\(\s*\d|,? (?:arr\.|(?:arranged|edited|transcribed|fingered) by)|, [a-z ]{1,30} by\b/i)[0];
}

/** Without a credit type, the composer is a name at the right of the first page. */
function readComposer(root: XmlElement): string | undefined {
  const creators = findChildren(findChild(root, 'identification'), 'creator')
    .filter(({ attributes }) => attributes.type === 'composer')
    .map(({ text }) => text);
  const rightAlignedNames = listUntypedCredits(root)
    .filter((credit) => getAlignment(credit) === 'right')
    .map((credit) => extractName(getChildText(credit, 'credit-words')))
    .filter((text) => !NOT_A_NAME.test(text));
  return selectText(
    [...creators, ...getCreditTexts(root, 'composer'), ...rightAlignedNames]
      .map(extractName)
      .filter((name) => !OTHER_ROLE.test(name)),
  );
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
  const composer = readComposer(root);
  return { title: readTitle(root) ?? '', ...(composer && { composer }) };
}
