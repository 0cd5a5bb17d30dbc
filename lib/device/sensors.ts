import type { ComponentType, Ref } from 'react';
import type { TurnSide } from '@/shared/api/face-check';
import type { Fix } from '@/shared/geofence';

export interface Shot {
  uri: string;
  capturedAt: string;
}

export interface Shutter {
  /** Gives the photo's local address. */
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

export const LOCATION_DEADLINE_MS = 20_000;

export interface Locator {
  /** Whether `locate` would answer without asking for permission. */
  isAllowed(): Promise<boolean>;
  locate(): Promise<Fix | 'denied' | 'unavailable'>;
}
