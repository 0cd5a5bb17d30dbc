import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { Declined } from './confirm';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

const SHOWN_MS = { success: 2500, error: 7000 };
type Kind = keyof typeof SHOWN_MS;

/** Held apart from the toast that shows it, so that it outlasts the dialog in which it was raised. */
export const useNotice = create<{ notice?: { kind: Kind; text: string; until: number } }>(() => ({}));

function show(kind: Kind, text: string) {
  useNotice.setState({ notice: { kind, text, until: Date.now() + SHOWN_MS[kind] } });
  // A phone's screen reader, unlike a browser's, reads nothing out for a role.
  AccessibilityInfo.announceForAccessibility(text);
}

export const showDone = (text: string) => show('success', text);
export function showError(error: unknown) {
  if (!(error instanceof Declined)) show('error', messageOf(error));
}
export const clearNotice = () => useNotice.setState({ notice: undefined });
