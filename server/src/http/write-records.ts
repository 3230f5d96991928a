import assert from "node:assert";
import { underLock, type Locked } from "../members/under-lock.ts";
import type { Services } from "../services.ts";
import type { Grant } from "./access.ts";

/** Locks the member whose record the route names, and writes as the caller's own member. */
export function writeRecords<Result>(
  services: Services,
  grant: Grant | null,
  write: (locked: Locked, actorId: string) => Promise<Result>,
): Promise<Result> {
  assert(grant?.ownerId, "the route's access rule must name a record that has an owner");
  return underLock(services, grant.ownerId, (locked) => write(locked, grant.actorId));
}
