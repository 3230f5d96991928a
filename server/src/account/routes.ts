import { accountApi } from "@staff-clock/core/api/account";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import type { Services } from "../services.ts";
import { deleteAccount } from "./delete-account.ts";
import { findAccount } from "./find-account.ts";

export function addAccountRoutes(server: Server, services: Services): void {
  server.route({
    ...accountApi.get,
    config: { access: "signed_in" },
    handler: (request) => findAccount(services.db, callerOf(request).userId),
  });
  server.route({
    ...accountApi.delete,
    config: { access: "signed_in" },
    handler: (request) => emptyAfter(deleteAccount(services.db, callerOf(request).userId)),
  });
}
