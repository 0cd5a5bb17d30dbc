import { useState } from 'react';
import { isCashRequest, isTimeRequest } from '@/shared/api/requests';
import { CashRequestForm } from './cash-request-form';
import { type Begun, readPrefill, type RequestPrefill } from './form-values';
import { TimeRequestForm } from './time-request-form';

interface Props {
  /** An administrator files it, and chooses the employee. */
  forOthers?: boolean;
  prefill: RequestPrefill | undefined;
  onFiled: () => void;
}

/** Each family of types has its own form. Choosing a type of another family opens that one, with what was typed so far. */
export function RequestForm({ forOthers = false, prefill = {}, onFiled }: Props) {
  const given = readPrefill(forOthers ? prefill : { ...prefill, employeeId: undefined });
  const [begun, setBegun] = useState<Begun>({ type: given.type, employeeId: given.employeeId });
  const filing = { forOthers, onFiled, onOtherFamily: setBegun };
  if (isCashRequest(begun)) return <CashRequestForm {...filing} begun={begun} />;
  return isTimeRequest(begun) && <TimeRequestForm {...filing} begun={begun} given={given} />;
}
