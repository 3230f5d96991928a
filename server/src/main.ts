import { systemClock } from "@staff-clock/core/clock";
import { SECOND_MS } from "@staff-clock/core/time";
import closeWithGrace from "close-with-grace";
import { createSmtpMailer } from "./auth/mailer.ts";
import { buildServer } from "./build-server.ts";
import { startChores } from "./chores.ts";
import { migrate } from "./db/migrate.ts";
import { createExpoPush } from "./notifications/expo-push.ts";
import { openServices } from "./services.ts";
import { operatorIn, readSettings } from "./settings.ts";
import { blame, exitWithOneLine } from "./start-failure.ts";

const SHUTDOWN_LIMIT_MS = 25 * SECOND_MS;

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
  const server = await buildServer(services, {
    log: { level: "info" },
    trustProxy: settings.TRUST_PROXY,
    operator: operatorIn(settings),
  });
  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err }) => {
    if (err) server.log.error({ err }, "stopping after an unexpected error");
    await server.close();
  });
  await startChores(services);
  await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame("HOST and PORT cannot be listened on"));
}
