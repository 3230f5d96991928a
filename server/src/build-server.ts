import { addAccountRoutes } from "./account/routes.ts";
import { addApprovalRoutes } from "./approvals/routes.ts";
import { addAuthRoutes } from "./auth/routes.ts";
import { addChangeRoutes } from "./changes/routes.ts";
import { createHttpServer, type HttpSettings, type Server } from "./http/create-http-server.ts";
import { addHealthRoute } from "./http/health.ts";
import { startMovedMailWorker } from "./members/moved-mail.ts";
import { addMemberRoutes } from "./members/routes.ts";
import { startPushWorkers } from "./notifications/push-worker.ts";
import { addNotificationRoutes } from "./notifications/routes.ts";
import type { Operator } from "./pages/page.ts";
import { publicPages } from "./pages/routes.ts";
import { addPayRuleRoutes } from "./pay-rules/routes.ts";
import { addReportRoutes } from "./reports/routes.ts";
import { addRequestRoutes } from "./requests/routes.ts";
import { addScanRoutes } from "./scans/routes.ts";
import { closeServices, type Services } from "./services.ts";
import { addShiftRoutes } from "./shifts/routes.ts";
import { addStreamRoute } from "./stream/routes.ts";
import { addTagRoutes } from "./tags/routes.ts";
import { addWorkplaceRoutes } from "./workplaces/routes.ts";

interface ServerSettings extends HttpSettings {
  operator: Operator;
}

/** Closing the server closes its services too. */
export async function buildServer(
  services: Services,
  { operator, ...http }: ServerSettings,
): Promise<Server> {
  const server = await createHttpServer(services, http);
  server.addHook("onClose", () => closeServices(services));
  services.jobs.on("error", (err) => server.log.error({ err }, "background work failed"));

  addHealthRoute(server, services);
  addAuthRoutes(server, services);
  addAccountRoutes(server, services);
  addWorkplaceRoutes(server, services);
  addMemberRoutes(server, services);
  addTagRoutes(server, services);
  addScanRoutes(server, services);
  addShiftRoutes(server, services);
  addRequestRoutes(server, services);
  addChangeRoutes(server, services);
  addApprovalRoutes(server, services);
  addNotificationRoutes(server, services);
  addReportRoutes(server, services);
  addPayRuleRoutes(server, services);
  await addStreamRoute(server, services);
  await server.register(publicPages, { services, operator });

  await startPushWorkers(services, server.log);
  await startMovedMailWorker(services);
  return server;
}
