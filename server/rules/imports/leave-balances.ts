import { roundDays } from '@/server/rules/requests/leave-credits';
import { type Filled, optionReader, type Read, squashed, textOf, Unreadable } from './cells';
import { dateField, field } from './fields';
import { PERSON_FIELDS } from './pay-item-fields';

const MOST_DAYS = 999;

function readDays(cell: Filled): Read<number> {
  const text = textOf(cell)
    .replace(/ ?days?$/i, '')
    .replace(/^\((.+)\)$|^[−–](.+)$/, '-$1$2')
    .replace(/ ?½$|(^| )1\/2$/, '.5')
    // With three decimals, a comma could as well mark thousands.
    .replace(/,(?=\d\d?$)/, '.');
  if (!/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(text))
    return new Unreadable('Write a number of days, such as 7.5.');
  const days = roundDays(Number(text));
  return Math.abs(days) <= MOST_DAYS ? days : new Unreadable(`A balance is at most ${MOST_DAYS} days.`);
}

interface Named {
  id: string;
  name: string;
}

const initialsOf = (name: string) =>
  name
    .split(' ')
    .map((word) => squashed(word).slice(0, 1))
    .join('');

/** `Vacation leave` is also written `Vacation` and `VL`, unless that could mean another type. */
function spellingsOf(type: Named, types: Named[]) {
  const shortForms = ({ name }: Named) => {
    const stem = name.replace(/ leaves?$/i, '');
    return [squashed(stem), `${squashed(stem)}leave`, initialsOf(`${stem} leave`)];
  };
  const others = types.filter((other) => other !== type).flatMap(shortForms);
  return [squashed(type.name), ...shortForms(type).filter((form) => !others.includes(form))].join('|');
}

const BALANCE_WORDS = '(balances?|bal|credits?|days|left|remaining|available|unused)';

/** A file has a column for each leave type, under the type's id, or else a row for each with `leaveTypeId` and `days`. */
export function leaveBalanceFields(types: Named[]) {
  const spelled = types.map((type) => ({ ...type, spellings: spellingsOf(type, types) }));
  const readType = optionReader(
    Object.fromEntries(types.map(({ id, name }) => [id, name])),
    Object.fromEntries(spelled.map(({ id, spellings }) => [id, new RegExp(`^(${spellings})$`)])),
  );
  const columns = spelled.map(({ id, name, spellings }) => [
    id,
    field(name, new RegExp(`${BALANCE_WORDS}?(${spellings})${BALANCE_WORDS}{0,3}`), readDays, 'number'),
  ]);
  return {
    ...PERSON_FIELDS,
    ...(Object.fromEntries(columns) as object),
    date: dateField('As of', /(balance)?as(of|at)(date)?|(balance)?date/),
    leaveTypeId: { ...field('Leave type', /leave|(leave)?(type|kind|code|name)(ofleave)?/, readType), unlisted: true },
    days: {
      ...field('Balance', new RegExp(`(leave)?${BALANCE_WORDS}(in)?${BALANCE_WORDS}?`), readDays, 'number'),
      unlisted: true,
    },
  };
}
