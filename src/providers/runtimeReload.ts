import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

/**
 * Returns the function that the root component calls on each mount. On Android a second mount in
 * one runtime means a new Activity. expo-speech shut its engine down with the previous one and
 * never creates another, so callouts would be silent until the runtime reloads.
 */
export function createRootMountHandler(): () => void {
  let hasMounted = false;
  return function handleRootMount() {
    if (hasMounted && Platform.OS === 'android') void reloadAppAsync('Recreate the speech engine');
    hasMounted = true;
  };
}
