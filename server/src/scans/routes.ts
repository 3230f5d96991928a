import { scansApi } from "@staff-clock/core/api/scans";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { listClockStates } from "./list-clock-states.ts";
import { recordScan } from "./record-scan.ts";

export function addScanRoutes(server: Server, services: Services): void {
  server.route({
    ...scansApi.send,
    config: { access: "signed_in" },
    handler: (request) => recordScan(services, callerOf(request).userId, request.body),
  });
  server.route({
    ...scansApi.getClockStates,
    config: { access: "signed_in" },
    handler: (request) => listClockStates(services, callerOf(request).userId),
  });
}
