/**
 * For each key, the function that words its values. Values are numbers, dates, codes and users' own text, and never
 * Tapat's words, so that a second catalogue can say the same in another language.
 */
type Catalogue = Record<string, (...values: never[]) => unknown>;

/**
 * A key of a catalogue, followed by the values that it takes. Posted payslips store phrases, so a key that has been
 * released stays, and so does the order of its values.
 */
export type Phrase<Entries extends Catalogue> = {
  [Key in keyof Entries]: [key: Key, ...values: Parameters<Entries[Key]>];
}[keyof Entries];

/** Gives the function that words a catalogue's phrases. */
export const wordingBy =
  <Entries extends Catalogue>(catalogue: Entries) =>
  ([key, ...values]: Phrase<Entries>) =>
    catalogue[key]!(...values) as ReturnType<Entries[keyof Entries]>;

/** A phrase as the API gives it. */
export const keyAndValues = ([key, ...values]: [string, ...unknown[]]) => ({ key, values });
