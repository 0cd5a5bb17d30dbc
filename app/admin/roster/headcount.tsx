import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import type { Headcount } from '@/shared/api/roster-board';
import { sumOf } from '@/shared/money';

const totalsOf = (counts: Headcount[]) => ({
  people: sumOf(counts, ({ people }) => people),
  needed: sumOf(counts, ({ needed }) => needed),
  short: sumOf(counts, ({ short }) => short),
});

export function describeHeadcount(counts: Headcount[]) {
  const { people, needed, short } = totalsOf(counts);
  return `${people} working${needed ? `, ${needed} needed` : ''}${short ? `, ${short} short` : ''}`;
}

/** `3 of 4 · 1 short`, or `3/4` where there is little room. */
export function HeadcountFigure({ counts, narrow }: { counts: Headcount[]; narrow: boolean }) {
  const { people, needed, short } = totalsOf(counts);
  // A surplus on one shift fills no gap on another, so the figures need not add up.
  const against = short && people + short !== needed ? 'on' : `of ${needed}`;
  const inFull = needed ? `${people} ${against}${short ? ` · ${short} short` : ''}` : `${people} working`;
  const briefly = needed ? `${people}/${needed}${short ? '!' : ''}` : people;
  return (
    <Text
      figures
      variant="label"
      align="center"
      color={short ? 'danger' : needed ? 'primaryText' : 'muted'}
      maxFontSizeMultiplier={narrow ? 1.2 : 2}
      style={{ fontSize: sizes.smallestText }}
    >
      {narrow ? briefly : inFull}
    </Text>
  );
}
