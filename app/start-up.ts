import { focusManager, onlineManager } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppState, type AppStateStatus, Linking } from 'react-native';
import { watchConnection } from '@/lib/device/connection';
import { readDeviceId } from '@/lib/device/device-id';
import { loadFonts } from '@/lib/device/fonts';
import { isBrowser } from '@/lib/device/identity';
import { showKiosk } from '@/lib/kiosk/pairing';
import { showLanguageOfArea } from '@/lib/language/shown';
import { restoreState } from '@/lib/restore';
import { roughServerTime } from '@/lib/server-date';
import { type Area, showArea, useSession } from '@/lib/session';
import { setReadersClock } from '@/shared/format';

const AREA_OF_PATH: Record<string, Area> = { me: 'mobile', hr: 'admin' };

async function showLinkedArea() {
  const firstSegment = /\/(me|hr|kiosk)(?:[/?]|$)/.exec((await Linking.getInitialURL()) ?? '')?.[1];
  if (firstSegment === 'kiosk') showKiosk();
  const linkedArea = AREA_OF_PATH[firstSegment ?? ''];
  if (linkedArea && useSession.getState().sessions[linkedArea]) showArea(linkedArea);
}

const followAppState = (state: AppStateStatus) => focusManager.setFocused(state !== 'background');

type Stage = 'loading' | 'keychain_locked' | 'ready';

/** The app starts even without its fonts. */
async function load(): Promise<Stage> {
  const [restored] = await Promise.all([restoreState(), loadFonts().catch(() => {})]);
  setReadersClock(roughServerTime());
  await showLanguageOfArea();
  if (!restored) return 'keychain_locked';
  // A browser that signed in under an earlier release has no cookie yet.
  if (isBrowser && useSession.getState().sessions.mobile) readDeviceId().catch(() => {});
  await showLinkedArea().catch(() => {});
  return 'ready';
}

export function useStartUp() {
  const [stage, setStage] = useState<Stage>('loading');
  const start = useCallback(() => void load().then(setStage).then(hideAsync), []);

  useEffect(() => {
    start();
    onlineManager.setEventListener(watchConnection);
    // Android can close the screen and keep the app running, and then no listener hears it come back.
    followAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', followAppState);
    return () => subscription.remove();
  }, [start]);

  useEffect(() => {
    if (stage === 'keychain_locked') return focusManager.subscribe((focused) => focused && start());
  }, [stage, start]);

  return { stage, retry: start, giveUp: () => setStage('ready') };
}
