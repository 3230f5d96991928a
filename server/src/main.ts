import { systemClock } from "@staff-clock/core/clock";
import { createSmtpMailer } from "./auth/mailer.ts";
import { createSigner } from "./auth/signer.ts";
import { buildServer } from "./build-server.ts";
import { openDatabase } from "./db/database.ts";
import { migrate } from "./db/migrate.ts";
import { readSettings } from "./settings.ts";
import { blame, exitWithOneLine } from "./start-failure.ts";

await start().catch(exitWithOneLine);

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const db = openDatabase(settings.DATABASE_URL);
  await migrate(db).catch(blame("the database at DATABASE_URL cannot be used"));

  const server = await buildServer({
    db,
    databaseUrl: settings.DATABASE_URL,
    signer: await createSigner(settings.SESSION_SECRET),
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    log: { level: "info" },
  });
  await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(blame("HOST and PORT cannot be listened on"));
}
