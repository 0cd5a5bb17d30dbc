import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { ZoneMap } from '@/app/admin/offices/zone-map';
import { ConfirmHost, Dialog } from '@/components/ui/dialog';
import { confirmDiscard } from '@/lib/confirm';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

test('the office map shows on Android only with a key, and its pin moves the zone', () => {
  const onMove = jest.fn();
  const map = () => <ZoneMap centre={{ lat: 14.5, lng: 121 }} radiusM={150} onMove={onMove} />;
  render(map());
  expect(screen.queryAllByLabelText('Map of the zone')).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  Constants.expoConfig.extra.hasAndroidMapKey = true;
  render(map());
  expect(screen.UNSAFE_getByType('Circle').props).toMatchObject({
    center: { latitude: 14.5, longitude: 121 },
    radius: 150,
  });
  fireEvent(screen.UNSAFE_getByType('Marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 14.6, longitude: 121.1 } },
  });
  expect(onMove).toHaveBeenCalledWith({ lat: 14.6, lng: 121.1 });
});

test('a question opens inside the dialog that is showing, as iOS needs', async () => {
  render(
    <>
      <Dialog title="New rate" onClose={() => {}} />
      <ConfirmHost />
    </>,
  );
  let answer;
  await act(async () => void (answer = confirmDiscard()));
  expect(screen.getAllByText('Discard your changes?')).toHaveLength(1);
  fireEvent.press(within(screen.getByLabelText('New rate')).getByLabelText('Discard'));
  expect(await answer).toBe(true);
});
