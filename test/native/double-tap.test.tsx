import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';

test('the second half of a double tap doesn’t press the button that has taken the first one’s place', () => {
  const approved = [];
  const card = (name) => (
    <View>
      <Button key={name} label="Approve" onPress={() => approved.push(name)} />
    </View>
  );
  const tapAt = (timestamp) =>
    fireEvent.press(screen.getByLabelText('Approve'), { nativeEvent: { timestamp, pageX: 50, pageY: 300 } });
  render(card('Ana'));
  tapAt(1000);
  screen.rerender(card('Ben'));
  tapAt(1200);
  expect(approved).toEqual(['Ana']);
  tapAt(2500);
  expect(approved).toEqual(['Ana', 'Ben']);
});
