import { workplacesApi } from "@staff-clock/core/api/workplaces";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { createWorkplace } from "./create-workplace.ts";
import { findSetUp } from "./find-workplace.ts";

export function addWorkplaceRoutes(server: Server, services: Services): void {
  server.route({
    ...workplacesApi.create,
    config: { access: "signed_in" },
    handler: (request) => createWorkplace(services, callerOf(request).userId, request.body),
  });
  server.route({
    ...workplacesApi.getSetUp,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => findSetUp(services.db, params.id),
  });
}
