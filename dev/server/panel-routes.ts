import { buffer } from 'node:stream/consumers';
import { Router } from 'express';
import { actingAs } from '@/dev/company/actors';
import { enrol } from '@/dev/company/steps';
import { DEMO_PEOPLE, STAFF_LOGINS, TEST_LOGINS } from '@/dev/demo/logins';
import type { TestLogin } from '@/dev/panel-api';
import { findByLogin } from '@/server/features/accounts/codes';
import { findEmployee } from '@/server/features/employees/lookup';
import { officesOf } from '@/server/features/offices/lookup';
import { errorHandler } from '@/server/middleware/error-handler';
import { enrolmentApi } from '@/shared/api/enrolment';
import { kioskApi } from '@/shared/api/kiosks';
import type { LocalServer } from './local-server';
import { codeIn } from './mail-catcher';

/** For people added by hand, who have no portrait of their own. */
const SPARE_PORTRAIT = 206;

/** What the dev panel and the stand-in camera ask for. */
export function panelRoutes(server: LocalServer): Router {
  const { db, log } = server.context;
  const router = Router();
  const findOwnerId = async () => (await findByLogin(db, TEST_LOGINS[0]!.email))?.id ?? '';

  router.get('/logins', (_request, response) => {
    response.json(
      [...TEST_LOGINS, ...STAFF_LOGINS].map(({ firstName, lastName, part, email }): TestLogin => ({
        name: `${firstName} ${lastName}`,
        part,
        email,
        latestCode: server.inbox.received
          .filter(({ to }) => to === email)
          .map(codeIn)
          .findLast(Boolean),
      })),
    );
  });

  router.get('/mail', (_request, response) => {
    response.type('text').send(
      server.inbox.received
        .toReversed()
        .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
        .join('\n----\n') || 'No mail yet.',
    );
  });

  router.get('/portrait/:employeeId', async ({ params }, response) => {
    const { email } = await findEmployee(db, params.employeeId);
    response.json(DEMO_PEOPLE.find((person) => person.email === email)?.portrait ?? SPARE_PORTRAIT);
  });

  /** Keeps the first reference photo, and puts this one in place of the others. */
  router.post('/enrol/:employeeId', async (request, response) => {
    const { employeeId } = request.params;
    const hr = actingAs(server, await findOwnerId(), 'admin');
    for (const { id } of (await hr(enrolmentApi.list, { id: employeeId })).slice(1))
      await hr(enrolmentApi.remove, { id });
    response.json(await enrol(hr, employeeId, await buffer(request)));
  });

  router.post('/kiosk-code', async (_request, response) => {
    const ownerId = await findOwnerId();
    const [office] = await officesOf(db, ownerId);
    const kiosk = { officeId: office!.id, name: 'Front door', carried: false };
    response.json(await actingAs(server, ownerId, 'admin')(kioskApi.add, kiosk));
  });

  return router.use(errorHandler(log));
}
