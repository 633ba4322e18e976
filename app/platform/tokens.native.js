import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// The overnight check runs while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens = {
  get: async (ref) => JSON.parse(await getItemAsync(ref, OPTIONS)),
  set: (ref, pair) => setItemAsync(ref, JSON.stringify(pair), OPTIONS),
  remove: (ref) => deleteItemAsync(ref, OPTIONS),
};
