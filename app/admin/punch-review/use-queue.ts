import { useState } from 'react';
import { useApi } from '@/hooks/use-api';
import { punchReviewApi } from '@/shared/api/punch-review';
import type { Punch } from '@/shared/api/punches';

/** As many as fit beside the open punch. */
const SHOWN = 6;

interface Place {
  source: Punch['source'] | undefined;
  position: number;
  /** Once a punch is open it stays so, whatever joins or leaves the queue, until the reader decides it or moves on. */
  heldId?: string;
  isDecided?: boolean;
}

/** The reader's place in the queue, and the page around it. */
export function useQueue(source: Place['source']) {
  const [place, setPlace] = useState<Place>({ source, position: 0 });
  const goTo = (position: number) => setPlace({ source, position });
  const offset = place.position - (place.position % SHOWN);
  const query = useApi(punchReviewApi.queue, { source, offset, limit: SHOWN });
  const { rows = [], total = 0 } = query.data ?? {};
  const last = Math.max(0, total - 1);
  const openId = place.heldId ?? rows[place.position - offset]?.id;
  const index = rows.findIndex(({ id }) => id === openId);
  const position = index < 0 ? Math.min(place.position, last) : offset + index;

  if (place.source !== source) goTo(0);
  else if (place.isDecided && index < 0) goTo(position);
  else if (!place.heldId && query.data && place.position > last) goTo(last);
  else if (!place.heldId && openId && !query.isFetching) setPlace({ ...place, heldId: openId });

  return {
    query,
    total,
    position,
    openId,
    /** A colleague decided the open punch, or newer ones pushed it off this page. */
    isDisplaced: openId !== undefined && index < 0,
    openRow: (row: number) => goTo(offset + row),
    move: (step: number) => position + step >= 0 && position + step <= last && goTo(position + step),
    onDecided: () => setPlace((now) => (now.heldId === openId ? { ...now, position, isDecided: true } : now)),
  };
}
