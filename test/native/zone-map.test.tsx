import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { ZoneMap } from '@/app/admin/offices/zone-map';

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
