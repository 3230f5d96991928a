import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "../device.ts";

// By default a locked iPhone refuses the read, and background work runs while it is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** A key may hold only letters, digits, ".", "-" and "_". */
export const secrets: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
