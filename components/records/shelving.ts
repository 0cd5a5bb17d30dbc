/** The words for putting a record out of sight, and for bringing it back. */
export const ARCHIVING = {
  action: 'Archive',
  done: 'Archived',
  undo: 'Restore',
  undone: 'Restored',
  advice: 'Archive it to hide it from lists and keep its history.',
};
export type Shelving = typeof ARCHIVING;
