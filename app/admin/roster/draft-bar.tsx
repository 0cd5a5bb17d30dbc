import { Button, IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-api';
import { useIsDesktop } from '@/hooks/use-theme';
import { call } from '@/lib/api';
import { type DraftScope, type DraftSummary, rosterDraftApi } from '@/shared/api/roster-board';
import { countOf } from '@/shared/format';
import { noteDrafted, redoStep, saveEdits, undoStep, useDraft } from './draft-store';

export const describeDraft = ({ days, people, colleagues }: DraftSummary) =>
  `${countOf(days, 'day')} of ${countOf(people, 'person', 'people')}${colleagues.length ? `, with changes by ${colleagues.join(', ')}` : ''}`;

interface DiscardProps {
  scope: DraftScope;
  draft: DraftSummary;
  onDone?: () => void;
}

export function DiscardButton({ scope, draft, onDone }: DiscardProps) {
  const isSaving = useDraft(({ unsaved }) => unsaved.length > 0);
  const discard = useAction(() => call(rosterDraftApi.discard, { ...scope, digest: draft.digest }), {
    confirm: {
      title: 'Discard the draft?',
      message: `${draft.days ? `It holds ${describeDraft(draft)}. ` : ''}The published roster stays as it is.`,
      action: 'Discard',
      destructive: true,
    },
    onDone(reply) {
      noteDrafted(reply, 'discarded');
      onDone?.();
    },
  });
  return (
    <Button
      kind="quiet"
      size="small"
      label="Discard draft"
      busy={discard.busy}
      disabled={isSaving}
      onPress={discard.run}
    />
  );
}

interface Props extends DiscardProps {
  hasLaterDraft: boolean;
  onPublish: () => void;
}

export function DraftBar({ scope, draft, hasLaterDraft, onPublish }: Props) {
  const { unsaved, failure, past, future } = useDraft();
  const desktop = useIsDesktop();
  const hasDraft = draft.days + draft.overtaken > 0;

  function status() {
    if (failure) return desktop ? `Not saved. ${failure.message}` : 'Not saved yet';
    if (draft.days) return desktop ? `Draft saved: ${describeDraft(draft)}` : `${draft.days} in draft`;
    if (unsaved.length) return 'Saving…';
    return hasLaterDraft ? 'Later weeks are in draft' : hasDraft ? 'Check the draft' : 'All published';
  }
  return (
    <Row gap={6}>
      <IconButton icon="arrow-undo" label="Undo change" disabled={!past.length} onPress={undoStep} />
      <IconButton icon="arrow-redo" label="Redo change" disabled={!future.length} onPress={redoStep} />
      <Text
        role="status"
        aria-live="polite"
        variant="label"
        color={failure ? 'danger' : 'muted'}
        style={{ flex: 1, marginLeft: 4 }}
      >
        {status()}
      </Text>
      {desktop && hasDraft && <DiscardButton scope={scope} draft={draft} />}
      {failure ? (
        <Button size="small" label="Retry" onPress={saveEdits} />
      ) : (
        <Button
          size="small"
          icon={desktop ? 'paper-plane-outline' : undefined}
          label="Publish…"
          disabled={unsaved.length > 0 || !(hasDraft || hasLaterDraft)}
          onPress={onPublish}
        />
      )}
    </Row>
  );
}
