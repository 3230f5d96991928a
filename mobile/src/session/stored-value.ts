import type * as z from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../device/device.ts";

/** A value on disk that screens can watch. It is null until one is saved. */
export interface StoredValue<Value> {
  store: StoreApi<Value | null>;
  get: () => Value | null;
  load: () => Promise<void>;
  save: (value: Value | null) => Promise<void>;
}

export function createStoredValue<Value>(
  disk: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const store = createStore<Value | null>(() => null);
  return {
    store,
    get: store.getState,
    async load() {
      const json: unknown = JSON.parse((await disk.getItem(key)) ?? "null");
      store.setState(schema.safeParse(json).data ?? null, true);
    },
    save(value) {
      store.setState(value, true);
      return value === null ? disk.removeItem(key) : disk.setItem(key, JSON.stringify(value));
    },
  };
}
