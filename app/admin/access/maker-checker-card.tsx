import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { makerCheckerApi } from '@/shared/api/maker-checker';

const TURN_ON = {
  title: 'Turn on maker and checker?',
  message: 'No run can then be posted until a second person approves it. Today’s bank accounts count as checked.',
  action: 'Turn it on',
};
const TURN_OFF = {
  title: 'Turn off maker and checker?',
  message: 'One person can then change a bank account, compute and post. Everyone who works on payroll is told.',
  action: 'Turn it off',
  destructive: true,
};

export function MakerCheckerCard() {
  const query = useApi(makerCheckerApi.get, {});
  const required = query.data?.required;
  const turn = useAction((on: boolean) => call(makerCheckerApi.set, { required: on }), {
    confirm: required ? TURN_OFF : TURN_ON,
    done: 'Saved',
  });
  return (
    <Card
      title="Maker and checker"
      subtitle="One person prepares each payroll run, and another approves it before it is posted."
      action={query.data && <Pill tone={required ? 'good' : 'neutral'} label={required ? 'On' : 'Off'} />}
    >
      <QueryView query={query}>
        {({ approvers, whyImpossible }) => (
          <>
            {whyImpossible ? (
              <Banner tone={required ? 'warning' : 'info'} message={whyImpossible} />
            ) : (
              <Text color="muted">{`May approve: ${approvers.join(', ')}.`}</Text>
            )}
            {(required || !whyImpossible) && (
              <Row>
                <Button
                  size="small"
                  kind="secondary"
                  label={required ? 'Turn off' : 'Turn on'}
                  busy={turn.busy}
                  onPress={() => turn.run(!required)}
                />
              </Row>
            )}
          </>
        )}
      </QueryView>
    </Card>
  );
}
