import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { TileColor } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { ApiError, hasCode } from '@/shared/contract/api-error';
import { t } from '@/shared/translate';
import { Banner } from './banner';
import { Button } from './button';
import { type IconName, IconTile } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

export interface Emptiness {
  icon: IconName;
  title: string;
  message?: string;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: Emptiness & { color?: TileColor; children?: ReactNode }) {
  return (
    <Stack align="center" style={styles.centred}>
      <IconTile name={icon} color={color} size={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function Loading({ label = t('Loading…') }: { label?: string }) {
  const colors = useColors();
  return (
    <Stack align="center" style={styles.centred}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primaryText} />
      <Text color="muted" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export interface Readable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The loading, error and offline states of a query, around what shows its data. */
export function QueryView<Data>({ query, children }: { query: Readable<Data>; children: (data: Data) => ReactNode }) {
  const { data, error } = query;
  const offline = error instanceof ApiError && error.status === 0;
  const retry = (
    <Button
      kind="secondary"
      size="small"
      icon="refresh"
      label={t('Retry')}
      busy={query.isFetching}
      onPress={query.refetch}
    />
  );
  if (data === undefined) {
    if (!error) return <Loading />;
    if (hasCode(error, 'unconfirmed_sign_in'))
      return <EmptyState icon="lock-closed" color="gold" title={t('Closed for now')} message={error.message} />;
    if (hasCode(error, 'forbidden'))
      return (
        <EmptyState icon="lock-closed" color="gold" title={t('Not open to you')} message={error.message}>
          {retry}
        </EmptyState>
      );
    if (hasCode(error, 'not_found'))
      return <EmptyState icon="file-tray" color="blue" title={t('Nothing to show')} message={error.message} />;
    return (
      <EmptyState
        icon={offline ? 'cloud-offline' : 'alert-circle'}
        color="rose"
        title={offline ? t('You’re offline') : t('This didn’t load')}
        message={error.message}
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <>
      {error && (
        <Banner tone="warning" message={offline ? t('You’re offline. This is what was last loaded.') : error.message}>
          <Row>{retry}</Row>
        </Banner>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { paddingVertical: 36, paddingHorizontal: 16 },
  message: { maxWidth: 400 },
});
