import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';

/** A link in the sidebar. */
export interface Section {
  screen: keyof ReactNavigation.RootParamList;
  label: string;
  icon: IconName;
  color: TileColor;
  /** Screens that belong to it, though their address is not under its own. */
  alsoHolds?: string[];
  /** What else people search for when they want it. */
  alsoFoundBy?: string[];
}
