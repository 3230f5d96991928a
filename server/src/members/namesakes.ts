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
  const taken = new Set(others.map(({ distinctName }) => distinctName.toLowerCase()));
  const name = displayName.toLowerCase();
  if (!taken.has(name)) return 1;

  let number = 2;
  while (taken.has(`${name} (${number})`)) number += 1;
  return number;
}
