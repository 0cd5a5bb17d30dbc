import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { PhotoField } from '@/components/form/photo-field';
import { CheckField, RecordField } from '@/components/form/picked-fields';
import { TextField } from '@/components/form/typed-fields';
import { Card } from '@/components/ui/card';
import { Chips, optionsOf } from '@/components/ui/chips';
import { useApiForm } from '@/hooks/use-api-form';
import { call } from '@/lib/api';
import { showDone } from '@/lib/notices';
import { serverToday } from '@/lib/server-date';
import { employeeApi } from '@/shared/api/employees';
import { REQUEST_TYPES, requestApi, type RequestType } from '@/shared/api/requests';
import { readPrefill, type RequestPrefill, type RequestValues } from './form-values';
import { LeaveFields } from './leave-fields';
import { holderOf, REQUEST_TILES } from './look';
import { PreviewCard, PreviewFailure } from './preview-card';
import { TimeFields } from './time-fields';
import { usePreview } from './use-preview';
import { useStartingPoint } from './use-starting-point';

interface Props {
  /** An administrator files it, and chooses the employee. */
  forOthers?: boolean;
  prefill: RequestPrefill | undefined;
  onFiled: () => void;
}

export function RequestForm({ forOthers = false, prefill = {}, onFiled }: Props) {
  const route = forOthers ? requestApi.fileFor : requestApi.file;
  const [today] = useState(serverToday);
  const given = readPrefill(forOthers ? prefill : { ...prefill, employeeId: undefined });
  const form = useApiForm<RequestValues>(
    route.input,
    async (values) => {
      const [holder] = (await call(route, values)).waiting;
      showDone(holder ? `Sent to ${holderOf(holder)}` : 'Filed and approved');
      onFiled();
    },
    { ...given, dateFrom: given.dateFrom ?? today },
  );
  const { control } = form;
  const [type, employeeId] = useWatch({ control, name: ['type', 'employeeId'] });
  useStartingPoint(form, { given, today, forOthers });
  const { preview, failed, retry } = usePreview(form, forOthers);

  return (
    <FormScreen
      form={form}
      eyebrow={forOthers ? 'For an employee' : 'Requests'}
      title="File request"
      submitLabel="Submit request"
    >
      <Field<RequestValues, RequestType> labelInside control={control} name="type" label="Type">
        {({ onChange }) => (
          <Chips
            label="Type"
            options={optionsOf(REQUEST_TYPES)}
            chosen={type}
            onPress={(chosen) => {
              if (chosen === type) return;
              onChange(chosen);
              form.clearErrors();
            }}
            tileOf={(each) => REQUEST_TILES[each]}
          />
        )}
      </Field>
      <Card>
        {forOthers && <RecordField control={control} name="employeeId" label="Employee" api={employeeApi} />}
        {type !== 'leave' && <TimeFields control={control} type={type} preview={preview} />}
        {type === 'leave' && (!forOthers || !!employeeId) && <LeaveFields control={control} />}
      </Card>
      {preview && <PreviewCard form={form} preview={preview} />}
      {failed && <PreviewFailure onRetry={retry} />}
      <Card>
        <TextField multiline control={control} name="reason" label="Reason" />
        <PhotoField
          control={control}
          name="attachmentUrl"
          purpose="attachment"
          label="Photo (optional)"
          hint={`${type === 'leave' ? 'Such as a medical certificate. ' : ''}Only its approvers and HR can see it.`}
        />
        {forOthers && (
          <CheckField
            control={control}
            name="approved"
            label="Approve it now"
            hint="It skips the approval chain, and the timeline names you."
          />
        )}
      </Card>
    </FormScreen>
  );
}
