import { approvalsApi } from "@staff-clock/core/api/approvals";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { findApprovals, findInbox } from "./find-waiting.ts";

export function addApprovalRoutes(server: Server, services: Services): void {
  server.route({
    ...approvalsApi.get,
    config: { access: { record: "workplace", allow: ["manager"] } },
    handler: ({ params }) => findApprovals(services, params.id),
  });
  server.route({
    ...approvalsApi.getInbox,
    config: { access: { record: "member", allow: ["owner"] } },
    handler: ({ params }) => findInbox(services, params.id),
  });
}
