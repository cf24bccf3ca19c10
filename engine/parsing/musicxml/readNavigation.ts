import type { Jump } from '@/types/score';

import type { NavigationSign } from './events';
import type { XmlElement } from './xmlElement';

const DA_CAPO = /\bD\.\s?C\b|^DC\b|[Dd]a\s?[Cc]apo|DA CAPO|^d\.\s?c\b/;
const DAL_SEGNO = /\bD\.\s?S\b|^DS\b|[Dd]al\s?[Ss]egno|DAL SEGNO|^d\.\s?s\b/;
/** Words that only refer to a jump, such as "senza D.C." or "8va on D.S.". */
const JUMP_MENTION =
  /\b(senza|no|non|without|ohne|sans|on|after|before|for|in|beim?|nel)\s+((il|the)\s+)?(d\.\s?[cs]|da\s?capo|dal\s?segno)/i;

function readJump(text: string, sound: XmlElement['attributes']): Jump | undefined {
  if (sound.dalsegno) return { to: 'segno', text: text || 'D.S.' };
  if (sound.dacapo === 'yes') return { to: 'start', text: text || 'D.C.' };
  const instruction = text.replace(JUMP_MENTION, '');
  if (DA_CAPO.test(instruction)) return { to: 'start', text };
  return DAL_SEGNO.test(instruction) ? { to: 'segno', text } : undefined;
}

/** Reads a direction's navigation from its `<sound>` attributes, else from its words and symbols. */
export function readNavigation(
  text: string,
  sound: XmlElement['attributes'],
  symbolNames: string[],
): NavigationSign[] {
  const jump = readJump(text, sound);
  if (jump) return [{ kind: 'jump', jump }];
  const signs: NavigationSign[] = [];
  if (sound.segno || symbolNames.includes('segno')) signs.push({ kind: 'segno' });
  if (sound.fine || /^\(?(fine|fin)[.!]?\)?$/i.test(text)) signs.push({ kind: 'fine' });
  if (sound.tocoda || /^(to|al|alla|zur) coda\b/i.test(text)) signs.push({ kind: 'to_coda' });
  else if (sound.coda || /^coda\.?$/i.test(text)) signs.push({ kind: 'coda' });
  else if (symbolNames.includes('coda')) signs.push({ kind: 'coda_symbol' });
  return signs;
}
