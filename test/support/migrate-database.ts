// A script of its own, because Jest cannot load a module that uses import.meta.
import { openJobs } from "@staff-clock/server/db/jobs";
import { migrate } from "@staff-clock/server/db/migrate";
import { urlOfDatabase } from "../../dev/local-database.ts";

const databaseUrl = urlOfDatabase(process.argv[2]);
await migrate(databaseUrl);
// The job queue makes its own tables when it first starts.
const jobs = await openJobs(databaseUrl);
await jobs.stop();
