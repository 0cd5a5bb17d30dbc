import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '@/components/stepper';
import { Row } from '@/components/ui/layout';
import { isBrowser } from '@/lib/device/identity';
import { PAGE_SIZE } from '@/shared/contract/records';
import { formatCount, t } from '@/shared/translate';

interface Props {
  offset: number;
  total: number;
  onMove: (offset: number) => void;
  children?: ReactNode;
}

/** A page of rows, with the buttons that turn it beneath. */
export function Pager({ offset, total, onMove, children }: Props) {
  const frame = useRef<View & HTMLElement>(null);
  const pastTheEnd = offset > 0 && offset >= total;
  useEffect(() => {
    if (pastTheEnd) onMove(0);
  }, [pastTheEnd, onMove]);

  function turn(step: number) {
    onMove(offset + step * PAGE_SIZE);
    if (!isBrowser) return;
    frame.current?.focus({ preventScroll: true });
    frame.current?.scrollIntoView();
  }
  const shown = {
    first: formatCount(offset + 1),
    last: formatCount(Math.min(offset + PAGE_SIZE, total)),
    all: formatCount(total),
  };
  return (
    <View ref={frame} tabIndex={-1} style={styles.frame}>
      {children}
      {total > PAGE_SIZE && (
        <Row justify="flex-end">
          <Stepper
            noun={t('page')}
            label={t('{{first}}–{{last}} of {{all}}', shown)}
            atFirst={offset === 0}
            atLast={offset + PAGE_SIZE >= total}
            onStep={turn}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 14, outlineWidth: 0, outlineStyle: 'solid' } });
