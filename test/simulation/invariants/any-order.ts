import { twinsAmong, unlikePayForTime } from './twins';

export function* orderDoesNotMatter({ files }) {
  for (const [tidy, late] of twinsAmong(files, 'late')) yield* unlikePayForTime(tidy, late);
}
