import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { fonts } from '@/constants/theme';
import { type Area, showArea, useSession } from '@/lib/session';

const AREA_OF_PATH: Record<string, Area> = { me: 'mobile', hr: 'admin' };

async function restoreSession() {
  await useSession.persist.rehydrate();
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

/** True once the fonts and the stored session are loaded. The app starts even if one of them fails. */
export function useStartUp(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.allSettled([restoreSession(), loadFonts()]).then(() => {
      setReady(true);
      return hideAsync();
    });
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
  return ready;
}
