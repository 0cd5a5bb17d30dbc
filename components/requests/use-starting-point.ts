import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '@/hooks/use-api';
import type { ApiForm } from '@/hooks/use-api-form';
import { requestPreviewApi } from '@/shared/api/request-previews';
import type { CalendarDate } from '@/shared/calendar';
import { isForOneShift, type readPrefill, type RequestValues } from './form-values';

/** A moved time and the ticked dates were chosen for what these fields held before. */
const OUTDATED_BY: Record<string, ('dayFrom' | 'dayTo' | 'dates')[]> = {
  employeeId: ['dayFrom', 'dayTo', 'dates'],
  type: ['dayFrom', 'dayTo', 'dates'],
  dateFrom: ['dayFrom', 'dayTo', 'dates'],
  dateTo: ['dates'],
  timeFrom: ['dayFrom', 'dayTo'],
  timeTo: ['dayTo'],
};

interface Opening {
  given: ReturnType<typeof readPrefill>;
  today: CalendarDate;
  forOthers: boolean;
}

/** Until a link or the person chooses them, the date is the shift at hand and the times are those that its day calls for. */
export function useStartingPoint(
  { control, setValue, subscribe }: ApiForm<RequestValues>,
  { given, today, forOthers }: Opening,
) {
  const [dateChosen, setDateChosen] = useState(!!given.dateFrom);
  const [timesChosen, setTimesChosen] = useState(!!(given.timeFrom ?? given.timeTo));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type: event, values }) {
          if (event !== 'change' || !name) return;
          if (name === 'dateFrom') setDateChosen(true);
          if (name === 'timeFrom' || name === 'timeTo') setTimesChosen(true);
          if (name === 'type' && isForOneShift(values.type)) setValue('dateTo', null);
          for (const outdated of OUTDATED_BY[name] ?? []) setValue(outdated, null);
        },
      }),
    [subscribe, setValue],
  );

  const [type, employeeId, dateFrom] = useWatch({ control, name: ['type', 'employeeId', 'dateFrom'] });
  const { data: suggested } = useApi(
    forOthers ? requestPreviewApi.startFor : requestPreviewApi.start,
    { type: type as 'ot' | 'missed_punch', employeeId, dateFrom: dateChosen ? dateFrom : undefined },
    { enabled: isForOneShift(type) && !(dateChosen && timesChosen) && !!dateFrom && (!forOthers || !!employeeId) },
  );
  useEffect(() => {
    if (!dateChosen) setValue('dateFrom', suggested?.dateFrom ?? today);
    if (timesChosen) return;
    for (const name of ['timeFrom', 'timeTo', 'dayFrom', 'dayTo'] as const) setValue(name, suggested?.[name] ?? null);
  }, [suggested, dateChosen, timesChosen, today, setValue]);
}
