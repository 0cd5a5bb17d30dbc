import { inArray } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { loadEmployers } from '@/server/features/company/employers';
import { handle } from '@/server/http/handler';
import { today } from '@/server/services/context';
import { enqueueAll } from '@/server/services/jobs/queue';
import { mailJob } from '@/server/services/mail-outbox';
import { loadLanguages } from '@/server/services/messages';
import { reachedAmong } from '@/server/services/reach';
import { workforceApi } from '@/shared/api/workforce';
import { byId, idsOf } from '@/shared/collections';
import { forbidden } from '@/shared/contract/api-error';
import { inLanguage, t } from '@/shared/translate';
import { aboutAll, lockChosenPeople } from './chosen-people';
import { hasLeft } from './lookup';

function invitationOf(
  { email, firstName }: { email: string; firstName: string },
  employerName?: string | null,
  address?: string,
) {
  const employer = employerName ?? t('Your employer');
  return {
    to: email,
    subject: t('{{employer}} invites you to Tapat', { employer }),
    text: [
      t('Hello {{firstName}},', { firstName }),
      t('{{employer}} uses Tapat for clocking in, leave and payslips.', { employer }),
      t(
        'Open {{app}} on your phone and sign in as {{email}}. You get a one-time code by e-mail, so there is no password.',
        { app: address ?? t('the Tapat app'), email },
      ),
    ].join('\n\n'),
  };
}

export const invitationHandler = handle(workforceApi.invite, async (context) => {
  const { db, settings, audit } = context;
  const chosen = await lockChosenPeople(context, context.input.people);
  const isReached = await reachedAmong(context, idsOf(chosen));
  const stranger = chosen.find(({ id }) => !isReached(id));
  if (stranger) throw forbidden(`Your role can’t invite ${stranger.name}.`);
  const invited = chosen.flatMap(({ email, ...person }) =>
    email && !hasLeft(person, today(context)) ? { ...person, email } : [],
  );
  const employers = byId(await loadEmployers(db));
  const languageOf = await loadLanguages(db, idsOf(invited));
  await enqueueAll(
    context,
    mailJob,
    invited.map((person) =>
      inLanguage(languageOf(person.id), () =>
        invitationOf(person, employers.get(person.employerId)?.name, settings.PUBLIC_URL),
      ),
    ),
  );
  await db
    .update(employees)
    .set({ invitedOn: today(context) })
    .where(inArray(employees.id, idsOf(invited)));
  audit({ ...aboutAll(invited), after: { sentTo: invited.map(({ name }) => name) } });
  return { done: invited.length, leftOut: chosen.length - invited.length };
});
