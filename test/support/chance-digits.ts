const CHANCE_DIGITS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\b(?=\d*[a-f])[\da-f]{16,}|T\d\d:\d\d:[\d.]+/g;

/** Ids, digests and instants differ from run to run, so their digits could spell a number that a test looks for. */
export const withoutChanceDigits = (text) => text.replace(CHANCE_DIGITS, '#');
