import { Row, Stack } from '@/components/ui/layout';
import { MomentPicker } from '@/components/ui/moment-picker';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useScreenParams } from '@/hooks/use-screen-params';
import { calendarDate } from '@/shared/contract/fields';
import { AuditTable } from './audit-table';

const BOUNDS = { from: 'From', to: 'To' };

export function AuditLogScreen() {
  const [params, setParams] = useScreenParams();
  const [from, to] = [params.from, params.to].map((typed) => calendarDate.safeParse(typed).data);
  return (
    <Screen wide eyebrow="Company" title="Audit log" subtitle="Who changed what, newest first. Nobody can edit it.">
      <AuditTable
        filters={{ from, to }}
        toolbar={Object.entries(BOUNDS).map(([bound, label]) => (
          <Row key={bound} gap={8} style={{ width: 230 }}>
            <Text variant="label" align="right" style={{ minWidth: 36 }}>
              {label}
            </Text>
            <Stack grow>
              <MomentPicker
                mode="date"
                label={label}
                value={params[bound] ?? null}
                onChange={(date) => setParams({ [bound]: date ?? undefined })}
              />
            </Stack>
          </Row>
        ))}
      />
    </Screen>
  );
}
