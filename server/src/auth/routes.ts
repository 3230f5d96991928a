import { authApi } from "@staff-clock/core/api/auth";
import { MINUTE_MS } from "@staff-clock/core/time";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import { emptyAfter } from "../http/empty-reply.ts";
import type { Services } from "../services.ts";
import { requestCode } from "./request-code.ts";
import { signOut } from "./sign-ins.ts";
import { verifyCode } from "./verify-code.ts";

// Room for 40 people on one café's Wi-Fi, with five goes each.
export const LIMIT_PER_IP_ADDRESS = { max: 200, timeWindow: 10 * MINUTE_MS };

export function addAuthRoutes(server: Server, services: Services): void {
  server.route({
    ...authApi.requestCode,
    config: { access: "anyone", rateLimit: LIMIT_PER_IP_ADDRESS },
    handler: ({ body }) => emptyAfter(requestCode(services, body)),
  });
  server.route({
    ...authApi.verifyCode,
    config: { access: "anyone", rateLimit: LIMIT_PER_IP_ADDRESS },
    handler: ({ body }) => verifyCode(services, body),
  });
  server.route({
    ...authApi.signOut,
    config: { access: "signed_in" },
    handler: (request) => emptyAfter(signOut(services, callerOf(request))),
  });
}
