import { requestsApi } from "@staff-clock/core/api/requests";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import { writeRecords } from "../http/write-records.ts";
import type { Services } from "../services.ts";
import { decideRequest, withdrawRequest } from "./decide-request.ts";
import { findRequest, listOwnRequests } from "./find-requests.ts";
import { claimExit, requestCorrection, requestMissingShift } from "./make-request.ts";

export function addRequestRoutes(server: Server, services: Services): void {
  server.route({
    ...requestsApi.claimExit,
    config: { access: { record: "shift", allow: ["activeOwner"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked) => claimExit(locked, params.id, body)),
  });
  server.route({
    ...requestsApi.requestCorrection,
    config: { access: { record: "shift", allow: ["activeOwner"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked) => requestCorrection(locked, params.id, body)),
  });
  server.route({
    ...requestsApi.requestMissingShift,
    config: { access: { record: "member", allow: ["activeOwner"] } },
    handler: ({ grant, body }) =>
      writeRecords(services, grant, (locked) => requestMissingShift(locked, body)),
  });
  server.route({
    ...requestsApi.listOwn,
    config: { access: { record: "member", allow: ["owner"] } },
    handler: ({ params }) => listOwnRequests(services.db, params.id, services.clock.now()),
  });
  server.route({
    ...requestsApi.get,
    config: { access: { record: "request", allow: ["owner", "manager"] } },
    handler: ({ params }) => findRequest(services.db, params.id),
  });
  server.route({
    ...requestsApi.decide,
    config: { access: { record: "request", allow: ["manager"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked, actorId) =>
        decideRequest(locked, actorId, params.id, body),
      ),
  });
  server.route({
    ...requestsApi.withdraw,
    config: { access: { record: "request", allow: ["activeOwner"] } },
    handler: ({ grant, params }) =>
      writeRecords(services, grant, (locked) => emptyAfter(withdrawRequest(locked, params.id))),
  });
}
