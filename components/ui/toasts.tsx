import { useEffect } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, sizes, type Tone } from '@/constants/theme';
import { useColors, useIsDesktop } from '@/hooks/use-theme';
import { clearNotice, type NoticeAction, timeLeftFor, useNotice } from '@/lib/notices';
import { Banner } from './banner';
import { Button } from './button';
import { Row } from './layout';

const WIDEST = 440;
const MARGIN = 8;
/** Where a screen's Back button begins, at the furthest. */
const BACK_STARTS = { phone: sizes.pageMargin, desktop: sizes.sidebar + sizes.desktopMargin };

function Notice({ tone, text, action }: { tone: Tone; text: string | undefined; action?: NoticeAction }) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const clearOfBack = BACK_STARTS[useIsDesktop() ? 'desktop' : 'phone'] + sizes.target + MARGIN;
  if (!text) return null;
  const left = Math.max(clearOfBack, (width - WIDEST) / 2);
  return (
    // It covers the heading, so a tap puts it away.
    <Pressable
      id="notice"
      accessible={false}
      tabIndex={-1}
      onPress={() => Toast.hide()}
      style={{
        alignSelf: 'flex-start',
        marginLeft: left,
        width: Math.min(WIDEST, width - left - MARGIN),
        borderRadius: radius.control + 1,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        boxShadow: colors.shadow,
      }}
    >
      <Banner tone={tone} message={text}>
        {action && (
          <Row>
            <Button
              kind="secondary"
              size="small"
              label={action.label}
              onPress={() => {
                Toast.hide();
                action.onPress();
              }}
            />
          </Row>
        )}
      </Banner>
    </Pressable>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible, props }) => isVisible && <Notice tone="good" text={text1} action={props.action} />,
  error: ({ text1, isVisible }) => isVisible && <Notice tone="danger" text={text1} />,
};

export function ToastHost() {
  const { notice } = useNotice();
  useEffect(() => {
    if (!notice) return;
    const visibilityTime = timeLeftFor(notice);
    if (visibilityTime > 0)
      Toast.show({ type: notice.kind, text1: notice.text, props: { action: notice.action }, visibilityTime });
  }, [notice]);
  return <Toast config={config} onHide={clearNotice} topOffset={useSafeAreaInsets().top + 6} />;
}
