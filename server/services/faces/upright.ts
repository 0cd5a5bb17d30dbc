import type { Face, FaceReading } from '@/server/rules/punches/face';
import type { FaceMatcher } from './matcher';

const OTHER_ROTATIONS = [90, 270, 180] as const;
/** An upside-down face is often taken for some other, upright face, but with less confidence than this. */
const SURELY_UPRIGHT = 0.999999;

interface Options {
  /** Whether this is the face that was expected, so that the photo must be the right way up. */
  isMatch?: (face: Face) => boolean;
  seekMask?: boolean;
}

/**
 * Android turns a photo by the accelerometer, so one from a phone held flat can lie any way up. Among the other
 * rotations, the most convincing face wins and not the best match, so an impostor gains no further tries.
 */
export async function readUpright(
  faces: Pick<FaceMatcher, 'read'>,
  jpeg: Uint8Array,
  { isMatch, seekMask }: Options = {},
): Promise<FaceReading> {
  let best = await faces.read(jpeg, { seekMask });
  if (!best.problem && isMatch?.(best)) return best;
  for (const rotation of OTHER_ROTATIONS) {
    if (best.confidence >= SURELY_UPRIGHT) break;
    const turned = await faces.read(jpeg, { rotation, seekMask });
    if (turned.confidence > best.confidence) best = turned;
  }
  return best;
}
