/** A phone's three stores. They outlive the app, which may be killed just before any write. */
export function aDisk(onStored) {
  const [secrets, storage, outbox] = [new Map(), new Map(), new Map()];

  function storeOf(items, app) {
    async function write(change) {
      if (app.writesLeft === 0) app.isKilled = true;
      // A killed app gets no error to handle. It just never goes on.
      if (app.isKilled) return new Promise(() => {});
      app.writesLeft -= 1;
      change();
    }
    return {
      getItem: async (key) => items.get(key) ?? null,
      setItem: (key, value) => write(() => items.set(key, value)),
      removeItem: (key) => write(() => items.delete(key)),
    };
  }

  function outboxStoreOf(app) {
    const { setItem, removeItem } = storeOf(outbox, app);
    return {
      readAll: async () => [...outbox.values()],
      put: (id, text) => setItem(id, text).then(() => onStored(JSON.parse(text))),
      remove: removeItem,
    };
  }

  return {
    entries: () => [...outbox.values()].map((text) => JSON.parse(text)),
    storesFor: (app) => ({
      secrets: storeOf(secrets, app),
      storage: storeOf(storage, app),
      outboxStore: outboxStoreOf(app),
    }),
  };
}
