import { z } from 'zod';
import { storedFormat } from './format';

// These are not the contract's fields, whose limits may tighten after a value was stored.

export const id = z.guid();
export const centavos = z.int();
export const calendarDate = z.iso.date();
export const clockTime = z.iso.time({ precision: -1 });
/** Minutes since 1970 on the company's clock. */
export const minute = z.int();
export const weekday = z.enum(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
export const payFrequency = z.enum(['weekly', 'semi_monthly', 'monthly']);
/** A catalogue's key, followed by its values. The catalogue keeps every key that has been released. */
export const phrase = <Phrase extends [string, ...unknown[]]>() =>
  z.custom<Phrase>((value) => Array.isArray(value) && typeof value[0] === 'string');

export const storedIds = storedFormat('a list of ids', z.array(id));
export const storedNames = storedFormat('a list of names', z.array(z.string()));
