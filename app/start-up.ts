import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { fonts } from '@/constants/theme';
import { watchConnection } from '@/lib/device/connection';
import { restoreState } from '@/lib/restore';
import { type Area, showArea, useSession } from '@/lib/session';

const AREA_OF_PATH: Record<string, Area> = { me: 'mobile', hr: 'admin' };

async function showLinkedArea() {
  const firstSegment = /\/(me|hr)(?:[/?]|$)/.exec((await Linking.getInitialURL()) ?? '')?.[1];
  const linkedArea = AREA_OF_PATH[firstSegment ?? ''];
  if (linkedArea && useSession.getState().sessions[linkedArea]) showArea(linkedArea);
}

const loadFonts = () =>
  loadAsync({
    [fonts.regular]: Inter_400Regular,
    [fonts.medium]: Inter_600SemiBold,
    [fonts.heavy]: Inter_800ExtraBold,
    ...Ionicons.font,
  });

type Stage = 'loading' | 'keychain_locked' | 'ready';

/** The app starts even without its fonts. */
async function load(): Promise<Stage> {
  const [restored] = await Promise.all([restoreState(), loadFonts().catch(() => {})]);
  if (!restored) return 'keychain_locked';
  await showLinkedArea().catch(() => {});
  return 'ready';
}

export function useStartUp() {
  const [stage, setStage] = useState<Stage>('loading');
  const start = useCallback(() => void load().then(setStage).then(hideAsync), []);

  useEffect(() => {
    start();
    onlineManager.setEventListener(watchConnection);
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, [start]);

  useEffect(() => {
    if (stage === 'keychain_locked') return focusManager.subscribe((focused) => focused && start());
  }, [stage, start]);

  return { stage, retry: start, giveUp: () => setStage('ready') };
}
