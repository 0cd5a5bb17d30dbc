/** A phone's screen reader follows a modal by itself. */
export function useDialogFocus(_bodyId: string) {}
