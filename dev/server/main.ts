import cors from "@fastify/cors";
import { systemClock } from "@staff-clock/core/clock";
import { buildServer } from "@staff-clock/server/build-server";
import { startChores } from "@staff-clock/server/chores";
import { migrate } from "@staff-clock/server/db/migrate";
import { openServices } from "@staff-clock/server/services";
import { blame, exitWithOneLine } from "@staff-clock/server/start-failure";
import { seedDemoCafe } from "../demo/seed.ts";
import { createDatabase, listDatabases, urlOfDatabase } from "../local-database.ts";
import { settings } from "../settings.ts";
import { createInbox } from "./inbox.ts";
import { addDevRoutes } from "./routes.ts";

const SECRET = "for development only, and known to everyone";
const OPERATOR = { name: "Demo operator", contact: "operator@example.com" };
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"];

await start().catch(exitWithOneLine);

async function start(): Promise<void> {
  await createOwnDatabase().catch(
    blame("PostgreSQL cannot be reached; start it or set DATABASE_URL"),
  );
  const databaseUrl = urlOfDatabase(settings.DEV_DATABASE);
  await migrate(databaseUrl);

  const inbox = createInbox();
  const { mailer, push } = inbox;
  const services = await openServices({ databaseUrl, clock: systemClock, mailer, push }, SECRET);
  const server = await buildServer(services, { log: { level: "warn" }, operator: OPERATOR });
  await server.register(cors, { origin: PREVIEW_ORIGIN, methods: METHODS });
  addDevRoutes(server, services, inbox);

  await seedDemoCafe(services);
  await startChores(services);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`Ready. Open http://localhost:${settings.PREVIEW_PORT}; each tab is a phone.`);
}

async function createOwnDatabase(): Promise<void> {
  const names = await listDatabases();
  if (!names.includes(settings.DEV_DATABASE)) await createDatabase(settings.DEV_DATABASE);
}
