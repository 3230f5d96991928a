import { emptyReply } from "@staff-clock/core/api/endpoint";
import { sql } from "kysely";
import type { Services } from "../services.ts";
import type { Server } from "./create-http-server.ts";
import { emptyAfter } from "./empty-reply.ts";

export function addHealthRoute(server: Server, { db }: Services): void {
  server.route({
    method: "GET",
    url: "/health",
    schema: { summary: "200 while the database answers", response: { 200: emptyReply } },
    config: { access: "anyone", rateLimit: false },
    logLevel: "warn",
    handler: () => emptyAfter(sql`select 1`.execute(db)),
  });
}
