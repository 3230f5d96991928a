import { sql } from "kysely";
import { Migrator, type Migration } from "kysely/migration";
import { readdir, readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { openDatabase } from "./database.ts";

const FOLDER = join(import.meta.dirname, "migrations");

/** Safe when several servers start at once: the Migrator takes a lock. */
export async function migrate(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl);
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest().finally(() => db.destroy());
  if (error) throw error;
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith(".sql"));
  return Object.fromEntries(files.map((file) => [basename(file, ".sql"), migrationIn(file)]));
}

function migrationIn(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(join(FOLDER, file), "utf8")).execute(db);
    },
  };
}
