import { Text } from '@/components/ui/text';
import type { RequestInContext } from '@/shared/api/requests';
import { formatRange } from '@/shared/format';
import { Inset } from './day-changes';

export function AlsoAway({ named, more }: NonNullable<RequestInContext['alsoAway']>) {
  return (
    <Inset title="Who else is away">
      {!named.length && <Text>Nobody who works with them is away on these days.</Text>}
      {named.map(({ name, pending, ...dates }, index) => (
        <Text key={index} variant="strong">
          {pending
            ? `${name} has asked to be away on ${formatRange(dates)}.`
            : `${name} is away on ${formatRange(dates)}.`}
        </Text>
      ))}
      {more > 0 && <Text variant="caption">{`The list leaves out ${more} more.`}</Text>}
    </Inset>
  );
}
