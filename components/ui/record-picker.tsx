import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { call } from '@/lib/api';
import { shiftHours } from '@/shared/api/shifts';
import { toggled } from '@/shared/collections';
import { hasCode } from '@/shared/contract/api-error';
import type { Page } from '@/shared/contract/records';
import type { Route } from '@/shared/contract/route';
import { formatShiftHours } from '@/shared/shift-wording';
import { t } from '@/shared/translate';
import { Button } from './button';
import { Dialog } from './dialog';
import { PickerButton, SearchInput } from './input';
import { OptionList } from './option-list';
import { QueryView } from './states';
import { Text } from './text';

interface Named {
  id: string;
  name: string;
  employeeNo?: string;
  employerName?: string | null;
}

/** What tells namesakes apart: a person's number, a shift's hours, or a pay group's employer. */
function detailOf(row: Named) {
  const hours = shiftHours.safeParse(row).data;
  return hours ? formatShiftHours(hours) : (row.employeeNo ?? row.employerName ?? undefined);
}

export interface RecordPickerProps {
  label: string;
  /** Any kind of record whose rows have a name. */
  api: Record<'list' | 'get', Route>;
  ids: string[];
  /** The stored choice, which the reader may not be allowed to look up. */
  stored?: { id: string | null; name: string | null };
  onChange: (ids: string[]) => void;
  several?: boolean;
  placeholder?: string;
  invalid?: boolean;
  compact?: boolean;
}

/** The picker's list by itself, for a button that leads on from the choice. */
export function RecordDialog({
  label,
  api,
  ids,
  several,
  onChange,
  onClose,
}: RecordPickerProps & { onClose: () => void }) {
  const [search, setSearch] = useState('');
  const query = useApi(api.list, { search: useDebounced(search) }, { keepPrevious: true });
  function finish(chosen: string[]) {
    onChange(chosen);
    onClose();
  }
  const toggle = (id: string) => onChange(toggled(ids, id));
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={
        <>
          {ids.length > 0 && <Button kind="quiet" label={t('Clear')} onPress={() => finish([])} />}
          {several && <Button label={t('Done')} onPress={onClose} />}
        </>
      }
    >
      <SearchInput label={t('Search')} value={search} onChangeText={setSearch} />
      <QueryView query={query}>
        {(data) => {
          const { rows, total } = data as Page<Named>;
          return (
            <>
              <OptionList
                several={several}
                chosen={ids}
                options={rows.map((row) => ({ value: row.id, label: row.name, detail: detailOf(row) }))}
                onPress={several ? toggle : (id) => finish([id])}
              />
              {!rows.length && (
                <Text color="muted">{search ? t('Nothing matches.') : t('There are none yet. Add one first.')}</Text>
              )}
              {total > rows.length && (
                <Text variant="caption">
                  {t('Search to find the other {{count}}.', { count: total - rows.length })}
                </Text>
              )}
            </>
          );
        }}
      </QueryView>
    </Dialog>
  );
}

/** The names of these records, joined by commas. */
export function useRecordNames(api: Record<'get', Route>, ids: string[]) {
  const mayRead = useAccess().mayCall(api.get) || api.get.scope !== 'admin';
  const chosen = useQueries({
    queries: ids.map((id) => ({
      queryKey: [api.get.path, { id }],
      queryFn: () => call(api.get, { id }) as Promise<Named>,
      enabled: mayRead,
    })),
  });
  return chosen
    .map(({ data, error }) => data?.name ?? (!mayRead || hasCode(error, 'not_found') ? t('Outside your role') : '…'))
    .join(', ');
}

/** Chooses records by name, searching on the server. */
export function RecordPicker(props: RecordPickerProps) {
  const { api, ids, stored, label, placeholder, invalid, compact } = props;
  const [open, setOpen] = useState(false);
  const storedName = stored && ids.join() === stored.id ? stored.name : null;
  const names = useRecordNames(api, storedName ? [] : ids);
  return (
    <>
      <PickerButton
        {...{ label, placeholder, invalid, compact }}
        value={storedName || names || undefined}
        onPress={() => setOpen(true)}
      />
      {open && <RecordDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
