// Asks before the close button, a swipe or Android's back button discards typed values, and keeps files waiting.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { confirm } from '../stores/dialogs';
import { holdTypedInput } from '../stores/typedInput';
import { common } from '../strings/common';

export function useDiscardGuard(dirty: boolean): void {
  // Typing a value back to what it was must not let a waiting file close the sheet.
  const [wasEdited, setWasEdited] = useState(false);
  if (dirty && !wasEdited) setWasEdited(true);
  useEffect(() => (wasEdited ? holdTypedInput() : undefined), [wasEdited]);

  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data: { action } }) => {
    // A reset is the app's own move to the Editor or the Library, as after Apply.
    if (action.type === 'RESET') return navigation.dispatch(action);
    const discard = await confirm({ ...common.discard, destructive: true });
    if (discard && navigation.isFocused()) navigation.dispatch(action);
  });
}
