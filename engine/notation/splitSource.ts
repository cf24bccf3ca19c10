import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { Hand } from '@/types/score';

import { NotationError } from './notationError';

export interface BarSource {
  /** The bar lines around the bar, such as "|:" and ":|". */
  openingBarline?: string;
  closingBarline?: string;
  tokens: string[];
}

export interface VoiceSource {
  label: string;
  hand: Hand;
  /** 0 for a hand's first voice. */
  layerIndex: number;
  /** Indexed by bar, with holes where the voice is silent. */
  bars: (BarSource | undefined)[];
}

export interface NotationSource {
  header: Record<string, string | undefined>;
  voices: VoiceSource[];
}

const HEADER_PATTERN = /^(title|composer|key|meter|tempo|clefs):\s*(.+)$/;
const VOICE_PATTERN = /^(([RL])([2-4]?))(?:@(\d+))?:\s*(.+)$/;
const TOKEN_PATTERN = /"[^"]*"|\(*\[[^\]]*\]\S*|\S+/g;
const HAND_ORDER: readonly Hand[] = ['R', 'L'];
const BARLINES = ['|', '||', '|:', ':|', ':|:'];

/** Splits one line at its bar lines. The end of the line also ends a bar. */
function splitBars(music: string): BarSource[] {
  const bars: BarSource[] = [];
  let bar: BarSource = { tokens: [] };
  for (const [tokenIndex, token] of (music.match(TOKEN_PATTERN) ?? []).entries()) {
    if (!BARLINES.includes(token)) {
      bar.tokens.push(token);
      continue;
    }
    if (tokenIndex > 0) bars.push({ ...bar, closingBarline: token });
    bar = { openingBarline: token, tokens: [] };
  }
  return bar.tokens.length > 0 ? [...bars, bar] : bars;
}

/** Splits the text into header fields and the tokens of each bar of each voice. */
export function splitSource(text: string): NotationSource {
  const header: NotationSource['header'] = {};
  const voicesByLabel = new Map<string, VoiceSource>();
  for (const line of text.split('\n').map((untrimmedLine) => untrimmedLine.trim())) {
    if (line === '' || line.startsWith('%')) continue;
    const headerMatch = HEADER_PATTERN.exec(line);
    if (headerMatch) {
      header[headerMatch[1]] = headerMatch[2];
      continue;
    }
    const voiceMatch = VOICE_PATTERN.exec(line);
    if (!voiceMatch) throw new NotationError(`line "${line}" is neither a header field nor a voice`);
    const [, label, hand, layer, barOrdinal, music] = voiceMatch;
    const voice = getOrCreate(voicesByLabel, label, () => ({
      label,
      hand: hand as Hand,
      layerIndex: Number(layer || 1) - 1,
      bars: [],
    }));
    const firstBarIndex = barOrdinal ? Number(barOrdinal) - 1 : voice.bars.length;
    splitBars(music).forEach((bar, offset) => (voice.bars[firstBarIndex + offset] = bar));
  }
  if (voicesByLabel.size === 0) throw new NotationError('the text has no R: or L: line');
  const voices = [...voicesByLabel.values()].sort(
    (first, second) =>
      HAND_ORDER.indexOf(first.hand) - HAND_ORDER.indexOf(second.hand) ||
      first.layerIndex - second.layerIndex,
  );
  return { header, voices };
}
