import type { IconName } from '@/components/ui/icon';
import type { TileColor } from '@/constants/theme';

/** A link in the sidebar. */
export interface Section {
  screen: keyof ReactNavigation.RootParamList;
  label: string;
  icon: IconName;
  color: TileColor;
}
