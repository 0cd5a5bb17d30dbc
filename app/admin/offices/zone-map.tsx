import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker } from 'react-native-maps';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { placeNorthOf } from '@/shared/geofence';
import { MAP_HEIGHT, MIDDLE_OF_THE_PHILIPPINES, type ZoneMapProps } from './zone-map.types';

const COUNTRY_SPAN_DEGREES = 14;

export function ZoneMap({ centre, radiusM, onMove }: ZoneMapProps) {
  const colors = useColors();
  // Google Maps crashes an Android app that was built without a key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapKey) return null;

  const { lat: latitude, lng: longitude } = centre ?? MIDDLE_OF_THE_PHILIPPINES;
  const span = centre ? placeNorthOf(centre, radiusM * 3).lat - latitude : COUNTRY_SPAN_DEGREES;
  const move = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onMove({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <View style={{ height: MAP_HEIGHT, borderRadius: radius.control, overflow: 'hidden' }}>
      <MapView
        aria-label="Map of the zone"
        style={{ flex: 1 }}
        region={{ latitude, longitude, latitudeDelta: span, longitudeDelta: span }}
        onPress={move}
      >
        {centre && <Marker draggable coordinate={{ latitude, longitude }} onDragEnd={move} />}
        {centre && (
          <Circle
            center={{ latitude, longitude }}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={colors.chart.green}
            fillColor={colors.zoneFill}
          />
        )}
      </MapView>
    </View>
  );
}
