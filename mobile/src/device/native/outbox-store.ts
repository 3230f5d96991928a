import { openDatabaseSync, type SQLiteDatabase } from "expo-sqlite";
import type { OutboxStore } from "../device.ts";

// A commit waits for the disk. On iOS that takes fullfsync as well.
const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  CREATE TABLE IF NOT EXISTS outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entry TEXT NOT NULL
  );`;
const READ_ALL = "SELECT entry FROM outbox ORDER BY position";
const PUT = `
  INSERT INTO outbox (id, entry) VALUES (?, ?)
  ON CONFLICT (id) DO UPDATE SET entry = excluded.entry`;
const REMOVE = "DELETE FROM outbox WHERE id = ?";

/** Uses the synchronous calls, so that writes land in the order in which they were made. */
export function createOutboxStore(): OutboxStore {
  let opened: SQLiteDatabase | undefined;

  // Opened on first use, so that a full disk fails one call and not the start of the app.
  function database(): SQLiteDatabase {
    opened ??= openDatabase();
    return opened;
  }

  return {
    async readAll() {
      const rows = database().getAllSync<{ entry: string }>(READ_ALL);
      return rows.map((row) => row.entry);
    },
    async put(id, entry) {
      database().runSync(PUT, id, entry);
    },
    async remove(id) {
      database().runSync(REMOVE, id);
    },
  };
}

function openDatabase(): SQLiteDatabase {
  const database = openDatabaseSync("outbox.db");
  database.execSync(SET_UP);
  return database;
}
