import { shiftsApi } from "@staff-clock/core/api/shifts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { findShiftDetail } from "./find-shift-detail.ts";
import { listOpenShifts } from "./find-shifts.ts";

export function addShiftRoutes(server: Server, services: Services): void {
  server.route({
    ...shiftsApi.listOpen,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => listOpenShifts(services.db, params.id),
  });
  server.route({
    ...shiftsApi.get,
    config: { access: { record: "shift", allow: ["owner", "manager"] } },
    handler: ({ params }) => findShiftDetail(services.db, params.id),
  });
}
