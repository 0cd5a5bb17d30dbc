import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { READY_MADE_OPTIONS, useOwnRoles } from './use-roles';

export function RolesScreen() {
  const { navigate } = useNavigation();
  const ownRoles = useOwnRoles();
  return (
    <Screen back eyebrow="Roles and access" title="What each role does">
      <Card title="Ready-made" subtitle="One person can hold several.">
        {READY_MADE_OPTIONS.map(({ value, label, detail }) => (
          <ListRow key={value} title={label} detail={detail} />
        ))}
      </Card>
      <Card title="Your own" subtitle="For a job that none of those fits">
        <QueryView query={ownRoles}>
          {(roles) =>
            roles.map(({ value, label, detail }) => (
              <ListRow key={value} title={label} detail={detail} onPress={() => navigate('Role', { id: value })} />
            ))
          }
        </QueryView>
        <Row>
          <Button
            kind="secondary"
            size="small"
            icon="add"
            label="Put a role together"
            onPress={() => navigate('Role')}
          />
        </Row>
      </Card>
    </Screen>
  );
}
