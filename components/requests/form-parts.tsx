import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { Field } from '@/components/form/field';
import { FormScreen } from '@/components/form/form-screen';
import { CheckField } from '@/components/form/picked-fields';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import type { ApiForm } from '@/hooks/use-api-form';
import { useRequestTypes } from '@/hooks/use-request-types';
import { showDone } from '@/lib/notices';
import { isScheduleRequest, type RequestRow, type RequestType } from '@/shared/api/requests';
import { t } from '@/shared/translate';
import type { Begun } from './form-values';
import { holderOf, REQUEST_TILES } from './look';

// What the forms of every family of request types share.

export interface FilingProps<Type extends RequestType> {
  begun: Begun & { type: Type };
  forOthers: boolean;
  onFiled: () => void;
  onOtherFamily: (begun: Begun) => void;
}

export function showFiled({ waiting: [holder], colleagueName }: RequestRow) {
  const recipient = holder ? holderOf(holder) : colleagueName;
  showDone(recipient ? t('Sent to {{recipient}}', { recipient }) : t('Filed and approved'));
}

interface ScreenProps<Values extends Begun> extends Pick<FilingProps<RequestType>, 'forOthers' | 'onOtherFamily'> {
  form: ApiForm<Values>;
  /** The types that this form files. */
  family: Partial<Record<RequestType, string>>;
  children: ReactNode;
}

export function FilingScreen<Values extends Begun>({
  form,
  family,
  forOthers,
  onOtherFamily,
  children,
}: ScreenProps<Values>) {
  const { navigate } = useNavigation();
  const offered = useRequestTypes().options;
  // A change of schedule starts from its day.
  const options = offered.filter(({ value }) => !isScheduleRequest({ type: value }));
  function choose(chosen: RequestType, onChange: (type: RequestType) => void) {
    const { type, employeeId, reason } = form.getValues();
    if (chosen === type) return;
    if (!family[chosen]) return onOtherFamily({ type: chosen, employeeId, reason });
    onChange(chosen);
    form.clearErrors();
  }
  return (
    <FormScreen
      form={form}
      eyebrow={forOthers ? t('For an employee') : t('Requests')}
      title={t('File request')}
      submitLabel={t('Submit request')}
    >
      <Field<Values, RequestType> labelInside control={form.control} name={'type' as Path<Values>} label={t('Type')}>
        {({ value, onChange }) => (
          <Chips
            label={t('Type')}
            options={options}
            chosen={value!}
            onPress={(chosen) => choose(chosen, onChange)}
            tileOf={(each) => REQUEST_TILES[each]}
          />
        )}
      </Field>
      {!forOthers && offered.length > options.length && (
        <Button
          kind="quiet"
          size="small"
          icon="swap-horizontal"
          label={t('Change or swap a shift')}
          onPress={() => navigate('MySchedule')}
        />
      )}
      {children}
    </FormScreen>
  );
}

export function ApproveNowField<Values extends { approved?: boolean }>({ control }: Pick<ApiForm<Values>, 'control'>) {
  return (
    <CheckField
      control={control}
      name={'approved' as Path<Values>}
      label={t('Approve it now')}
      hint={t('It skips the approval chain, and the timeline names you.')}
    />
  );
}
