// sessionStorage belongs to one tab, which is what makes two tabs two phones.
import type { KeyValueStore, OutboxStore } from "@staff-clock/mobile/device/device.ts";
import * as z from "zod";

const OUTBOX_KEY = "outbox";

export const tabStorage: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const tabOutboxStore: OutboxStore = {
  readAll: async () => Object.values(readOutbox()),
  put: writeEntry,
  remove: (id) => writeEntry(id, undefined),
};

function readOutbox(): Record<string, string> {
  const json: unknown = JSON.parse(sessionStorage.getItem(OUTBOX_KEY) ?? "{}");
  return z.record(z.string(), z.string()).parse(json);
}

async function writeEntry(id: string, entry: string | undefined): Promise<void> {
  sessionStorage.setItem(OUTBOX_KEY, JSON.stringify({ ...readOutbox(), [id]: entry }));
}
