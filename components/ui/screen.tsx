import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles, useIsDesktop } from '@/hooks/use-theme';
import { isBrowser } from '@/lib/device/identity';
import { refreshAll } from '@/lib/query-client';
import { t } from '@/shared/translate';
import { IconButton } from './button';
import { FieldScroll } from './field-scroll';
import { Row, Stack } from './layout';
import { Text } from './text';

export interface HeadingProps {
  eyebrow: string;
  title: string;
  subtitle?: string;
  /** For a screen that was opened from another. */
  back?: boolean;
  actions?: ReactNode;
}

export function ScreenHeading({ eyebrow, title, subtitle, back, actions }: HeadingProps) {
  const navigation = useNavigation();
  const styles = useStyles();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Row wrap justify="space-between">
      <Row style={styles.titles} align="flex-start">
        {back && <IconButton icon="arrow-back" label={t('Back')} onPress={navigation.goBack} />}
        <Stack grow gap={2}>
          <Text variant="eyebrow">{eyebrow}</Text>
          <Text variant="title">{title}</Text>
          {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        </Stack>
      </Row>
      {actions && (
        <Row wrap gap={8} style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  }
  return isBrowser ? undefined : <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

export function usePageStyle(wide?: boolean) {
  return {
    width: '100%',
    maxWidth: wide ? sizes.widePage : sizes.narrowPage,
    alignSelf: 'center',
    padding: useIsDesktop() ? sizes.desktopMargin : sizes.pageMargin,
  } as const;
}

export interface ScreenProps extends HeadingProps {
  /** For tables and dashboards. */
  wide?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ wide, footer, children, ...heading }: ScreenProps) {
  const styles = useStyles();
  const page = usePageStyle(wide);
  const [top, setTop] = useState(0);
  return (
    // The keyboard is placed against the window, so the view that avoids it must know how far down it starts.
    <View style={styles.screen} onLayout={({ currentTarget }) => currentTarget?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.screen}>
        <FieldScroll refreshControl={usePullToRefresh()} contentContainerStyle={[page, styles.content]}>
          <ScreenHeading {...heading} />
          {children}
        </FieldScroll>
        {footer && (
          <View style={styles.footer}>
            <Stack style={[page, styles.footerContent]}>{footer}</Stack>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { gap: 16, paddingBottom: 32 },
  // Beside the titles the actions keep their size, and on a line of their own they may fill it.
  titles: { flexGrow: 1000, flexShrink: 1, flexBasis: 200 },
  actions: { flexGrow: 1 },
  footer: { backgroundColor: colors.card, borderTopColor: colors.border, borderTopWidth: 1 },
  footerContent: { paddingVertical: 12 },
}));
