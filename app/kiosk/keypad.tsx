import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fonts, radius, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { t } from '@/shared/translate';

const DIGIT_ROWS = ['123', '456', '789'];
const LONGEST_NUMBER = 30;

interface KeypadProps {
  typed: string;
  onChange: (typed: string) => void;
  disabled?: boolean;
  onLetters?: () => void;
}

function Keypad({ typed, onChange, disabled, onLetters }: KeypadProps) {
  const { key, bareKey } = useKeyStyles();
  const digitKey = (digit: string) => (
    <Touchable key={digit} aria-label={digit} disabled={disabled} style={key} onPress={() => onChange(typed + digit)}>
      <Text variant="figure">{digit}</Text>
    </Touchable>
  );
  return (
    <Stack gap={8}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={8}>
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap={8}>
        {onLetters ? (
          <Touchable disabled={disabled} style={bareKey} onPress={onLetters}>
            <Text variant="label" color="primaryText">
              {t('Letters')}
            </Text>
          </Touchable>
        ) : (
          <View style={bareKey} />
        )}
        {digitKey('0')}
        <Touchable
          aria-label={t('Delete')}
          disabled={disabled}
          style={bareKey}
          onPress={() => onChange(typed.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={26} color="primaryText" />
        </Touchable>
      </Row>
    </Stack>
  );
}

/** The field also takes a keyboard, or a scanner that reads an ID card. */
export function NumberPad({ busy, onSubmit }: { busy: boolean; onSubmit: (employeeNo: string) => unknown }) {
  const [typed, setTyped] = useState('');
  const [withLetters, setWithLetters] = useState(false);
  const field = useRef<TextInput>(null);
  const submit = () => typed.trim() && onSubmit(typed.trim());
  return (
    <>
      <Input
        // The device's own keyboard comes up only for a field that is focused anew.
        key={String(withLetters)}
        ref={field}
        autoFocus
        aria-label={t('Employee number')}
        inputMode={withLetters ? 'text' : 'none'}
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="characters"
        maxLength={LONGEST_NUMBER}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        style={styles.number}
      />
      <Keypad
        typed={typed}
        disabled={busy}
        onChange={(next) => setTyped(next.slice(0, LONGEST_NUMBER))}
        onLetters={() => (withLetters ? field.current?.focus() : setWithLetters(true))}
      />
      <Button size="clock" label={t('Next')} disabled={!typed.trim()} busy={busy} onPress={submit} />
    </>
  );
}

/** It has no text field, since a browser would offer to remember the PIN for the next person. */
export function PinPad({
  digits,
  busy,
  onSubmit,
}: {
  digits: number;
  busy?: boolean;
  onSubmit: (pin: string) => unknown;
}) {
  const [typed, setTyped] = useState('');
  function type(next: string) {
    setTyped(next.length < digits ? next : '');
    if (next.length === digits) onSubmit(next);
  }
  const filled = busy ? digits : typed.length;
  return (
    <>
      <Row
        role="status"
        aria-label={t('{{filled}} of {{digits}} digits are typed.', { filled, digits })}
        justify="center"
        style={styles.dots}
      >
        {Array.from({ length: digits }, (_, index) => (
          <Icon key={index} name={index < filled ? 'ellipse' : 'ellipse-outline'} color="primaryText" />
        ))}
      </Row>
      <Keypad typed={typed} disabled={busy} onChange={type} />
    </>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: fonts.heavy, fontSize: 24, textAlign: 'center' },
  dots: { minHeight: sizes.control },
});

const useKeyStyles = themedStyles((colors) => {
  const bareKey = {
    flex: 1,
    minHeight: sizes.clockButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    userSelect: 'none',
  } as const;
  return { bareKey, key: { ...bareKey, backgroundColor: colors.neutralSoft } };
});
