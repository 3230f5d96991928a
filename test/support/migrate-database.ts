// A script of its own, because Jest cannot load a module that uses import.meta.
import { openDatabase } from "@staff-clock/server/db/database";
import { migrate } from "@staff-clock/server/db/migrate";
import { urlOfDatabase } from "../../dev/local-database.ts";

const db = openDatabase(urlOfDatabase(process.argv[2]));
await migrate(db).finally(() => db.destroy());
