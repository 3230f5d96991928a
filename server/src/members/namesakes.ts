import { withoutBlanks } from "@staff-clock/core/typed-input";
import type { Db } from "../db/database.ts";

interface Named {
  id: string;
  workplaceId: string;
  displayName: string;
}

/** The lowest number that sets this member apart: the second Dana shows as "Dana (2)". */
export async function freeNamesakeNumber(
  transaction: Db,
  { id, workplaceId, displayName }: Named,
): Promise<number> {
  const others = await transaction
    .selectFrom("members")
    .select("distinctName")
    .where("workplaceId", "=", workplaceId)
    .where("id", "<>", id)
    .execute();
  const taken = new Set(others.map(({ distinctName }) => asItLooks(distinctName)));
  if (!taken.has(asItLooks(displayName))) return 1;

  let number = 2;
  while (taken.has(asItLooks(`${displayName} (${number})`))) number += 1;
  return number;
}

function asItLooks(name: string): string {
  return withoutBlanks(name).toLowerCase();
}
