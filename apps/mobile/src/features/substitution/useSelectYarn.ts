import { StackActions, useNavigation } from '@react-navigation/native';

import { useStoredValue } from '../../hooks/useStoredValue';
import { LAST_ORIGINAL_YARN, type OriginalYarn } from './originalYarn';

/** Returns a function that remembers the yarn to replace and shows its substitutes. */
export function useSelectYarn(): (yarn: OriginalYarn) => void {
  const navigation = useNavigation();
  const [, setLastYarn] = useStoredValue(LAST_ORIGINAL_YARN);
  return (selectedYarn) => {
    setLastYarn(selectedYarn);
    navigation.dispatch(StackActions.popTo('Substitution', { selectedYarn }, { merge: true }));
  };
}
