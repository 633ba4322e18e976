import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  // A phone runs one copy of the app.
  claim: async () => {},
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text),
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
