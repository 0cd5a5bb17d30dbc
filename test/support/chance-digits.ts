const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const DIGEST = /\b(?=\d*[a-f])[\da-f]{16,}/;
const TIME_OF_DAY = /T\d\d:\d\d:[\d.]+/;
const ISSUED_CODE = /"(code|pin)":"\d+"/;
const CHANCE_DIGITS = new RegExp([ID, DIGEST, TIME_OF_DAY, ISSUED_CODE].map(({ source }) => source).join('|'), 'g');

/** These differ from run to run, so their digits could spell a number that a test looks for. */
export const withoutChanceDigits = (text) => text.replace(CHANCE_DIGITS, '#');
