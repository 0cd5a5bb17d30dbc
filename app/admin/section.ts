import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import type { AdminScreen } from './shell/gates';

/** A link in the sidebar, for the roles that may open its screen. */
export interface Section {
  screen: AdminScreen;
  label: string;
  icon: IconName;
  color: TileColor;
  /** Screens that belong to it, though their address is not under its own. */
  alsoHolds?: string[];
  /** What else people search for when they want it. */
  alsoFoundBy?: string[];
}
