import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { isUnsent } from '@/lib/punch/deadline';
import { trueTimeOf, useOutbox } from '@/lib/punch/outbox';
import { PUNCH_TYPES } from '@/shared/api/punches';
import { formatInstant } from '@/shared/format';
import { plural, t } from '@/shared/translate';

/** A device that HR has released may never sign in again, so this is the only place where their times can be read. */
export function UnsentPunches() {
  const unsent = useOutbox().queued.filter(isUnsent);
  if (!unsent.length) return null;
  return (
    <Banner
      tone="warning"
      title={plural(unsent.length, '{{count}} punch not sent yet', '{{count}} punches not sent yet')}
      message={t(
        'They are sent when the person who made them signs in here. If you now use another device, file these times there as missed punches.',
      )}
    >
      {unsent.map((punch) => (
        <Text key={punch.id} variant="label">
          {t(PUNCH_TYPES[punch.facts.type])}: {formatInstant(trueTimeOf(punch))}
        </Text>
      ))}
    </Banner>
  );
}
