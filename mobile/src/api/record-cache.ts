import { DAY_MS } from "@staff-clock/core/time";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { parse, stringify } from "superjson";
import type { KeyValueStore } from "../device/device.ts";

/** Change it when a kept reply changes shape, and phones drop their copies. */
const CACHE_FORMAT = "1";
// Counted back from the newest reply, so old months go, and a long time offline drops nothing.
const DROP_UNREAD_AFTER_MS = 60 * DAY_MS;

/** The `meta` of a query whose last reply is kept on disk, to be shown with no network. */
export const KEPT_OFFLINE = { keptOffline: true };

export function createQueryClient(): QueryClient {
  // A request is always tried, and a failure is shown at once with a way to try again.
  const policy = { networkMode: "always", retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: policy, mutations: policy } });
}

export async function readAfresh(queryClient: QueryClient): Promise<void> {
  // A first read that is still on its way would be left to finish, with what may be older news.
  await queryClient.cancelQueries({ predicate: (query) => !query.isStatic() });
  await queryClient.invalidateQueries();
}

/** Restores the kept replies, and from then on saves them as they change. */
export async function keepOnDisk(queryClient: QueryClient, storage: KeyValueStore): Promise<void> {
  const persister = createAsyncStoragePersister({
    storage,
    key: "records",
    throttleTime: 0,
    serialize: stringify,
    deserialize: parse,
  });
  const cache = { queryClient, persister, buster: CACHE_FORMAT };
  // A copy that cannot be read is discarded, and fetched again.
  await Promise.allSettled([persistQueryClientRestore({ ...cache, maxAge: Infinity })]);
  // Not the library's own subscription, which would save again at every event of every query.
  queryClient.getQueryCache().subscribe((event) => {
    const isNewReply = event.type === "updated" && event.action.type === "success";
    if (!event.query.meta?.keptOffline || !(isNewReply || event.type === "removed")) return;
    void persistQueryClientSave({ ...cache, dehydrateOptions: { shouldDehydrateQuery: isKept } });
  });

  // The default would drop a reply as soon as one refresh of it failed.
  function isKept({ meta, state }: Query): boolean {
    if (!meta?.keptOffline || !state.data) return false;
    const readTimes = queryClient
      .getQueryCache()
      .getAll()
      .map((query) => query.state.dataUpdatedAt);
    return Math.max(...readTimes) - state.dataUpdatedAt < DROP_UNREAD_AFTER_MS;
  }
}
