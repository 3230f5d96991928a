import { shiftsApi } from "@staff-clock/core/api/shifts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import { writeRecords } from "../http/write-records.ts";
import type { Services } from "../services.ts";
import { findShiftDetail } from "./find-shift-detail.ts";
import { listOpenShifts } from "./find-shifts.ts";
import { addShift, editShift, voidShift } from "./manager-edits.ts";
import { recordAreaExit } from "./record-area-exit.ts";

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
  server.route({
    ...shiftsApi.edit,
    config: { access: { record: "shift", allow: ["manager"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked, actorId) =>
        editShift(locked, actorId, params.id, body),
      ),
  });
  server.route({
    ...shiftsApi.add,
    config: { access: { record: "member", allow: ["manager"] } },
    handler: ({ grant, body }) =>
      writeRecords(services, grant, (locked, actorId) => addShift(locked, actorId, body)),
  });
  server.route({
    ...shiftsApi.void,
    config: { access: { record: "shift", allow: ["manager"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked, actorId) =>
        voidShift(locked, actorId, params.id, body.reason),
      ),
  });
  server.route({
    ...shiftsApi.recordAreaExit,
    config: { access: { record: "shift", allow: ["activeOwner"] } },
    handler: ({ grant, params, body }) =>
      writeRecords(services, grant, (locked) =>
        emptyAfter(recordAreaExit(locked, params.id, body)),
      ),
  });
}
