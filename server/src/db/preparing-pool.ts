import { memoize } from "es-toolkit";
import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely";
import { hash } from "node:crypto";
import type pg from "pg";

const nameOf = memoize((text: string) => hash("sha1", text));

/**
 * Names each statement after its text, which makes PostgreSQL plan it once per connection.
 * Kysely has no option for this, and planning our short queries costs more than running them.
 */
export function preparingPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: () => pool.connect().then(preparingClient),
    end: () => pool.end(),
  };
}

function preparingClient(client: pg.PoolClient): PostgresPoolClient {
  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== "string") throw new Error("Cursors are not supported.");
    // A migration has no values, and its several statements cannot be prepared as one.
    if (values.length === 0) return client.query(text);
    return client.query({ name: nameOf(text), text }, [...values]);
  }

  return { query, release: (destroy) => client.release(destroy) };
}
