import { useEffect, useState } from 'react';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import type { TestLogin } from '@/dev/panel-api';
import { call, http, signOut } from '@/lib/api';
import { isBrowser } from '@/lib/device/identity';
import { hideKiosk } from '@/lib/kiosk/pairing';
import { showError } from '@/lib/notices';
import { signIn } from '@/lib/sign-in';
import { authApi } from '@/shared/api/auth';

const POLL_MS = 200;
const MOST_POLLS = 50;

const readLogins = async () => (await http.get<TestLogin[]>('/dev-panel/logins')).data;
const latestCodeOf = async (email: string) => (await readLogins()).find((login) => login.email === email)?.latestCode;

function refuseSecondStep() {
  throw new Error('This person has an authenticator app now. Use the sign-in screen.');
}

/** The real sign-in: asks for a code, reads it from the mail catcher, and enters it. */
async function signInAs(email: string) {
  const before = await latestCodeOf(email);
  signOut();
  hideKiosk();
  await call(authApi.requestCode, { email });
  // The address would otherwise open the last person's screen.
  if (isBrowser) history.replaceState(null, '', '/');
  for (let polls = 0; polls < MOST_POLLS; polls++) {
    await new Promise((resume) => setTimeout(resume, POLL_MS));
    const code = await latestCodeOf(email);
    if (code && code !== before) return signIn({ email, code }, refuseSecondStep);
  }
  throw new Error('No code arrived.');
}

export function TestLogins({ onChoose }: { onChoose: () => void }) {
  const [logins, setLogins] = useState<TestLogin[]>([]);
  useEffect(() => {
    readLogins().then(setLogins, showError);
  }, []);
  function choose(email: string) {
    onChoose();
    signInAs(email).catch(showError);
  }
  return logins.map(({ name, part, email, latestCode }) => (
    <ListRow
      key={email}
      icon="person"
      color="violet"
      title={`${name}, ${part}`}
      detail={email}
      trailing={latestCode && <Pill label={latestCode} />}
      onPress={() => choose(email)}
    />
  ));
}
