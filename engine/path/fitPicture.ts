import { engravePreview } from '@/engine/engraving/wrappedLayout';
import type { UnitPicture } from '@/types/path';

const MIN_STAFF_SPACE = 5;
const STAFF_SPACE_STEP = 0.5;

/** The largest staff space, up to `maxStaffSpace`, at which every bar of the picture fits `width` points. */
export function fitPicture(
  { getScore, isMeterVisible }: UnitPicture,
  width: number,
  maxStaffSpace: number,
): number {
  const score = getScore();
  for (let staffSpace = maxStaffSpace; staffSpace > MIN_STAFF_SPACE; staffSpace -= STAFF_SPACE_STEP) {
    const { bars } = engravePreview(score, width, { staffSpace, isMeterHidden: !isMeterVisible });
    if (bars.length === score.bars.length) return staffSpace;
  }
  return MIN_STAFF_SPACE;
}
