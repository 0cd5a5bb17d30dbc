import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { discardCopy } from '@/lib/device/files';
import { isBrowser } from '@/lib/device/identity';
import { useParts } from '@/lib/device/parts';
import type { Locator, Shot } from '@/lib/device/sensors';
import { attendedIds, kioskOutbox, syncKiosk } from '@/lib/kiosk/outbox';
import { callAsKiosk, type Pairing } from '@/lib/kiosk/pairing';
import { askWhoItIs, beginVisit, punchAtKiosk, type Visit, withPin } from '@/lib/kiosk/visit';
import { useVisitorsLanguage } from '@/lib/language/choice';
import { showError } from '@/lib/notices';
import type { TurnSide } from '@/shared/api/face-check';
import { type KioskAnswer, kioskDeviceApi, type KnownPerson } from '@/shared/api/kiosk-device';
import type { PunchType } from '@/shared/api/punches';
import type { KioskProblem } from '@/shared/kiosk-wording';
import { languageTagged } from '@/shared/languages';
import { checkPlace } from '@/shared/punch-place';
import type { Obstacle } from './use-punch-flow';

type Punched = Visit & { type: PunchType };

export type VisitStep =
  | { name: 'number'; visit: Visit; why: 'unsure' | 'offline' | 'wrong' | 'pin' | 'hr' }
  | { name: 'pin'; visit: Visit }
  | { name: 'confirm'; visit: Visit; person: KnownPerson }
  /** The server has named nobody, so their day is unknown, and they say in or out themselves. */
  | { name: 'choose'; visit: Visit }
  | { name: 'turn'; visit: Punched; side: TurnSide }
  | { name: 'refused'; visit: Visit; problem: KioskProblem }
  | { name: 'blocked'; visit: Visit; obstacle: Obstacle }
  | { name: 'with_hr'; visit: Visit; problem: KioskProblem }
  /** With no answer, the punch is saved on the device. */
  | { name: 'done'; visit: Punched; answer?: KioskAnswer };

/** How long each step waits for a person who may have walked off. */
const WAIT_SECONDS = {
  number: 40,
  pin: 30,
  confirm: 10,
  choose: 20,
  turn: 20,
  refused: 20,
  blocked: 30,
  with_hr: 10,
  done: 5,
};
const READING_SECONDS = 20;
const LOCATING_MS = 40_000;

const ignore = () => {};

export const noticesIn = (step: VisitStep | undefined) => (step?.name === 'done' && step.answer?.notices) || [];

async function findPlace(locator: Locator, { office }: Pairing) {
  const wait = new AbortController();
  const deadline = setTimeout(() => wait.abort(), LOCATING_MS);
  return locator
    .locate((fix) => !checkPlace(fix, [office], isBrowser).refusal, wait.signal)
    .finally(() => clearTimeout(deadline));
}

/** Finds the kiosk's place and the person's name side by side, since each can take a second. */
async function lookUp(locator: Locator, pairing: Pairing, soFar: Visit): Promise<VisitStep> {
  const [fix, answer] = await Promise.all([
    pairing.carried ? (soFar.fix ?? findPlace(locator, pairing)) : undefined,
    askWhoItIs(pairing, soFar),
  ]);
  if (typeof fix === 'string') return { name: 'blocked', visit: soFar, obstacle: `location_${fix}` };
  const employeeNo = answer?.person?.employeeNo ?? soFar.employeeNo;
  const language = languageTagged(answer?.person?.language);
  const visit = { ...soFar, fix, employeeNo, language, selfieId: answer?.selfieId };
  const placeRefusal = fix && checkPlace(fix, [pairing.office], isBrowser).refusal;
  if (placeRefusal) return { name: 'refused', visit, problem: placeRefusal };
  if (!answer) return employeeNo ? { name: 'choose', visit } : { name: 'number', visit, why: 'offline' };
  if (answer.person) return { name: 'confirm', visit, person: answer.person };
  if (answer.problem === 'unsure') return { name: 'number', visit, why: 'unsure' };
  return answer.problem === 'no_pin' ? { name: 'pin', visit } : { name: 'refused', visit, problem: answer.problem! };
}

async function punch(pairing: Pairing, visit: Punched): Promise<VisitStep> {
  const answer = await punchAtKiosk(pairing, visit);
  if (!isBrowser) void notificationAsync(NotificationFeedbackType[answer?.problem ? 'Error' : 'Success']);
  if (answer?.turnAsked) return { name: 'turn', visit, side: answer.turnAsked };
  if (!answer?.problem) return { name: 'done', visit, answer };
  return { name: answer.outcome === 'refused' ? 'refused' : 'with_hr', visit, problem: answer.problem };
}

/** One person after another. There is no step while the kiosk waits for the next. */
export function useKioskVisit(pairing: Pairing) {
  const { locator } = useParts();
  const [step, setStep] = useState<VisitStep>();
  const [busy, setBusy] = useState(false);
  const underWay = useRef<Promise<VisitStep>>(undefined);

  /** A second tap meanwhile does nothing, and work that outlasts its person shows nothing to the next. */
  async function advance(work: () => Promise<VisitStep>) {
    if (underWay.current) return;
    const mine = (underWay.current = work());
    setBusy(true);
    const next = await mine.catch(showError);
    if (underWay.current !== mine) return;
    underWay.current = undefined;
    setBusy(false);
    if (next) setStep(next);
  }

  /** A refused punch that its person leaves behind goes to HR, since they may never have seen the refusal. */
  function reset() {
    underWay.current = undefined;
    setBusy(false);
    setStep(undefined);
    if (!step) return;
    const { id, selfieUri, turnUri } = step.visit;
    if (attendedIds.delete(id) && step.name !== 'done') syncKiosk().catch(ignore);
    // Work that is under way may have yet to keep its own copies.
    if (!busy) for (const uri of [selfieUri, turnUri]) if (uri) discardCopy(uri).catch(ignore);
  }

  const giveUp = useEffectEvent(reset);
  useEffect(() => {
    if (!step || busy) return;
    const seconds = noticesIn(step).length ? READING_SECONDS : WAIT_SECONDS[step.name];
    const timer = setTimeout(() => giveUp(), seconds * 1000);
    return () => clearTimeout(timer);
  }, [step, busy]);
  useEffect(() => () => attendedIds.clear(), []);

  const { id: visitId, language } = step?.visit ?? {};
  useLayoutEffect(() => {
    useVisitorsLanguage.setState({ language });
    return () => useVisitorsLanguage.setState({ language: undefined });
  }, [visitId, language]);

  const identify = (visit: Visit) => advance(() => lookUp(locator, pairing, visit));
  const send = (visit: Punched) => advance(() => punch(pairing, visit));
  function beginWithPin() {
    reset();
    setStep({ name: 'number', visit: beginVisit(), why: 'pin' });
  }

  return {
    step,
    busy,
    reset,
    takeShot({ capturedAt, uri }: Shot) {
      if (step?.name === 'turn') return send({ ...step.visit, turnUri: uri });
      if (step) reset();
      return identify(beginVisit(capturedAt, uri));
    },
    beginWithPin,
    giveNumber(employeeNo: string) {
      if (step?.name !== 'number') return;
      const visit = { ...step.visit, employeeNo };
      if (step.why === 'pin') return setStep({ name: 'pin', visit });
      return step.why === 'hr' ? setStep({ name: 'choose', visit }) : identify(visit);
    },
    deny: (visit: Visit) =>
      setStep({ name: 'number', visit: { ...visit, language: undefined }, why: visit.sealedPin ? 'pin' : 'wrong' }),
    givePin: (visit: Visit, pin: string) => identify(withPin(pairing, visit, pin)),
    send,
    sendToHr({ type, ...visit }: Visit) {
      if (!visit.employeeNo) return setStep({ name: 'number', visit, why: 'hr' });
      attendedIds.delete(visit.id);
      return type ? send({ ...visit, type, name: undefined }) : setStep({ name: 'choose', visit });
    },
    async tryAgain({ id, sealedPin }: Visit) {
      await kioskOutbox.remove(id).catch(ignore);
      if (sealedPin) beginWithPin();
      else reset();
    },
    dismissNotices({ id }: Visit) {
      // If this fails, they read the same again next time.
      callAsKiosk(pairing)(kioskDeviceApi.readNotices, { id }).catch(ignore);
      reset();
    },
  };
}

export type KioskVisit = ReturnType<typeof useKioskVisit>;
