// The default store, unlike one from createAsyncStorage, excludes itself from iCloud backup.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const flagStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  clear: () => AsyncStorage.clear(),
};
