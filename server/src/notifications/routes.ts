import { notificationsApi } from "@staff-clock/core/api/notifications";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import type { Services } from "../services.ts";
import { registerPhone } from "./phones.ts";

export function addNotificationRoutes(server: Server, { db }: Services): void {
  server.route({
    ...notificationsApi.registerPhone,
    config: { access: "signed_in" },
    handler: (request) => emptyAfter(registerPhone(db, callerOf(request).signInId, request.body)),
  });
}
