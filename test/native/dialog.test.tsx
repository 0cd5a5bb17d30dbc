import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Dialog, Overlays } from '@/components/ui/dialog';
import { confirmDiscard } from '@/lib/confirm';
import { clearNotice, showDone, showError } from '@/lib/notices';

const app = (open) => (
  <>
    {open && <Dialog title="New rate" onClose={() => {}} />}
    <Overlays />
  </>
);
const dialog = () => within(screen.getByLabelText('New rate'));

beforeEach(() => jest.useFakeTimers());
afterEach(clearNotice);

test('a question opens inside the dialog that is showing, and on iOS in the same modal', async () => {
  render(app(true));
  let answer;
  await act(async () => void (answer = confirmDiscard()));
  expect(screen.getAllByText('Discard your changes?')).toHaveLength(1);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  fireEvent.press(dialog().getByLabelText('Discard'));
  expect(await answer).toBe(true);
});

test('a notice shows over the open dialog, and stays for the rest of its time when that closes', () => {
  render(app(true));
  act(() => showError(new Error('Not saved')));
  expect(dialog().getAllByText('Not saved')).toHaveLength(1);

  act(() => jest.advanceTimersByTime(5000));
  screen.rerender(app(false));
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryAllByText('Not saved')).toHaveLength(0);
});

test('a notice still shows on a phone that takes seconds to draw the next screen', () => {
  render(app(false));
  act(() => {
    showDone('Saved');
    jest.setSystemTime(Date.now() + 3000);
  });
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});
