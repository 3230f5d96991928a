import { setTimeout as wait } from "node:timers/promises";
import pg from "pg";
import { connectionSettings } from "./database.ts";

const RECONNECT_AFTER_MS = 500;

export interface Listener {
  channel: string;
  onPayload: (payload: string) => void;
  /** Whatever was announced while the connection was down is lost, so read afresh. */
  onReconnect: () => void;
  onError: (error: unknown) => void;
}

/** Keeps a LISTEN connection open until the returned function is called. */
export async function listen(
  databaseUrl: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;

  async function connect(): Promise<void> {
    client = new pg.Client(connectionSettings(databaseUrl));
    client.on("error", listener.onError);
    client.on("notification", ({ payload = "" }) => listener.onPayload(payload));
    // A failed attempt ends too, so this goes on until the database is back.
    client.once("end", () => void reconnect().catch(listener.onError));
    await client.connect();
    try {
      await client.query(`listen ${pg.escapeIdentifier(listener.channel)}`);
    } catch (error) {
      // A database that is still read-only refuses LISTEN, but leaves the connection open.
      await client.end();
      throw error;
    }
  }

  async function reconnect(): Promise<void> {
    await wait(RECONNECT_AFTER_MS, undefined, { ref: false });
    if (stopped) return;
    await connect();
    listener.onReconnect();
  }

  await connect();
  return async () => {
    stopped = true;
    await client.end();
  };
}
