import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Stack } from './layout';

const SIDE_BY_SIDE_FROM = 1100;

/** Two stacks of cards: side by side in a wide window, and otherwise one above the other. */
export function Columns({
  first,
  second,
  firstShare = 1,
  secondLeads,
}: {
  first: ReactNode;
  second: ReactNode;
  firstShare?: number;
  /** Puts the second above the first in a narrow window. */
  secondLeads?: boolean;
}) {
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const stacks = [
    <Stack key="first" gap={16} style={wide && { flex: firstShare }}>
      {first}
    </Stack>,
    <Stack key="second" gap={16} grow={wide}>
      {second}
    </Stack>,
  ];
  return (
    <Row gap={16} align={wide ? 'flex-start' : 'stretch'} style={!wide && { flexDirection: 'column' }}>
      {secondLeads && !wide ? stacks.reverse() : stacks}
    </Row>
  );
}
