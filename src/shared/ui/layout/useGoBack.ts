import { router, useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. A double tap does not close the next one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) router.back();
  };
}
