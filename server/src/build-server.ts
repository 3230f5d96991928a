import { addAccountRoutes } from "./account/routes.ts";
import { addAuthRoutes } from "./auth/routes.ts";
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

export interface ServerParts extends Services {
  /** LISTEN needs a connection of its own. */
  databaseUrl: string;
  log: LogSettings;
}

export async function buildServer({ databaseUrl, log, ...services }: ServerParts): Promise<Server> {
  const server = await createHttpServer(services, log);

  addHealthRoute(server, services);
  addAuthRoutes(server, services);
  addAccountRoutes(server, services);
  addWorkplaceRoutes(server, services);
  addMemberRoutes(server, services);
  addTagRoutes(server, services);
  addScanRoutes(server, services);
  addShiftRoutes(server, services);
  addReportRoutes(server, services);
  await addStreamRoute(server, services, databaseUrl);
  return server;
}
