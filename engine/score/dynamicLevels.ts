import type { DynamicLevel } from '@/types/score';

/** From softest to loudest. */
export const DYNAMIC_LEVELS: readonly DynamicLevel[] = ['ppp', 'pp', 'p', 'mp', 'mf', 'f', 'ff', 'fff'];
