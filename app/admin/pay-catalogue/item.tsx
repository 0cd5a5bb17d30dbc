import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { PagedTable } from '@/components/records/paged-table';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/layout';
import { Fact, ListRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { type RowOf, useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { isEntered, ownAmountApi, payItemApi } from '@/shared/api/pay-items';
import type { Received } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { wordItemTax } from '@/shared/pay-item-wording';
import { describeTerms, whatItPays, whoGetsIt } from './describe';
import { latestOwnAmounts, OwnAmountDialog, whatTheyGet } from './own-amount-dialog';
import { figuresOf } from './sheet-cells';

type Item = Received<typeof payItemApi.get>;

function WageOrderBanner({ item, raise }: { item: Item; raise: NonNullable<Item['wageOrderRaise']> }) {
  const { from, source, amount } = raise;
  const effectiveFrom = from > item.since ? from : item.since;
  const give = useAction(() => call(payItemApi.update, { ...item, amount, effectiveFrom }), { done: 'Raised' });
  return (
    <Banner
      tone="warning"
      title="A wage order raises piece rates too"
      message={`${source} raises the minimum wage from ${formatDate(from)}, and this rate rises by the same percentage. Change anyone’s own amount yourself.`}
    >
      <Button size="small" label={`Raise it to ${formatPeso(amount)}`} busy={give.busy} onPress={give.run} />
    </Banner>
  );
}

function Summary({ item }: { item: Item }) {
  const countsFor = [item.contributes && 'SSS and Pag-IBIG', item.inThirteenthMonth && '13th month'].filter(Boolean);
  const history = [...item.earlier, { ...item, from: item.since }, ...item.planned].reverse();
  return (
    <Grid columnWidth={340}>
      <Card title="Terms">
        <Fact label="Given to" value={whoGetsIt(item)} />
        <Fact label="Taxed as" value={wordItemTax(item)} />
        <Fact label="Counts for" value={countsFor.join(', ') || 'No contributions or 13th month'} />
      </Card>
      <Card title="Amounts by date">
        {history.map((terms, index) => (
          <ListRow key={index} title={`From ${formatDate(terms.from)}`} detail={describeTerms(terms)} />
        ))}
      </Card>
    </Grid>
  );
}

function People({ item }: { item: Item }) {
  const [editing, setEditing] = useState<{ person?: RowOf<typeof payItemApi.people> }>();
  const setsPay = useAccess().mayCall(ownAmountApi.set);
  return (
    <>
      <Text variant="heading">Who gets it</Text>
      <PagedTable
        route={payItemApi.people}
        label="people"
        filters={{ id: item.id }}
        toolbar={
          setsPay &&
          item.basis !== 'amount' && (
            <Button kind="secondary" size="small" icon="add" label="Own amount" onPress={() => setEditing({})} />
          )
        }
        onOpen={setsPay ? (person) => person.changeable && setEditing({ person }) : undefined}
        empty={{ icon: 'people', title: 'Nobody gets it yet', message: 'It goes to whoever joins its groups.' }}
        columns={[
          { title: 'Employee', width: 1.5, cell: (person) => person.employeeName },
          { title: 'Number', cell: (person) => person.employeeNo },
          { title: 'Gets', width: 1.5, cell: (person) => whatTheyGet(person, item.basis) },
          { title: 'Exception', width: 2, cell: (person) => latestOwnAmounts(person) || null },
        ]}
      />
      {editing && <OwnAmountDialog item={item} person={editing.person} onClose={() => setEditing(undefined)} />}
    </>
  );
}

export function PayItemScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  const { navigate } = useNavigation();
  const { id } = params;
  const query = useApi(payItemApi.get, { id });
  const item = query.data;
  const actions = item && (
    <>
      {item.changeable && (
        <Button
          kind="secondary"
          size="small"
          icon="create-outline"
          label="Edit"
          onPress={() => navigate('PayItemForm', { id })}
        />
      )}
      {isEntered(item.basis) && (
        <Button
          size="small"
          icon="grid-outline"
          label={figuresOf(item.basis).title}
          onPress={() => navigate('Quantities', { id })}
        />
      )}
    </>
  );
  return (
    <Screen
      wide
      back
      eyebrow="Pay item"
      title={item?.name ?? 'Pay item'}
      subtitle={item && whatItPays(item)}
      actions={actions}
    >
      <QueryView query={query}>
        {(found) => (
          <>
            {found.archived && (
              <Banner
                tone="warning"
                message="This pay item is archived. To pay it again, restore it and clear its end."
              />
            )}
            {found.wageOrderRaise && <WageOrderBanner item={found} raise={found.wageOrderRaise} />}
            <Summary item={found} />
            <People item={found} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
