import type { Tag } from "@staff-clock/core/api/tags";
import { Refusal } from "@staff-clock/core/refusals";
import type { Services } from "../services.ts";

const TAG_COLUMNS = ["id", "uid", "label", "active"] as const;

export function listTags({ db }: Services, workplaceId: string): Promise<Tag[]> {
  return db
    .selectFrom("tags")
    .select(TAG_COLUMNS)
    .where("workplaceId", "=", workplaceId)
    .orderBy("createdAt")
    .orderBy("uid")
    .execute();
}

export function registerTag(
  { db, clock }: Services,
  workplaceId: string,
  { uid, label }: Pick<Tag, "uid" | "label">,
): Promise<Tag> {
  return db
    .insertInto("tags")
    .values({ workplaceId, uid, label, createdAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning(TAG_COLUMNS)
    .executeTakeFirstOrThrow(() => new Refusal("tag_duplicate", { field: "uid" }));
}

export function changeTag(
  { db }: Services,
  id: string,
  { label, active }: Partial<Pick<Tag, "label" | "active">>,
): Promise<Tag> {
  return db
    .updateTable("tags")
    .set((tag) => ({ label: label ?? tag.ref("label"), active: active ?? tag.ref("active") }))
    .where("id", "=", id)
    .returning(TAG_COLUMNS)
    .executeTakeFirstOrThrow();
}
