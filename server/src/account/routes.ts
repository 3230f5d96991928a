import { accountApi } from "@staff-clock/core/api/account";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { findAccount } from "./find-account.ts";

export function addAccountRoutes(server: Server, services: Services): void {
  server.route({
    ...accountApi.get,
    config: { access: "signed_in" },
    handler: (request) => findAccount(services.db, callerOf(request).userId),
  });
}
