import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { type DayDetail, type Exception, EXCEPTIONS } from '@/shared/api/time-records';
import { t } from '@/shared/translate';
import { asItStands } from './day-times';
import { findingsOf } from './finding-words';

interface Props {
  day: DayDetail;
  /** What the reader can do about it. */
  renderRemedy: (exception: Exception) => ReactNode;
}

export function DayFindings({ day, renderRemedy }: Props) {
  return findingsOf(asItStands(day)).map(({ exception, explanation }) => (
    <Banner key={exception} tone="warning" title={t(EXCEPTIONS[exception])} message={explanation}>
      {renderRemedy(exception)}
    </Banner>
  ));
}
