import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { roughServerTime } from '@/lib/server-date';
import { clockAt, dateAt } from '@/shared/company-time';
import { formatClock, formatDate } from '@/shared/format';
import { t } from '@/shared/translate';
import { Button, IconButton } from './button';
import { Dialog } from './dialog';
import { PickerButton } from './input';
import { Row, Stack } from './layout';
import type { MomentPickerProps } from './moment-picker.types';

// The pickers work in the phone's zone, so values go in and out by their wall-clock reading.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    show: formatDate,
    valueAt: dateAt,
    toDate: (value: string) => parseISO(`${value}T12:00`),
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    show: formatClock,
    valueAt: clockAt,
    toDate: (value: string) => parseISO(`2000-01-01T${value}`),
  },
} as const;

/** The system's own date or time picker. */
export function MomentPicker({ mode, label, value, onChange, invalid }: MomentPickerProps) {
  const { icon, pattern, show, valueAt, toDate } = MODES[mode];
  const [spinning, setSpinning] = useState<Date>();

  function choose(date: Date) {
    setSpinning(undefined);
    onChange(format(date, pattern));
  }

  function open() {
    const start = toDate(value ?? valueAt(roughServerTime()));
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_event, date) => choose(date) });
    else setSpinning(start);
  }

  return (
    <Row gap={8}>
      <Stack grow>
        <PickerButton
          label={label}
          value={value ? show(value) : undefined}
          icon={icon}
          invalid={invalid}
          onPress={open}
        />
      </Stack>
      {value && <IconButton icon="close" label={t('Clear {{label}}', { label })} onPress={() => onChange(null)} />}
      {spinning && (
        <Dialog
          title={label}
          onClose={() => setSpinning(undefined)}
          actions={<Button label={t('Done')} onPress={() => choose(spinning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            style={{ alignSelf: 'center' }}
            value={spinning}
            onValueChange={(_event, date) => setSpinning(date)}
          />
        </Dialog>
      )}
    </Row>
  );
}
