import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';

const layOut = (...lines) =>
  fireEvent(screen.getByRole('heading'), 'textLayout', { nativeEvent: { lines: lines.map((text) => ({ text })) } });
const size = () => StyleSheet.flatten(screen.getByRole('heading').props.style).fontSize;

test('a title shrinks only while a word is broken, stays readable, and starts over with new words', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  render(<Text variant="title">Year-end announcements</Text>);
  layOut('Year-', 'end ', 'announcements');
  expect(size()).toBe(28);

  layOut('Year-end ', 'announcement', 's');
  layOut('Year-end ', 'announcements');
  expect(size()).toBeCloseTo(25.2);

  for (let tries = 0; tries < 20; tries++) layOut('Year-end ', 'announce', 'ments');
  expect(size()).toBeCloseTo(12, 0);

  screen.rerender(<Text variant="title">Payday</Text>);
  expect(size()).toBe(28);
});
