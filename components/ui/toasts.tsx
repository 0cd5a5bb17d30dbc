import { useEffect } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { clearNotice, useNotice } from '@/lib/notices';
import { Banner } from './banner';

function Notice({ tone, text }: { tone: Tone; text: string | undefined }) {
  const colors = useColors();
  if (!text) return null;
  return (
    // It covers Back, so a tap puts it away.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => Toast.hide()}
      style={{
        width: '96%',
        maxWidth: 440,
        borderRadius: radius.control + 1,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        boxShadow: colors.shadow,
      }}
    >
      <Banner tone={tone} message={text} />
    </Pressable>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Notice tone="good" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Notice tone="danger" text={text1} />,
};

export function ToastHost() {
  const { notice } = useNotice();
  useEffect(() => {
    if (notice && notice.until > Date.now())
      Toast.show({ type: notice.kind, text1: notice.text, visibilityTime: notice.until - Date.now() });
  }, [notice]);
  return <Toast config={config} onHide={clearNotice} topOffset={useSafeAreaInsets().top + 6} />;
}
