import { useState } from 'react';
import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { FirstRows } from '@/app/admin/imports/lists';
import { IfAllowed } from '@/components/access';
import { WritePreview } from '@/components/effect/write-preview';
import { Labelled } from '@/components/form/labelled';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Pill } from '@/components/ui/pill';
import { RecordPicker } from '@/components/ui/record-picker';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { usePreviewedWrite } from '@/hooks/use-previewed-write';
import { call } from '@/lib/api';
import { employeeApi } from '@/shared/api/employees';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { terminalApi, type TerminalDetails } from '@/shared/api/terminals';
import { formatDay } from '@/shared/format';
import { useMatchNumbers } from './use-match-numbers';
import { punches } from './wording';

type Unmatched = TerminalDetails['unmatched']['rows'][number];

const GROUNDS = {
  name: 'by the name',
  employee_number: 'who has this employee number',
  terminal_number: 'who has been given this number since',
};

const titleOf = ({ terminalNo, name }: Unmatched) => `Number ${terminalNo}${name ? ` · ${name}` : ''}`;

const detailOf = ({ taps, lastDate, notEmployed, likely }: Unmatched) =>
  [
    `${punches(taps)}, the last on ${formatDay(lastDate)}.`,
    notEmployed && `${notEmployed} has this number, but was not employed then.`,
    likely && `Likely ${likely.name}, ${GROUNDS[likely.by]}.`,
  ]
    .filter(Boolean)
    .join(' ');

interface DialogProps {
  terminal: TerminalDetails;
  number: Unmatched;
  onClose: () => void;
}

function NumberDialog({ terminal: { id, officeId }, number, onClose }: DialogProps) {
  const { terminalNo, ignored, likely, taps, held } = number;
  const showUndoable = useUndoNotice();
  const [ids, setIds] = useState(likely ? [likely.id] : []);
  const matches = ids.map((employeeId) => ({ terminalNo, employeeId }));
  const look = usePreviewedWrite(terminalNumberApi.match, { officeId, matches }, { enabled: ids.length > 0 });
  const match = useAction(look.save, {
    onDone(reply) {
      onClose();
      showUndoable('Matched', reply);
    },
  });
  const ignore = useAction(() => call(terminalApi.ignoreNumber, { id, terminalNo, ignored: !ignored }), {
    done: ignored ? 'No longer ignored' : 'Ignored. Its punches are still kept',
    onDone: onClose,
  });
  return (
    <Dialog
      title={titleOf(number)}
      onClose={onClose}
      actions={
        <>
          <IfAllowed to={terminalApi.ignoreNumber}>
            <Button
              kind="secondary"
              label={ignored ? 'Stop ignoring' : 'Not an employee'}
              busy={ignore.busy}
              onPress={ignore.run}
            />
          </IfAllowed>
          <Button label="Match" busy={match.busy} disabled={!look.preview} onPress={match.run} />
        </>
      }
    >
      <Text>{detailOf(number)}</Text>
      <Labelled label="Employee">
        <RecordPicker label="Employee" placeholder="Choose a person" api={employeeApi} ids={ids} onChange={setIds} />
      </Labelled>
      {held > 0 && <Banner message={`Once it is matched, ${punches(held)} will still wait for you to accept.`} />}
      {ids.length > 0 && held < taps && <WritePreview look={look} />}
    </Dialog>
  );
}

export function UnmatchedNumbers({ terminal }: { terminal: TerminalDetails }) {
  const { officeId, unmatched } = terminal;
  const [opened, setOpened] = useState<Unmatched>();
  const matchNumbers = useMatchNumbers();
  const suggested = unmatched.rows.flatMap(({ terminalNo, likely, ignored }) =>
    likely && !ignored ? { terminalNo, employeeId: likely.id } : [],
  );
  const matchAll = useAction(() => matchNumbers(officeId, suggested));
  if (!unmatched.total) return null;
  return (
    <Card
      title="Unmatched numbers"
      subtitle="Their punches are kept until you say whose they are."
      action={
        suggested.length > 1 && (
          <Button
            kind="secondary"
            size="small"
            label={`Match the ${suggested.length} likely ones`}
            busy={matchAll.busy}
            onPress={matchAll.run}
          />
        )
      }
    >
      <FirstRows page={unmatched}>
        {(number) => (
          <ListRow
            title={titleOf(number)}
            detail={detailOf(number)}
            trailing={number.ignored && <Pill label="Ignored" />}
            onPress={() => setOpened(number)}
          />
        )}
      </FirstRows>
      {opened && <NumberDialog terminal={terminal} number={opened} onClose={() => setOpened(undefined)} />}
    </Card>
  );
}
