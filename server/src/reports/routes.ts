import { reportsApi } from "@staff-clock/core/api/reports";
import { actorOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { buildMemberReport, buildReport, exportReport } from "./build-report.ts";
import { findMemberMonth } from "./find-member-month.ts";

export function addReportRoutes(server: Server, services: Services): void {
  const { db } = services;
  server.route({
    ...reportsApi.get,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => buildReport(db, params.id, params.month),
  });
  server.route({
    ...reportsApi.export,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: (request) => exportReport(services, actorOf(request), request.params.month),
  });
  server.route({
    ...reportsApi.getMemberMonth,
    config: { access: { record: "member", allow: ["owner", "manager"] } },
    handler: ({ params }) => findMemberMonth(db, params.id, params.month),
  });
  server.route({
    ...reportsApi.getMemberReport,
    config: { access: { record: "member", allow: ["owner", "manager"] } },
    handler: ({ params }) => buildMemberReport(services, params.id, params.month),
  });
}
