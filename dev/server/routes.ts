import { startSignIn } from "@staff-clock/server/auth/sign-ins";
import type { Server } from "@staff-clock/server/http/create-http-server";
import type { Services } from "@staff-clock/server/services";
import { devApi } from "../dev-api.ts";
import type { Inbox } from "./inbox.ts";

export function addDevRoutes(server: Server, services: Services, inbox: Inbox): void {
  server.route({
    ...devApi.readInbox,
    config: { access: "anyone", rateLimit: false },
    handler: () => ({ lastMail: inbox.mails.at(-1), pushes: inbox.pushes }),
  });
  server.route({
    ...devApi.signIn,
    config: { access: "anyone" },
    handler: ({ body }) => startSignIn(services, body.email),
  });
}
