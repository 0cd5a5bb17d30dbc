import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { t } from '@/shared/translate';
import { Declined } from './confirm';

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : t('Something went wrong. Try again.');

const SHOWN_MS = { success: 2500, error: 7000 };
const SHOWN_WITH_ACTION_MS = 10_000;
type Kind = keyof typeof SHOWN_MS;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Notice {
  kind: Kind;
  text: string;
  action?: NoticeAction;
  /** Unset until it first shows. */
  until?: number;
}

/** Held apart from the toast that shows it, so that it outlasts the dialog in which it was raised. */
export const useNotice = create<{ notice?: Notice }>(() => ({}));

/** Its time starts when this is first asked, so that a slow phone can't spend it on drawing the next screen. */
export function timeLeftFor(notice: Notice) {
  const now = Date.now();
  notice.until ??= now + (notice.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS[notice.kind]);
  return notice.until - now;
}

function show(kind: Kind, text: string, action?: NoticeAction) {
  useNotice.setState({ notice: { kind, text, action } });
  // A phone's screen reader, unlike a browser's, reads nothing out for a role.
  AccessibilityInfo.announceForAccessibility(text);
}

export const showDone = (text: string, action?: NoticeAction) => show('success', text, action);
export function showError(error: unknown) {
  if (!(error instanceof Declined)) show('error', messageOf(error));
}
export const clearNotice = () => useNotice.setState({ notice: undefined });
