import { quantity } from '@/shared/api/pay-items';
import { amount } from '@/shared/contract/fields';
import { type Filled, optionReader, readAmount, textOf, Unreadable } from './cells';
import { amountField, dateField, field, fieldsReadBy } from './fields';
import { PERSON_FIELDS } from './pay-item-fields';

/** People write a quantity as they do an amount, with a unit in place of the peso sign. */
function readQuantity(cell: Filled) {
  const hundredths = readAmount(
    typeof cell === 'number' ? cell : textOf(cell).replace(/ ?(pcs?|pieces?|units?)\.?$/i, ''),
  );
  return hundredths instanceof Unreadable
    ? new Unreadable('Write a number with at most two decimals, such as 80.')
    : hundredths / 100;
}

const quantityField = fieldsReadBy(readQuantity, 'number');

export interface EnteredItem {
  id: string;
  name: string;
  figure: 'quantity' | 'amount';
}

/** A file has a row for each figure, or else a column for each item, under the item's id. */
export function quantityFields(items: EnteredItem[]) {
  const columns = items.map(({ id, name, figure }) => [
    id,
    { ...(figure === 'amount' ? amountField(name, [], amount) : quantityField(name, [], quantity)), unlisted: true },
  ]);
  const readItem = optionReader(Object.fromEntries(items.map(({ id, name }) => [id, name])));
  return {
    ...PERSON_FIELDS,
    payItemId: field('Pay item', /(pay)?item(name)?|piecerateitem|operation|product/, readItem),
    date: dateField('Date', /(work|production|sales?)date|date(worked|earned|made)/),
    quantity: quantityField(
      'Quantity',
      [/qty|pieces|pcs|units|output|noof(pieces|pcs|units)/, /count|total(qty|quantity|pieces|pcs)/],
      quantity,
    ),
    amount: amountField('Amount', [/totalamount|amountearned/, /commission|incentive/], amount),
    ...(Object.fromEntries(columns) as object),
  };
}
