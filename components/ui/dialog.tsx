import { type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { useOpenQuestion } from '@/lib/confirm';
import { Button, IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  /** For content whose height changes as one types. */
  atTop?: boolean;
  children: ReactNode;
}

function Panel({ title, onClose, actions, atTop, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, atTop && { justifyContent: 'flex-start' }]}>
        <View style={[styles.panel, { marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }]}>
          <Row style={styles.part}>
            <Text variant="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {actions && (
            <Row wrap gap={8} justify="flex-end" style={styles.part}>
              {actions}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useOpenDialogs = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Open for as long as it is rendered. iOS shows a second dialog only if it is rendered inside the first. */
export function Dialog({ children, ...panel }: Props) {
  const id = useId();
  useEffect(() => {
    useOpenDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenDialogs.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
  return (
    <Panel {...panel}>
      {children}
      <ConfirmHost inside={id} />
    </Panel>
  );
}

/** Shows the question that `confirm` asks: from inside the topmost dialog, or from the root while none is open. */
export function ConfirmHost({ inside }: { inside?: string }) {
  const { question, answer } = useOpenQuestion();
  const topmost = useOpenDialogs(({ ids }) => ids.at(-1) === inside);
  if (!question || !answer || !topmost) return null;
  return (
    <Panel
      title={question.title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button kind="secondary" label="Go back" onPress={() => answer(false)} />
          <Button
            kind={question.destructive ? 'danger' : 'primary'}
            label={question.action}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text>{question.message}</Text>
    </Panel>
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
