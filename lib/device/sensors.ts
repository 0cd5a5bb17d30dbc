import type { ComponentType, Ref } from 'react';
import type { TurnSide } from '@/shared/api/face-check';
import type { ReportedFix } from '@/shared/punch-place';

export interface Shot {
  uri: string;
  capturedAt: string;
}

export interface Shutter {
  /** Gives the photo's local address. The preview is a mirror, and the photo is not. */
  takePhoto(): Promise<string>;
}
export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** The side to which the person has been asked to turn. */
  turn?: TurnSide;
  onReady: () => void;
  onFail: () => void;
}

export interface SelfieCamera {
  requestPermission(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type Located = ReportedFix | 'denied' | 'unavailable';

export interface Locator {
  /** Whether `locate` would answer without asking for permission. */
  isAllowed(): Promise<boolean>;
  /**
   * Shows `isEnough` each fix that is at least as accurate as the last. Without it, the first fix is enough.
   * `stop` ends the wait with the best so far.
   */
  locate(isEnough?: (fix: ReportedFix) => boolean, stop?: AbortSignal): Promise<Located>;
}
