import { Text } from '@/components/ui/text';
import type { RequestInContext } from '@/shared/api/requests';
import { formatRange } from '@/shared/format';
import { t } from '@/shared/translate';
import { Inset } from './day-changes';

export function AlsoAway({ named, more }: NonNullable<RequestInContext['alsoAway']>) {
  return (
    <Inset title={t('Who else is away')}>
      {!named.length && <Text>{t('Nobody who works with them is away on these days.')}</Text>}
      {named.map(({ name, pending, ...dates }, index) => (
        <Text key={index} variant="strong">
          {pending
            ? t('{{name}} has asked to be away on {{dates}}.', { name, dates: formatRange(dates) })
            : t('{{name}} is away on {{dates}}.', { name, dates: formatRange(dates) })}
        </Text>
      ))}
      {more > 0 && <Text variant="caption">{t('The list leaves out {{more}} more.', { more })}</Text>}
    </Inset>
  );
}
