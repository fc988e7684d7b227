import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

/** Shows `children` at the end of the screen's header while it is mounted. */
export function HeaderAction({ children }: { children: ReactNode }): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}
