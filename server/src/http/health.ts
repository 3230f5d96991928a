import { healthApi } from "@staff-clock/core/api/health";
import { sql } from "kysely";
import type { Services } from "../services.ts";
import type { Server } from "./create-http-server.ts";
import { emptyAfter } from "./empty-reply.ts";

export function addHealthRoute(server: Server, { db }: Services): void {
  server.route({
    ...healthApi.check,
    config: { access: "anyone", rateLimit: false },
    logLevel: "warn",
    handler: () => emptyAfter(sql`select 1`.execute(db)),
  });
}
