import { type ReactNode, useEffect, useId } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { LastLookView, MeasuringProgress } from '@/components/effect/write-preview';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useOpenQuestion } from '@/lib/confirm';
import { isBrowser } from '@/lib/device/identity';
import { t } from '@/shared/translate';
import { Button, IconButton } from './button';
import { useDialogFocus } from './dialog-focus';
import { FieldScroll } from './field-scroll';
import { Row } from './layout';
import { Text } from './text';
import { ToastHost } from './toasts';

interface Props {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  /** For content whose height changes as one types. */
  atTop?: boolean;
  /** For a picture, which needs the whole window. */
  wide?: boolean;
  children: ReactNode;
}

function Panel({ title, onClose, actions, atTop, wide, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bodyId = useId();
  useDialogFocus(bodyId);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, atTop && { justifyContent: 'flex-start' }]}>
      <View
        style={[
          styles.panel,
          wide && { maxWidth: '100%' },
          { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 },
        ]}
      >
        <Row style={styles.part}>
          <Text variant="heading" style={{ flex: 1 }}>
            {title}
          </Text>
          <IconButton icon="close" label={t('Close')} onPress={onClose} />
        </Row>
        {/* Focusable, so that a long text with no controls can be scrolled by keyboard. */}
        <FieldScroll id={bodyId} tabIndex={0} contentContainerStyle={styles.body}>
          {children}
        </FieldScroll>
        {actions && (
          <Row wrap gap={8} justify="flex-end" style={styles.part}>
            {actions}
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

interface LayerProps extends Pick<Props, 'title' | 'onClose' | 'children'> {
  /** Another dialog lies over it. A phone hides it from screen readers unasked. */
  covered?: boolean;
}

function Layer({ title, onClose, covered, children }: LayerProps) {
  const hidden = (isBrowser && covered) || undefined;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} aria-hidden={hidden} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const useOpenDialogs = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Open for as long as it is rendered. iOS shows a second dialog only if it is rendered inside the first. */
export function Dialog(props: Props) {
  const id = useId();
  useEffect(() => {
    useOpenDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenDialogs.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
  const underDialog = useOpenDialogs(({ ids }) => ids.slice(0, -1).includes(id));
  const underQuestion = useOpenQuestion(({ question }) => question !== undefined);
  return (
    <Layer title={props.title} onClose={props.onClose} covered={underDialog || underQuestion}>
      <Panel {...props} />
      <Overlays inside={id} />
    </Layer>
  );
}

function OpenQuestion({ overDialog }: { overDialog: boolean }) {
  const { question, answer } = useOpenQuestion();
  useEffect(() => {
    if (question && !isBrowser) Keyboard.dismiss();
  }, [question]);
  if (!question || !answer) return null;
  const decline = () => answer(false);
  const panel = (
    <Panel
      title={question.title}
      onClose={decline}
      actions={
        <>
          <Button kind="secondary" label={question.declining ?? t('Go back')} onPress={decline} />
          {question.action && (
            <Button
              kind={question.destructive ? 'danger' : 'primary'}
              label={question.action}
              onPress={() => answer(true)}
            />
          )}
        </>
      }
    >
      {question.message && <Text>{question.message}</Text>}
      {question.look && <LastLookView look={question.look} />}
      {question.progress && <MeasuringProgress progress={question.progress} />}
    </Panel>
  );
  // An answer often closes the dialog too, and of two modals that close at once iOS can leave one over the screen.
  if (overDialog && Platform.OS === 'ios')
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {panel}
      </View>
    );
  return (
    <Layer title={question.title} onClose={decline}>
      {panel}
    </Layer>
  );
}

/** Shows notices and the question that `confirm` asks: in the topmost dialog, or at the root while none is open. */
export function Overlays({ inside }: { inside?: string }) {
  const topmost = useOpenDialogs(({ ids }) => ids.at(-1) === inside);
  if (!topmost) return null;
  return (
    <>
      <OpenQuestion overDialog={inside !== undefined} />
      <ToastHost />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    backgroundColor: colors.scrim,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    gap: 8,
    paddingVertical: 16,
    backgroundColor: colors.card,
    borderRadius: radius.card,
  },
  part: { paddingHorizontal: 18, flexShrink: 0 },
  body: { paddingHorizontal: 18, paddingVertical: 6, gap: 14 },
}));
