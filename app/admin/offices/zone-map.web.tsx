import {
  circle,
  divIcon,
  latLng,
  type LatLng,
  type Map as LeafletMap,
  map as createMap,
  control,
  marker,
  tileLayer,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useApi } from '@/hooks/use-api';
import { useColors } from '@/hooks/use-theme';
import { operationsApi } from '@/shared/api/operations';
import { MAP_HEIGHT, MIDDLE_OF_THE_PHILIPPINES, type ZoneMapProps } from './zone-map.types';

const pinIcon = (fill: string, edge: string) =>
  divIcon({
    className: '',
    iconSize: [44, 44],
    iconAnchor: [22, 42],
    html: `<svg width="44" height="44"><path d="M22 42C14 31 9 25 9 17a13 13 0 0 1 26 0c0 8-5 14-13 25Z" fill="${fill}" stroke="${edge}" stroke-width="2"/><circle cx="22" cy="17" r="5" fill="${edge}"/></svg>`,
  });

/** With no tile server set, the pin and its zone stand on squared paper with a scale. */
export function ZoneMap({ centre, radiusM, onMove }: ZoneMapProps) {
  const colors = useColors();
  const { tileUrl, attribution } = useApi(operationsApi.map, {}).data ?? {};
  const frame = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const move = useEffectEvent((to: LatLng) => onMove(to.wrap()));
  const { lat, lng } = centre ?? {};

  useEffect(() => {
    const created = createMap(frame.current!, {
      center: MIDDLE_OF_THE_PHILIPPINES,
      zoom: 5,
      maxZoom: 19,
      zoomAnimation: false,
      scrollWheelZoom: false,
      attributionControl: false,
    });
    control.scale({ imperial: false }).addTo(created);
    map.current = created;
    return () => void created.remove();
  }, []);

  useEffect(() => {
    if (!tileUrl) return;
    // A click says where an office is only when there are streets to see.
    const shown = map.current!.on('click', (event) => move(event.latlng));
    const tiles = tileLayer(tileUrl, { maxZoom: 19, referrerPolicy: 'origin' }).addTo(shown);
    return () => void shown.off('click').removeLayer(tiles);
  }, [tileUrl]);

  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    const [shown, at] = [map.current!, latLng(lat, lng)];
    shown.invalidateSize().fitBounds(at.toBounds(radiusM * 2.2), { animate: false });
    const zone = circle(at, {
      radius: radiusM,
      color: colors.chart.green,
      weight: 2,
      fillColor: colors.zoneFill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(shown);
    const pin = marker(at, {
      draggable: true,
      title: 'Middle of the zone',
      icon: pinIcon(colors.primary, colors.onPrimary),
    }).addTo(shown);
    pin.on('dragend', () => move(pin.getLatLng()));
    return () => void shown.removeLayer(zone).removeLayer(pin);
  }, [lat, lng, radiusM, colors]);

  const rule = `${colors.border} 1px, transparent 1px`;
  const background = `linear-gradient(${rule}) 0 0 / 24px 24px, linear-gradient(90deg, ${rule}) 0 0 / 24px 24px ${colors.canvas}`;
  const hint = centre
    ? 'Drag the pin to move the zone.'
    : tileUrl
      ? 'Zoom in and click on the place.'
      : 'Use your location or type the coordinates, and the zone shows here.';
  return (
    <>
      <link rel="stylesheet" href="/leaflet.css" precedence="default" />
      <div
        ref={frame}
        role="group"
        aria-label="Map of the zone"
        style={{
          height: MAP_HEIGHT,
          borderRadius: radius.control,
          background,
          zIndex: 0,
          display: centre || tileUrl ? 'block' : 'none',
        }}
      />
      <Text variant="caption">
        {hint} {attribution}
      </Text>
    </>
  );
}
