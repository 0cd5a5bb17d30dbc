import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PhotoField } from '@/components/form/photo-field';
import { RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { serverToday } from '@/lib/server-date';
import { employeeApi } from '@/shared/api/employees';
import { requestApi, TIME_REQUEST_TYPES, type TimeRequestType } from '@/shared/api/requests';
import { t } from '@/shared/translate';
import { ApproveNowField, type FilingProps, FilingScreen, showFiled } from './form-parts';
import type { readPrefill, RequestValues } from './form-values';
import { LeaveFields } from './leave-fields';
import { PreviewCard, PreviewFailure } from './preview-card';
import { TimeFields } from './time-fields';
import { usePreview } from './use-preview';
import { useStartingPoint } from './use-starting-point';

type Props = FilingProps<TimeRequestType> & { given: ReturnType<typeof readPrefill> };

export function TimeRequestForm({ given, begun, onFiled, ...filing }: Props) {
  const { forOthers } = filing;
  const route = forOthers ? requestApi.fileFor : requestApi.file;
  const [today] = useState(serverToday);
  const form = useApiForm<RequestValues>(
    route.input,
    async (values) => {
      showFiled(await call(route, values));
      onFiled();
    },
    { ...given, ...begun, dateFrom: given.dateFrom ?? today },
  );
  const { control } = form;
  const [type, employeeId] = useWatch({ control, name: ['type', 'employeeId'] });
  useStartingPoint(form, { given, today, forOthers });
  const { preview, failed, retry } = usePreview(form, forOthers);

  return (
    <FilingScreen {...filing} form={form} family={TIME_REQUEST_TYPES}>
      <Card>
        {forOthers && <RecordField control={control} name="employeeId" label={t('Employee')} api={employeeApi} />}
        {type !== 'leave' && <TimeFields control={control} type={type} preview={preview} />}
        {type === 'leave' && (!forOthers || !!employeeId) && <LeaveFields control={control} />}
      </Card>
      {preview && <PreviewCard form={form} preview={preview} />}
      {failed && <PreviewFailure onRetry={retry} />}
      <Card>
        <TextField multiline control={control} name="reason" label={t('Reason')} />
        <PhotoField
          control={control}
          name="attachmentUrl"
          purpose="attachment"
          label={t('Photo (optional)')}
          hint={
            type === 'leave'
              ? t('Such as a medical certificate. Only its approvers and HR can see it.')
              : t('Only its approvers and HR can see it.')
          }
        />
        {forOthers && <ApproveNowField control={control} />}
      </Card>
    </FilingScreen>
  );
}
