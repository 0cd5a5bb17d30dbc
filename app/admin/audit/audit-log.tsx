import { DateChoice } from '@/components/form/date-choice';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useScreenParams } from '@/hooks/use-screen-params';
import { AuditTable } from './audit-table';

const BOUNDS = { from: 'From', to: 'To' };

export function AuditLogScreen() {
  const [params, setParams] = useScreenParams();
  const { from, to } = params;
  const scope = useAccess().holds('access') ? '' : ', as far as your role sees it';
  return (
    <Screen wide eyebrow="Company" title="Audit log" subtitle={`Who changed what${scope}. Nobody can edit it.`}>
      <AuditTable
        filters={{ from, to }}
        toolbar={Object.entries(BOUNDS).map(([bound, label]) => (
          <Row key={bound} gap={8} style={{ flexBasis: 210, flexGrow: 1, maxWidth: 420 }}>
            <Text variant="label" align="right" style={{ minWidth: 36 }}>
              {label}
            </Text>
            <Stack grow>
              <DateChoice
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
