import { openDatabase } from "@staff-clock/server/db/database";
import { sql, type QueryResult, type RawBuilder } from "kysely";
import { userInfo } from "node:os";

/** Where development, tests and benchmarks make their own databases. */
function postgresUrl(): string {
  const role = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL || `postgres://${role}@127.0.0.1:5432/postgres`;
}

export function urlOfDatabase(name: string): string {
  const url = new URL(postgresUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function listDatabases(): Promise<string[]> {
  const { rows } = await administer(sql<{ name: string }>`select datname as name from pg_database`);
  return rows.map(({ name }) => name);
}

export async function createDatabase(name: string, template = "template0"): Promise<void> {
  await administer(
    sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(sql`drop database if exists ${sql.id(name)} with (force)`);
}

async function administer<Row>(statement: RawBuilder<Row>): Promise<QueryResult<Row>> {
  const db = openDatabase(postgresUrl());
  return statement.execute(db).finally(() => db.destroy());
}
