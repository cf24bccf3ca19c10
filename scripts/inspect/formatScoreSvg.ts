import { STAFF_SPACE } from '@/engine/engraving/units';
import type { EngravedBar, EngravedSystem } from '@/types/engraving';

const MARGIN_PT = 20;
const SYSTEM_GAP = 3 * STAFF_SPACE;

export function joinBarPaths({
  staffPath,
  barNumberPath,
  handPaths,
  fingeringPaths,
  noteheads,
}: EngravedBar): string {
  const noteheadPaths = noteheads.map(({ path }) => path).join('');
  return (
    staffPath +
    barNumberPath +
    handPaths.R +
    handPaths.L +
    fingeringPaths.R +
    fingeringPaths.L +
    noteheadPaths
  );
}

/** The systems one below the other, in black on white. */
export function formatScoreSvg(systems: EngravedSystem[], widthPt: number): string {
  let y = MARGIN_PT;
  const groups = systems.map(({ header, bars, bounds, scale }) => {
    const transform = `translate(${MARGIN_PT} ${(y - bounds.top * scale).toFixed(2)}) scale(${scale})`;
    y += (bounds.bottom - bounds.top + SYSTEM_GAP) * scale;
    const barElements = bars.map(
      ({ x, bar }) => `<path transform="translate(${x})" d="${joinBarPaths(bar)}"/>`,
    );
    return `<g transform="${transform}"><path d="${header.path}"/>${barElements.join('')}</g>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPt + 2 * MARGIN_PT}" height="${Math.ceil(y)}">`,
    '<rect width="100%" height="100%" fill="white"/>',
    ...groups,
    '</svg>\n',
  ].join('\n');
}
