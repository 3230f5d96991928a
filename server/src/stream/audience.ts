import type { StreamMessage } from "@staff-clock/core/api/stream";
import { oneAtATime } from "@staff-clock/core/one-at-a-time";
import type { WebSocket } from "ws";
import type { Db } from "../db/database.ts";
import { IS_MANAGER } from "../members/find-member.ts";
import { listOpenShifts } from "../shifts/find-shifts.ts";

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_SERVER_ERROR = 1011;

export interface Viewer {
  socket: WebSocket;
  signInId: string;
}

/** The managers who are watching one workplace through this process. */
export interface Audience {
  viewers: Set<Viewer>;
  /** Sends the open shifts to each viewer who may still see them, and drops the others. */
  refresh: () => void;
}

export function createAudience(
  db: Db,
  workplaceId: string,
  onError: (error: unknown) => void,
): Audience {
  const viewers = new Set<Viewer>();
  // One send at a time, so that an older list never overtakes a newer.
  const refresh = oneAtATime(() => sendOpenShifts().catch(hangUp));

  async function sendOpenShifts(): Promise<void> {
    const present = [...viewers];
    const [shifts, managerSignIns] = await Promise.all([
      listOpenShifts(db, workplaceId),
      listManagerSignIns(db, workplaceId),
    ]);
    for (const { socket, signInId } of present) {
      if (managerSignIns.has(signInId)) send(socket, { type: "open_shifts", shifts });
      else socket.close(CLOSE_POLICY_VIOLATION);
    }
  }

  // The apps reconnect and get a fresh list, which beats leaving them with a stale one.
  function hangUp(error: unknown): void {
    onError(error);
    for (const { socket } of viewers) socket.close(CLOSE_SERVER_ERROR);
  }

  return { viewers, refresh: () => void refresh() };
}

export function send(socket: WebSocket, message: StreamMessage): void {
  socket.send(JSON.stringify(message));
}

async function listManagerSignIns(db: Db, workplaceId: string): Promise<Set<string>> {
  const signIns = await db
    .selectFrom("signIns")
    .innerJoin("members", "members.userId", "signIns.userId")
    .select("signIns.id")
    .where("workplaceId", "=", workplaceId)
    .where(IS_MANAGER)
    .execute();
  return new Set(signIns.map(({ id }) => id));
}
