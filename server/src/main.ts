import { systemClock } from "@staff-clock/core/clock";
import { createSmtpMailer } from "./auth/mailer.ts";
import { buildServer } from "./build-server.ts";
import { startChores } from "./chores.ts";
import { migrate } from "./db/migrate.ts";
import { createExpoPush } from "./notifications/expo-push.ts";
import { openServices } from "./services.ts";
import { readSettings } from "./settings.ts";
import { blame, exitWithOneLine } from "./start-failure.ts";

await start().catch(exitWithOneLine);

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL).catch(blame("the database at DATABASE_URL cannot be used"));

  const adapters = {
    databaseUrl: settings.DATABASE_URL,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: createExpoPush(settings.EXPO_ACCESS_TOKEN),
  };
  const services = await openServices(adapters, settings.SESSION_SECRET);
  const server = await buildServer(services, { level: "info" });
  await startChores(services);
  await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame("HOST and PORT cannot be listened on"));
}
