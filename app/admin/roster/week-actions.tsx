import { useNavigation } from '@react-navigation/native';
import { IfAllowed } from '@/components/access';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { saveDownload } from '@/lib/download';
import { rosterBoardApi, rosterDraftApi, staffingNeedApi, type WeekOfPeople } from '@/shared/api/roster-board';
import { noteDrafted, useDraft } from './draft-store';

const REPLACING_THE_DRAFT = {
  title: 'Copy last week?',
  message: 'For the people listed, it replaces what is drafted for this week.',
  action: 'Copy',
};

interface Props {
  scope: WeekOfPeople;
  hasDraft: boolean;
  /** Until the week has loaded, it isn't known whether a copy would replace a draft. */
  isLoading: boolean;
}

export function WeekActions({ scope, hasDraft, isLoading }: Props) {
  const { navigate } = useNavigation();
  const isSaving = useDraft(({ unsaved }) => unsaved.length > 0);
  const copy = useAction(() => call(rosterDraftApi.copyLastWeek, scope), {
    confirm: hasDraft ? REPLACING_THE_DRAFT : undefined,
    onDone: noteDrafted,
  });
  const print = useAction(() => saveDownload(rosterBoardApi.print, scope));
  const small = { kind: 'secondary', size: 'small' } as const;
  return (
    <>
      <Button
        {...small}
        icon="copy-outline"
        label="Copy last week"
        busy={copy.busy}
        disabled={isSaving || isLoading}
        onPress={copy.run}
      />
      <Button
        {...small}
        icon="grid-outline"
        label="Import"
        onPress={() => navigate('ImportRoster', { week: scope.week })}
      />
      <Button
        {...small}
        icon="repeat"
        label="Add rotation"
        onPress={() => navigate('Rotation', { from: scope.week })}
      />
      <IfAllowed to={staffingNeedApi.set}>
        <Button
          {...small}
          icon="people-outline"
          label="People needed"
          onPress={() => navigate('StaffingNeeds', { officeId: scope.officeId })}
        />
      </IfAllowed>
      <Button {...small} icon="print-outline" label="Print" busy={print.busy} disabled={isSaving} onPress={print.run} />
    </>
  );
}
