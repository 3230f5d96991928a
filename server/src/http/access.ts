import { idParams } from "@staff-clock/core/api/endpoint";
import { Refusal } from "@staff-clock/core/refusals";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { sql } from "kysely";
import { authenticate } from "../auth/sign-ins.ts";
import type { Caller } from "../auth/signer.ts";
import type { Db } from "../db/database.ts";
import { IS_MANAGER } from "../members/find-member.ts";
import type { Services } from "../services.ts";

/** For each kind of record that a route's `:id` can name: its workplace, and whose it is. */
const RECORDS = {
  workplace: sql`select id, id as workplace_id, null::uuid as owner_id from workplaces`,
  tag: sql`select id, workplace_id, null::uuid as owner_id from tags`,
  member: sql`select id, workplace_id, id as owner_id from members`,
  shift: sql`select id, workplace_id, member_id as owner_id from shifts`,
  request: sql`select id, workplace_id, by_member as owner_id from correction_requests`,
  change: sql`select change_id as id, workplace_id, member_id as owner_id from audit_entries`,
};

/** A manager is an active one of the record's workplace. An owner may have been removed. */
type Standing = "manager" | "owner" | "activeOwner";

interface RecordRule {
  record: keyof typeof RECORDS;
  allow: Standing[];
}

/** The caller as a member of the record's workplace, and the member whose record it is. */
export interface Grant {
  actorId: string;
  ownerId: string | null;
}

declare module "fastify" {
  interface FastifyContextConfig {
    access?: "anyone" | "signed_in" | RecordRule;
  }
  interface FastifyRequest {
    caller: Caller | null;
    grant: Grant | null;
  }
}

/** Every route declares who may call it, in `config.access`. One that does not stops the start. */
export function enforceAccess(server: FastifyInstance, services: Services): void {
  server.decorateRequest("caller", null);
  server.decorateRequest("grant", null);

  server.addHook("onRoute", ({ method, url, config }) => {
    // OPTIONS reads and changes nothing.
    if (config?.access || method === "OPTIONS") return;
    throw new Error(`${String(method)} ${url} declares no access rule`);
  });

  server.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (!access || access === "anyone") return;
    request.caller = await authenticate(services, tokenOf(request));
  });

  server.addHook("preHandler", async (request) => {
    const { access } = request.routeOptions.config;
    if (typeof access !== "object") return;
    const { id } = idParams.parse(request.params);
    request.grant = await checkRecord(services.db, callerOf(request), access, id);
  });
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw new Refusal("signed_out");
  return request.caller;
}

/** The id of the caller's own member, in the workplace of the record that the route names. */
export function actorOf({ grant }: FastifyRequest): string {
  if (!grant) throw new Refusal("not_allowed");
  return grant.actorId;
}

function tokenOf({ headers }: FastifyRequest): string {
  const credentials = headers.authorization ?? headers["sec-websocket-protocol"] ?? "";
  return /^bearer[, ]+(\S+)$/i.exec(credentials)?.[1] ?? "";
}

async function checkRecord(db: Db, caller: Caller, rule: RecordRule, id: string): Promise<Grant> {
  const { rows } = await sql<Grant & Record<Standing, boolean | null>>`
    select
      ${IS_MANAGER} as manager,
      members.id = owner_id as owner,
      members.id = owner_id and members.status = 'active' as active_owner,
      members.id as actor_id,
      owner_id
    from (${RECORDS[rule.record]}) as record
    join members on members.workplace_id = record.workplace_id
    where record.id = ${id} and members.user_id = ${caller.userId}
  `.execute(db);

  const [member] = rows;
  // A stranger cannot tell another workplace's record from one that does not exist.
  if (!member) throw new Refusal("not_found");
  if (!rule.allow.some((standing) => member[standing])) throw new Refusal("not_allowed");
  return member;
}
