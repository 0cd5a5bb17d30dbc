import { Banner } from '@/components/ui/banner';
import { useApiIfAllowed } from '@/hooks/use-access';
import { MAIL_JOB, operationsApi } from '@/shared/api/operations';
import { MINUTE_MS } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';
import { countOf, formatInstant } from '@/shared/format';

function inWords({ kind, since, waiting, givenUp }: Received<typeof operationsApi.failing>[number]) {
  const when = formatInstant(since);
  if (kind !== MAIL_JOB)
    return {
      title: `Background work ${waiting ? 'is failing' : 'failed'}: ${kind.replaceAll('-', ' ')}`,
      message: `It first failed on ${when}. Ask whoever runs your server to read its log.`,
    };
  if (!waiting)
    return {
      title: 'Some e-mail was not delivered',
      message: `${countOf(givenUp, 'message')} in the last day. Check the address of anyone whose sign-in code doesn’t arrive.`,
    };
  return {
    title: 'E-mail is not going out',
    message: `${countOf(waiting, 'message is', 'messages are')} waiting. It first failed on ${when}. Tell whoever runs your server. Meanwhile you can issue a sign-in code from an employee’s page.`,
  };
}

/** Says when mail or a job is failing, and otherwise shows nothing. */
export function OperationsAlert() {
  const { data: failing } = useApiIfAllowed(operationsApi.failing, {}, { refetchInterval: MINUTE_MS });
  return failing?.map((work) => (
    <Banner key={work.kind} tone={work.waiting ? 'danger' : 'warning'} {...inWords(work)} />
  ));
}
