import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { ListSearch } from '@/components/records/list-search';
import { Pager } from '@/components/records/pager';
import { useListState } from '@/components/records/use-list-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { RecordDialog } from '@/components/ui/record-picker';
import { ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { radius } from '@/constants/theme';
import { useApi } from '@/hooks/use-api';
import { themedStyles } from '@/hooks/use-theme';
import { accessApi, formatGrant, type RoleHolder } from '@/shared/api/access';
import { employeeApi } from '@/shared/api/employees';
import { countOf } from '@/shared/format';
import { MakerCheckerCard } from './maker-checker-card';

/** A shorter list is read at a glance. */
const WORTH_SEARCHING = 9;

function Summary({ total }: { total: number }) {
  const styles = useStyles();
  return (
    <Row gap={14} style={styles.summary}>
      <IconTile name="people" size={50} />
      <Stack grow gap={2}>
        <Text variant="heading" color="onPrimary">
          {countOf(total, 'person holds', 'people hold')} a role
        </Text>
        <Text variant="caption" color="onPrimary">
          {total > 1
            ? 'Each sees only what their roles need.'
            : 'Give a role to share the work without sharing everything.'}
        </Text>
      </Stack>
    </Row>
  );
}

function HolderCard({ holder: { id, name, email, position, active, grants } }: { holder: RoleHolder }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(([letter]) => letter);
  return (
    <Card onPress={() => navigate('StaffRoles', { id })} style={styles.holder}>
      <Row>
        <View aria-hidden style={styles.avatar}>
          <Text variant="strong" color="primaryText" maxFontSizeMultiplier={1.2}>
            {initials.join('').toUpperCase()}
          </Text>
        </View>
        <Stack grow gap={6}>
          <Stack gap={1}>
            <Text wholeWords variant="strong">
              {name}
            </Text>
            <Text variant="caption">{[position, email].filter(Boolean).join(' · ')}</Text>
          </Stack>
          <Row wrap gap={6}>
            {!active && <Pill tone="warning" label="Left or deactivated" />}
            {grants.map((grant, index) => (
              <Pill key={index} tone={active ? 'good' : 'neutral'} label={formatGrant(grant)} />
            ))}
          </Row>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

function GiveRoleButton() {
  const { navigate } = useNavigation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button size="small" icon="person-add-outline" label="Give a role" onPress={() => setChoosing(true)} />
      {choosing && (
        <RecordDialog
          label="Who gets a role?"
          api={employeeApi}
          ids={[]}
          onChange={([id]) => navigate('StaffRoles', { id: id! })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function StaffScreen() {
  const { navigate } = useNavigation();
  const { searchBox, search, offset, onMove } = useListState('staff', undefined);
  const query = useApi(accessApi.staff, { search, offset }, { keepPrevious: true });
  const everyone = useApi(accessApi.staff, { offset: 0 }).data?.total;
  return (
    <Screen eyebrow="Company" title="Roles and access" actions={<GiveRoleButton />}>
      {everyone !== undefined && <Summary total={everyone} />}
      {(!!search || (everyone ?? 0) >= WORTH_SEARCHING) && (
        <Row>
          <ListSearch {...searchBox} />
        </Row>
      )}
      <QueryView query={query}>
        {({ rows, total }) => (
          <Pager offset={offset} total={total} onMove={onMove}>
            <Stack gap={10}>
              {rows.map((holder) => (
                <HolderCard key={holder.id} holder={holder} />
              ))}
              {!total && <Text color="muted">Nobody with a role matches. Try another spelling.</Text>}
            </Stack>
          </Pager>
        )}
      </QueryView>
      <Card>
        <ListRow
          icon="briefcase"
          color="rose"
          title="Someone from outside"
          detail="Add your accountant with an e-mail and no pay group, then give the role"
          onPress={() => navigate('EmployeeForm')}
        />
        <ListRow
          icon="id-card"
          color="violet"
          title="What each role does"
          detail="And how to put your own together"
          onPress={() => navigate('Roles')}
        />
        <ListRow
          icon="shield-half"
          title="Two-step sign-in"
          detail="Require an authenticator app, or reset a colleague’s"
          onPress={() => navigate('Authenticator')}
        />
        <ListRow
          icon="key"
          color="gold"
          title="API keys"
          detail="For programs that work with Tapat"
          onPress={() => navigate('ApiKeys')}
        />
      </Card>
      <MakerCheckerCard />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { padding: 16, borderRadius: radius.card, backgroundColor: colors.primaryPressed },
  holder: { padding: 14 },
  avatar: {
    width: 46,
    height: 46,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tiles.green.fill,
  },
}));
