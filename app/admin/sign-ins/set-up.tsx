import { Linking, StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';
import { CopyButton } from '@/components/copy-button';
import { CodeField } from '@/components/form/code-field';
import { FormFailure } from '@/components/form/form-failure';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { palettes, radius } from '@/constants/theme';
import { useAction } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { showError } from '@/lib/notices';
import { authenticatorApi } from '@/shared/api/authenticators';
import type { Received } from '@/shared/contract/route';

export type Offer = Received<typeof authenticatorApi.begin>;

interface Props {
  offer: Offer;
  onConfirmed: (recoveryCodes: string[]) => void;
  onCancel: () => void;
}

/** Hands a new secret to an authenticator app, and takes that app's first code. */
export function SetUp({ offer: { secret, uri }, onConfirmed, onCancel }: Props) {
  const desktop = useIsDesktop();
  const form = useRouteForm(authenticatorApi.confirm, { onDone: ({ recoveryCodes }) => onConfirmed(recoveryCodes) });
  const openApp = useAction(() => Linking.openURL(uri), {
    onError: () => showError(new Error('No authenticator app was found on this phone. Install one first.')),
  });
  return (
    <>
      <Text>Scan this with an authenticator app, such as Google Authenticator or Microsoft Authenticator.</Text>
      <View accessible role="img" aria-label="QR code for an authenticator app" style={styles.code}>
        <QRCode value={uri} size={180} bgColor={palettes.light.card} fgColor={palettes.light.ink} />
      </View>
      <Text color="muted" align="center">
        Or type this key into the app:
      </Text>
      <Text selectable figures variant="strong" align="center">
        {secret.replace(/.{4}(?!$)/g, '$& ')}
      </Text>
      <Row wrap gap={8} justify="center">
        <CopyButton label="Copy key" text={secret} />
        {!desktop && (
          <Button kind="secondary" size="small" icon="open-outline" label="Open the app" onPress={openApp.run} />
        )}
      </Row>
      <CodeField form={form} name="authenticatorCode" label="Code from the app" autoFocus={false} />
      <FormFailure brief form={form} />
      <Button label="Confirm" busy={form.busy} onPress={form.submit} />
      <Button kind="quiet" size="small" label="Cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  // A scanner needs dark on light, with a light margin, in dark mode too.
  code: { alignSelf: 'center', padding: 16, borderRadius: radius.control, backgroundColor: palettes.light.card },
});
