import { Image, type ImageProps, type ImageStyle } from 'expo-image';
import { useMemo } from 'react';
import { radius } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { http } from '@/lib/api';
import { useSession } from '@/lib/session';

/** A photo from the server, which answers only to a token. It is never written to the phone's disk. */
export function StoredPhoto({
  url,
  label,
  style,
  whole,
  onLoad,
}: {
  url: string;
  label: string;
  style: ImageStyle;
  whole?: boolean;
  onLoad?: ImageProps['onLoad'];
}) {
  const token = useSession(({ sessions, area }) => sessions[area]?.token);
  const source = useMemo(
    () => ({ uri: `${http.defaults.baseURL}${url}`, headers: { Authorization: `Bearer ${token}` } }),
    [url, token],
  );
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      onLoad={onLoad}
      cachePolicy="memory"
      contentFit={whole ? 'contain' : 'cover'}
      style={[{ borderRadius: radius.control, backgroundColor: useColors().neutralSoft }, style]}
    />
  );
}
