// Asks before the close button, a swipe or Android's back button discards typed values.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../stores/dialogs';
import { common } from '../strings/common';

export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data: { action } }) => {
    // A reset is the app's own move to the Editor or the Library, as after Apply.
    if (action.type === 'RESET') return navigation.dispatch(action);
    const discard = await confirm({ ...common.discard, destructive: true });
    if (discard && navigation.isFocused()) navigation.dispatch(action);
  });
}
