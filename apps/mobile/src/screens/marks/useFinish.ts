// Closes a sheet once its action has worked.
import { useNavigation } from '@react-navigation/native';
import { goTo } from '../../stores/routing';

/** `action` tells whether it worked. */
export type Finish = (action: () => boolean) => void;

export function useFinish(): Finish {
  const navigation = useNavigation();
  // A second tap can land while the sheet slides away.
  return (action) => void (navigation.isFocused() && action() && goTo('Editor'));
}
