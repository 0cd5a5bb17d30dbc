import { honestSubmission } from '@/dev/company/steps';
import { faceCheckApi } from '@/shared/api/face-check';
import { punchApi } from '@/shared/api/punches';
import { MAKATI, manila } from './company';

/** Hires someone who needs no selfie, so that their punches are quick. */
export async function hireExempt(server, { hr, hire }, fields = {}) {
  const person = await hire(fields);
  await hr(faceCheckApi.set, { id: person.id, check: 'exempt', reason: 'Withheld consent' });
  /** `send('2026-06-01 08:00 in')` sends now a punch that was made then, 60 m from `near`. */
  function send(written, { near = MAKATI, call = person.call, ...changes } = {}) {
    const made = honestSubmission(near, manila(written.slice(0, 16)), undefined, server.clock.now());
    return call(punchApi.submit, { ...made, type: written.slice(17), ...changes });
  }
  function punchAt(written, options = {}) {
    server.clock.set(manila(written.slice(0, 16)));
    return send(written, options);
  }
  return { ...person, send, punchAt };
}
