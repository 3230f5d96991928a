import type { Clock } from "@staff-clock/core/clock";
import type { Mailer } from "./auth/mailer.ts";
import type { Signer } from "./auth/signer.ts";
import type { Db } from "./db/database.ts";

/** What the actions work with. */
export interface Services {
  db: Db;
  clock: Clock;
  mailer: Mailer;
  signer: Signer;
}
