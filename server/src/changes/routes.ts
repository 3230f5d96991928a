import { changesApi } from "@staff-clock/core/api/changes";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import { writeRecords } from "../http/write-records.ts";
import type { Services } from "../services.ts";
import { answerEdit, replyToDispute } from "./disputes.ts";

export function addChangeRoutes(server: Server, services: Services): void {
  server.route({
    ...changesApi.answer,
    config: { access: { record: "change", allow: ["owner"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked) => emptyAfter(answerEdit(locked, params.id, body))),
  });
  server.route({
    ...changesApi.reply,
    config: { access: { record: "change", allow: ["manager"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked, actorId) =>
        emptyAfter(replyToDispute(locked, actorId, params.id, body.reason)),
      ),
  });
}
