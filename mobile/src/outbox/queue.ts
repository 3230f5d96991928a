import { createStore, type StoreApi } from "zustand/vanilla";
import type { OutboxStore } from "../device/device.ts";
import { entrySchema, type Entry } from "./entries.ts";

/** The entries on disk, oldest first, of everyone who has used this phone. */
export interface Queue {
  store: StoreApi<Entry[]>;
  load: () => Promise<void>;
  put: (entry: Entry) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function createQueue(disk: OutboxStore): Queue {
  const store = createStore<Entry[]>(() => []);

  async function load(): Promise<void> {
    const texts = await disk.readAll();
    const entries = texts.map((text) => entrySchema.parse(JSON.parse(text)));
    store.setState(entries, true);
  }

  return {
    store,
    load,
    put: (entry) => disk.put(entry.id, JSON.stringify(entry)).then(load),
    remove: (id) => disk.remove(id).then(load),
  };
}
