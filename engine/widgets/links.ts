import type { NextStepRoute } from '@/types/activity';
import type { LinkRoute } from '@/types/widgets';

/** The `scheme` of app.json. */
const URL_PREFIX = 'clefstep://';

export const TODAY_URL = `${URL_PREFIX}today`;

export const TOOL_ROUTES = {
  metronome: { name: 'Metronome' },
  sightReading: { name: 'SightReading' },
  noteReading: { name: 'Trainer', params: { trainerId: 'notes' } },
} as const satisfies Record<string, LinkRoute>;

/** Such as "clefstep://unit/12". Parameters are in the order of their names. */
export function formatLink({ name, params }: { name: string; params?: object }): string {
  const values = Object.entries(params ?? {})
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, value]) => encodeURIComponent(String(value)));
  return URL_PREFIX + [name.toLowerCase(), ...values].join('/');
}

export function isAppLink(url: string): boolean {
  return url.startsWith(URL_PREFIX);
}

/**
 * A link is compared with the routes on offer now instead of being parsed, so that it cannot open a deleted
 * piece or a locked unit. `undefined` means Today.
 */
export function resolveLink(url: string, nextStepRoutes: NextStepRoute[]): LinkRoute | undefined {
  return [...Object.values(TOOL_ROUTES), ...nextStepRoutes].find((route) => formatLink(route) === url);
}
