import { useNavigation } from '@react-navigation/native';

/** Returns a function that resolves when the calling screen next gains focus. Call it after opening another screen. */
export function useWaitForFocus(): () => Promise<void> {
  const navigation = useNavigation();
  return () =>
    new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
}
