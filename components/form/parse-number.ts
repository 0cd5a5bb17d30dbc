const NUMBER = /^[-+]?(?=\.?\d)([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d*)?$/;

/** Reads `1,000`, `.5` and `+2`. A comma that doesn't group thousands makes it no number. */
export const parseNumber = (text: string) => (NUMBER.test(text.trim()) ? Number(text.replaceAll(',', '')) : undefined);
