// The song menu's way to the credits.
import type { MenuItem } from '../../components/common';
import { TypeIcon } from '../../components/icons';
import { goTo } from '../../stores/routing';
import { creditsText } from '../../strings/credits';

export const CREDITS_MENU_ITEM: MenuItem = {
  id: 'menu-credits',
  title: creditsText.title,
  icon: TypeIcon,
  symbol: 'textformat',
  onSelect: () => goTo('Credits'),
};
