export function Nudges() {
  return null;
}
