import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';
import type { Permission } from '@/shared/access';
import type { AdminScreen } from './shell/gates';

/** A link in the sidebar, for the roles that may open its screen. */
export interface Section {
  screen: AdminScreen;
  label: string;
  /** In place of a label that names something which a role can't do. */
  forReaders?: { without: Permission; label: string };
  icon: IconName;
  color: TileColor;
  /** Screens that belong to it, though their address is not under its own. */
  alsoHolds?: string[];
  /** What else people search for when they want it. */
  alsoFoundBy?: string[];
}
