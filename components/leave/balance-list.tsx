import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { Amount, ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLeaveBalances, useLeaveLedger } from '@/hooks/use-leave';
import { type LeaveBalance, LEDGER_KINDS } from '@/shared/api/leave';
import { formatDate, formatDays, joinWithAnd } from '@/shared/format';
import { t } from '@/shared/translate';
import { describeDaysLeft, describeGrant, describeHolds } from './wording';

interface Props {
  /** For HR. Left out, the balances are the reader's own. */
  employeeId?: string;
  /** Buttons under an open ledger. */
  ledgerActions?: (balance: LeaveBalance) => ReactNode;
}

function LedgerDialog({
  employeeId,
  ledgerActions,
  balance,
  onClose,
}: Props & { balance: LeaveBalance; onClose: () => void }) {
  const query = useLeaveLedger(employeeId, balance.leaveTypeId);
  return (
    <Dialog title={balance.name} onClose={onClose} actions={ledgerActions?.(balance)}>
      <QueryView query={query}>
        {(lines) => (
          <>
            {!lines.length && (
              <Text color="muted">
                {t('Nothing yet. Credits begin on {{date}}.', { date: formatDate(balance.qualifiesOn) })}
              </Text>
            )}
            {[...lines].reverse().map(({ date, kind, days, balance: after, note }, index) => (
              <ListRow
                key={index}
                title={t(LEDGER_KINDS[kind])}
                detail={[formatDate(date), note].filter(Boolean).join(' · ')}
                trailing={
                  <Amount
                    value={days ? `${days > 0 ? '+' : '−'}${Math.abs(days)}` : undefined}
                    note={t('Balance {{days}}', { days: after })}
                    color={days > 0 ? 'primaryText' : 'ink'}
                  />
                }
              />
            ))}
          </>
        )}
      </QueryView>
    </Dialog>
  );
}

function DueInCash({ balances }: { balances: LeaveBalance[] }) {
  const due = balances.flatMap(({ name, dueInCash }) =>
    dueInCash ? t('{{days}} of {{leaveType}}', { days: formatDays(dueInCash), leaveType: name }) : [],
  );
  return (
    due.length > 0 && (
      <Banner
        tone="good"
        title={t('Due in cash')}
        message={t('The next payslip pays {{leave}}.', { leave: joinWithAnd(due) })}
      />
    )
  );
}

/** Someone's standing in each leave type. A type with credits opens its ledger. */
export function BalanceList(props: Props) {
  const query = useLeaveBalances(props.employeeId);
  const [open, setOpen] = useState<LeaveBalance>();
  return (
    <QueryView query={query}>
      {(balances) => (
        <>
          {!balances.length && <Text color="muted">{t('There are no leave types yet.')}</Text>}
          <DueInCash balances={balances} />
          {balances.map((balance) => {
            const { leaveTypeId, name, credits } = balance;
            return (
              <ListRow
                key={leaveTypeId}
                title={name}
                detail={describeGrant(balance)}
                trailing={
                  credits && (
                    <Amount
                      value={describeDaysLeft(credits)}
                      note={describeHolds(credits)}
                      color={credits.balance < 0 ? 'danger' : 'primaryText'}
                    />
                  )
                }
                onPress={credits ? () => setOpen(balance) : undefined}
              />
            );
          })}
          {open && <LedgerDialog {...props} balance={open} onClose={() => setOpen(undefined)} />}
        </>
      )}
    </QueryView>
  );
}
