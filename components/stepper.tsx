import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { t } from '@/shared/translate';

interface Props {
  noun: string;
  /** Names the one that is shown. */
  label?: string;
  atFirst?: boolean;
  atLast?: boolean;
  onStep: (step: -1 | 1) => unknown;
}

/** Moves to the previous or the next of something. */
export function Stepper({ noun, label, atFirst, atLast, onStep }: Props) {
  return (
    <Row gap={8}>
      <IconButton
        icon="chevron-back"
        label={t('Previous {{noun}}', { noun })}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      {label && (
        <Text role="status" variant="label" figures>
          {label}
        </Text>
      )}
      <IconButton
        icon="chevron-forward"
        label={t('Next {{noun}}', { noun })}
        disabled={atLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
