import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { isBrowser } from '@/lib/device/identity';
import { type AppParts, useParts } from '@/lib/device/parts';
import type { Shot } from '@/lib/device/sensors';
import { nextHeadTurn, spendHeadTurn } from '@/lib/head-turns';
import { lastSeenBy } from '@/lib/last-seen';
import { showError } from '@/lib/notices';
import { employeeSession } from '@/lib/owner';
import { trueNow } from '@/lib/punch/clock-sync';
import { type PreparedPunch, preparePunch, sendPunch, withAskedTurn } from '@/lib/punch/send';
import type { HeadTurn } from '@/shared/api/face-check';
import type { PunchAnswer, PunchType, RejectReason, TimeClock } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { judgePlace, type PlaceVerdict, type ReportedFix } from '@/shared/punch-place';
import { t } from '@/shared/translate';
import { useAction } from './use-api';
import { resyncTimeClock } from './use-time-clock';

export type Obstacle = 'location_denied' | 'location_unavailable' | 'camera_denied' | 'camera_unavailable';

export interface Whereabouts extends Omit<PlaceVerdict, 'refusal'> {
  fix: ReportedFix;
}

export type PunchStep =
  | { name: 'locating'; accuracyM?: number }
  | { name: 'blocked'; obstacle: Obstacle }
  | ({ name: 'refused'; reason: RejectReason } & Whereabouts)
  | ({ name: 'exempt' } & Whereabouts)
  /** The selfie is taken, then any head turn, and then the punch is ready to submit. */
  | ({ name: 'camera'; selfie?: Shot; turn?: HeadTurn; punch?: PreparedPunch } & Whereabouts)
  | { name: 'result'; punch: PunchAnswer; sent: PreparedPunch };

/** An older fix says nothing of where the punch is made. */
const FIX_LASTS_MS = 3 * MINUTE_MS;

/** Whether a more accurate fix could no longer put the phone inside a zone that this one doesn't. */
function isDecisive(fix: ReportedFix, { refusal, nearest }: PlaceVerdict) {
  if (refusal !== 'outside_zone' || !nearest) return refusal !== 'low_accuracy';
  return nearest.distanceM - 2 * fix.accuracyM > nearest.office.radiusM;
}

/** The camera is asked for only inside the zone, so no selfie is taken for a punch that can't count. */
async function reachCamera(
  { locator, camera }: AppParts,
  timeClock: TimeClock,
  onProgress: (step: PunchStep) => void,
  stop: AbortSignal,
): Promise<PunchStep> {
  // HR may have changed their places or face check, or the clock may have been put right, since the last sync.
  const syncing = resyncTimeClock();
  const known = () => lastSeenBy(employeeSession()).timeClock ?? timeClock;
  const judge = (fix: ReportedFix) => judgePlace(fix, known(), trueNow(), isBrowser);
  const fix = await locator.locate((latest) => {
    onProgress({ name: 'locating', accuracyM: latest.accuracyM });
    return isDecisive(latest, judge(latest));
  }, stop);
  if (typeof fix === 'string') return { name: 'blocked', obstacle: `location_${fix}` };
  await syncing;
  const { refusal, ...place } = judge(fix);
  if (refusal) return { name: 'refused', reason: refusal, fix, ...place };
  if (known().faceExempt) return { name: 'exempt', fix, ...place };
  return (await camera.requestPermission())
    ? { name: 'camera', fix, ...place }
    : { name: 'blocked', obstacle: 'camera_denied' };
}

function feedbackOn({ status, turnAsked }: PunchAnswer) {
  if (turnAsked) return NotificationFeedbackType.Warning;
  return status === 'rejected' ? NotificationFeedbackType.Error : NotificationFeedbackType.Success;
}

export function usePunchFlow(type: PunchType, timeClock: TimeClock) {
  const parts = useParts();
  const [step, setStep] = useState<PunchStep>({ name: 'locating' });
  const [wasDark, setWasDark] = useState(false);

  const locatedAt = useRef(0);
  const wait = useRef<AbortController>(null);
  const locate = useEffectEvent((stop: AbortSignal) =>
    reachCamera(parts, timeClock, setStep, stop).finally(() => (locatedAt.current = Date.now())),
  );
  useEffect(() => {
    if (step.name !== 'locating') return;
    wait.current = new AbortController();
    locate(wait.current.signal).then(setStep, () => setStep({ name: 'blocked', obstacle: 'camera_unavailable' }));
    return () => wait.current?.abort();
  }, [step.name]);

  // People go back, or pocket the phone, as soon as they have tapped Submit.
  const navigation = useNavigation();
  const isWatched = () => navigation.isFocused() && focusManager.isFocused();
  const sending = useAction(async (sent: PreparedPunch) => ({ sent, punch: await sendPunch(sent, isWatched) }), {
    onDone(result) {
      if (!isBrowser) void notificationAsync(feedbackOn(result.punch));
      setStep({ name: 'result', ...result });
    },
  });

  function restartIfStale() {
    if (Math.abs(Date.now() - locatedAt.current) <= FIX_LASTS_MS) return false;
    showError(new Error(t('That took a while, so your place is being checked again.')));
    setStep({ name: 'locating' });
    return true;
  }

  function addShot(shot: Shot) {
    if (step.name !== 'camera' || restartIfStale()) return;
    const { fix, nearest, selfie, turn } = step;
    if (selfie && turn) {
      const facts = { type, ...fix, capturedAt: selfie.capturedAt, headTurnId: turn.id };
      return setStep({ ...step, punch: preparePunch(facts, { selfieUrl: selfie.uri, headTurnUrl: shot.uri }) });
    }
    const places = nearest ? timeClock.offices.filter(({ id }) => id === nearest.office.id) : timeClock.anywhere;
    const asksForTurn = places?.some(({ headTurn }) => headTurn);
    const next = asksForTurn ? nextHeadTurn(timeClock.headTurns) : undefined;
    if (next) return setStep({ ...step, selfie: shot, turn: next });
    setStep({
      ...step,
      selfie: shot,
      punch: preparePunch({ type, ...fix, capturedAt: shot.capturedAt }, { selfieUrl: shot.uri }),
    });
  }

  function submit() {
    if (step.name === 'exempt' && !restartIfStale())
      return sending.run(preparePunch({ type, ...step.fix, capturedAt: new Date().toISOString() }, {}));
    if (step.name !== 'camera' || !step.punch) return;
    if (step.turn) spendHeadTurn(step.turn.id);
    return sending.run(step.punch);
  }

  function answerTurn({ uri }: Shot) {
    if (step.name === 'result') return sending.run(withAskedTurn(step.sent, uri));
  }

  return {
    step,
    sending,
    wasDark,
    addShot,
    submit,
    answerTurn,
    retake: () => step.name === 'camera' && setStep({ ...step, selfie: undefined, turn: undefined, punch: undefined }),
    restart(after?: RejectReason) {
      if (after === 'too_dark') setWasDark(true);
      setStep({ name: 'locating' });
    },
    stopLocating: () => wait.current?.abort(),
    cameraFailed: () => setStep({ name: 'blocked', obstacle: 'camera_unavailable' }),
  };
}

export type PunchFlow = ReturnType<typeof usePunchFlow>;
