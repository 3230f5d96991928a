import type { Clock } from "@staff-clock/core/clock";
import { addAccountRoutes } from "./account/routes.ts";
import type { Mailer } from "./auth/mailer.ts";
import { addAuthRoutes } from "./auth/routes.ts";
import { createSigner } from "./auth/signer.ts";
import type { Db } from "./db/database.ts";
import { createHttpServer, type Server } from "./http/create-http-server.ts";
import { addHealthRoute } from "./http/health.ts";
import type { LogSettings } from "./http/logging.ts";
import { addMemberRoutes } from "./members/routes.ts";
import { addReportRoutes } from "./reports/routes.ts";
import { addScanRoutes } from "./scans/routes.ts";
import type { Services } from "./services.ts";
import { addShiftRoutes } from "./shifts/routes.ts";
import { addStreamRoute } from "./stream/routes.ts";
import { addTagRoutes } from "./tags/routes.ts";
import { addWorkplaceRoutes } from "./workplaces/routes.ts";

export interface ServerParts {
  db: Db;
  /** LISTEN needs a connection of its own. */
  databaseUrl: string;
  secret: string;
  clock: Clock;
  mailer: Mailer;
  log: LogSettings;
}

export async function buildServer(parts: ServerParts): Promise<Server> {
  const { db, clock, mailer } = parts;
  const services: Services = { db, clock, mailer, signer: await createSigner(parts.secret) };
  const server = await createHttpServer(services, parts.log);

  addHealthRoute(server, services);
  addAuthRoutes(server, services);
  addAccountRoutes(server, services);
  addWorkplaceRoutes(server, services);
  addMemberRoutes(server, services);
  addTagRoutes(server, services);
  addScanRoutes(server, services);
  addShiftRoutes(server, services);
  addReportRoutes(server, services);
  await addStreamRoute(server, services, parts.databaseUrl);
  return server;
}
