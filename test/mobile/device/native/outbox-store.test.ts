import { openDatabaseSync } from "expo-sqlite";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";
import { createOutboxStore } from "../../../../mobile/src/device/native/outbox-store.ts";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));

const SYNCHRONOUS_FULL = 2;

let folder;
let connections;

// Node's SQLite stands in for the phone's, so the SQL really runs.
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), "outbox-"));
  connections = [];
  openDatabaseSync.mockImplementation((name) => {
    const connection = new DatabaseSync(path.join(folder, name));
    connections.push(connection);
    return {
      execSync: (sql) => connection.exec(sql),
      runSync: (sql, ...params) => connection.prepare(sql).run(...params),
      getAllSync: (sql, ...params) => connection.prepare(sql).all(...params),
    };
  });
});

afterEach(() => {
  for (const connection of connections) connection.close();
  rmSync(folder, { recursive: true });
});

test("entries are read in the order in which they were put", async () => {
  const store = createOutboxStore();

  await Promise.all([store.put("z", "in"), store.put("a", "out"), store.put("m", "exit")]);

  expect(await store.readAll()).toEqual(["in", "out", "exit"]);
});

test("a replaced entry keeps its place", async () => {
  const store = await aStoreWith({ a: "in", b: "out" });

  await store.put("a", "in, tried once");

  expect(await store.readAll()).toEqual(["in, tried once", "out"]);
});

test("removing an entry leaves the others", async () => {
  const store = await aStoreWith({ a: "in", b: "out" });

  await store.remove("a");

  expect(await store.readAll()).toEqual(["out"]);
});

test("a new entry does not take a removed one's place", async () => {
  const store = await aStoreWith({ a: "in", b: "out" });
  await store.remove("a");

  await store.put("c", "in again");

  expect(await store.readAll()).toEqual(["out", "in again"]);
});

test("entries outlive a restart of the app", async () => {
  await aStoreWith({ a: "in" });

  expect(await createOutboxStore().readAll()).toEqual(["in"]);
});

test("a write waits for the disk", async () => {
  await aStoreWith({ a: "in" });

  const [connection] = connections;
  expect(connection.prepare("PRAGMA synchronous").get().synchronous).toBe(SYNCHRONOUS_FULL);
  expect(connection.prepare("PRAGMA fullfsync").get().fullfsync).toBe(1);
});

test("a database that cannot be opened fails one write, and is tried again for the next", async () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });
  const store = createOutboxStore();
  await expect(store.put("a", "in")).rejects.toThrow("disk is full");

  await store.put("a", "in");

  expect(await store.readAll()).toEqual(["in"]);
});

async function aStoreWith(entries) {
  const store = createOutboxStore();
  for (const [id, entry] of Object.entries(entries)) await store.put(id, entry);
  return store;
}
