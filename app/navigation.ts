import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { palettes } from '@/constants/theme';
import { useScheme } from '@/hooks/use-theme';

const documentTitle = {
  formatter: (options: { title?: string } | undefined) => (options?.title ? `${options.title} · Tapat` : 'Tapat'),
};

/** What both areas' navigation containers share. A link opens over `firstScreen`, so Back always leads somewhere. */
export function useContainerProps(firstScreen: string) {
  const scheme = useScheme();
  return useMemo(() => {
    const { canvas, card, ink, border, primaryText, danger } = palettes[scheme];
    const colors = { background: canvas, card, text: ink, border, primary: primaryText, notification: danger };
    const linking = { enabled: true, prefixes: ['tapat://'], config: { initialRouteName: firstScreen } };
    return { theme: { ...(scheme === 'dark' ? DarkTheme : DefaultTheme), colors }, documentTitle, linking };
  }, [scheme, firstScreen]);
}
