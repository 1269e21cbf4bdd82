// What the phone's menu and the browser's popover both take.
import type { IconComponent } from '../icons';
import type { IconFaceProps } from './IconButton';

export interface MenuItem {
  /** Also the item's testID in the browser. */
  id: string;
  title: string;
  icon: IconComponent;
  /** The SF Symbol that iOS shows in the icon's place. */
  symbol?: string;
  onSelect: () => void;
}

/** The icon is that of the button which opens the menu. */
export interface MenuProps extends IconFaceProps {
  /** Read by screen readers. */
  label: string;
  items: readonly MenuItem[];
  testID?: string;
}
