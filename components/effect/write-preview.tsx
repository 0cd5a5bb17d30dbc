import { Banner } from '@/components/ui/banner';
import { Stack } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { QueryView, type Readable } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Progress } from '@/shared/contract/follow-job';
import type { LastLook } from '@/shared/contract/preview';
import { countOf } from '@/shared/format';
import { EffectView } from './effect-view';

/** What is odd about a write, and what it does to pay. */
export function LastLookView({ look: { questions, effect } }: { look: LastLook }) {
  return (
    <>
      {questions.length > 0 && <Banner tone="warning" message={questions.map(({ message }) => message).join('\n\n')} />}
      {effect && effect.affected > 0 && <EffectView effect={effect} />}
    </>
  );
}

export function MeasuringProgress({ progress }: { progress: Progress }) {
  return (
    <Stack gap={8}>
      <Text>Comparing the pay of {countOf(progress.total, 'person', 'people')}, before and after.</Text>
      <ProgressBar label="People compared" {...progress} />
    </Stack>
  );
}

/** Shows in place the effect that `usePreviewedWrite` has measured. */
export function WritePreview({ look }: { look: { query: Readable<LastLook>; progress?: Progress } }) {
  if (look.progress) return <MeasuringProgress progress={look.progress} />;
  return (
    <QueryView query={look.query}>
      {(preview) => (
        <>
          <LastLookView look={preview} />
          {preview.effect?.affected === 0 && <Banner message="This changes no posted pay and nobody’s next payslip." />}
        </>
      )}
    </QueryView>
  );
}
