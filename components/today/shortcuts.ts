import type { IconName } from '@/components/ui/iconPaths';
import type { NextStep, NextStepRoute } from '@/types/activity';

export type ShortcutRoute =
  | NextStepRoute
  | { name: 'PathMap' | 'SightReading' | 'Practice' | 'Library' | 'Metronome'; params?: undefined };

export interface Shortcut {
  icon: IconName;
  title: string;
  subtitle: string;
  route: ShortcutRoute;
}

const TABLET_SHORTCUT_COUNT = 4;
const STEP_ICONS = {
  Play: 'play',
  Coach: 'route',
  Grade: 'award',
  Path: 'stairs',
  Review: 'history',
} as const;

const PATH_SHORTCUT: Shortcut = {
  icon: 'stairs',
  title: 'Start the path',
  subtitle: 'From middle C',
  route: { name: 'PathMap' },
};

const TOOL_SHORTCUTS: Shortcut[] = [
  {
    icon: 'eye',
    title: 'Sight reading',
    subtitle: 'Four new bars every time',
    route: { name: 'SightReading' },
  },
  { icon: 'target', title: 'Trainers', subtitle: 'A short round to warm up', route: { name: 'Practice' } },
  { icon: 'library', title: 'Your pieces', subtitle: 'Play, plan or grade one', route: { name: 'Library' } },
  {
    icon: 'metronome',
    title: 'Metronome',
    subtitle: 'Keep time with anything',
    route: { name: 'Metronome' },
  },
];

function createStepShortcut({ label, title, detail, route }: NextStep): Shortcut {
  return { icon: STEP_ICONS[label], title, subtitle: detail, route };
}

/** The steps after the first. A phone lists only the reviews, and a tablet fills its grid with tools. */
export function listShortcuts(
  steps: NextStep[],
  { isTablet, isPathStarted }: { isTablet: boolean; isPathStarted: boolean },
): Shortcut[] {
  const listedSteps = steps.slice(1).filter(({ label }) => isTablet || label === 'Review');
  // A step replaces the card that starts the path, and a player without a plan may still need it.
  const hasPathShortcut = !isPathStarted && steps.length > 0 && steps[0].route.name !== 'CoachPlayer';
  const shortcuts = [...listedSteps.map(createStepShortcut), ...(hasPathShortcut ? [PATH_SHORTCUT] : [])];
  return isTablet ? [...shortcuts, ...TOOL_SHORTCUTS].slice(0, TABLET_SHORTCUT_COUNT) : shortcuts;
}
