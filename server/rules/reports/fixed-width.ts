/** How a shorter value is brought to its field's width. */
const FILLS = {
  exact: (text: string) => text,
  zeros: (text: string, width: number) => text.padStart(width, '0'),
  left: (text: string, width: number) => text.padEnd(width),
  right: (text: string, width: number) => text.padStart(width),
};
export type Fill = keyof typeof FILLS;

/** What doesn't fit is given to `onFault`, and never cut. */
export function atWidth(
  text: string,
  { label, width, fill }: { label: string; width: number; fill: Fill },
  onFault: (message: string) => void,
) {
  const filled = FILLS[fill](text, width);
  if (text && filled.length !== width)
    onFault(
      `The ${label} has ${text.length} characters, and this file ${fill === 'exact' ? 'needs' : 'has room for'} ${width}.`,
    );
  return filled;
}
