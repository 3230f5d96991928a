import { timeOf, wallClock } from "@staff-clock/core/calendar";
import { isolateName } from "@staff-clock/core/language";
import type { Db } from "../db/database.ts";
import { findMember } from "../members/find-member.ts";
import { NOTICES, type Blanks } from "./notices.ts";
import type { PushJob } from "./notify.ts";
import { listPhones } from "./phones.ts";
import type { PushMessage } from "./push-channel.ts";

/** One message for each phone that should hear of it now, in that phone's language. */
export async function composeMessages(
  db: Db,
  { kind, memberId, shiftId, at }: PushJob,
): Promise<PushMessage[]> {
  const notice = NOTICES[kind];
  const { workplaceId, displayName, timezone } = await findMember(db, memberId);
  const blanks = blanksFor(displayName, new Date(at), timezone);
  const data = { kind, workplaceId, shiftId: shiftId ?? undefined };

  const phones = await listPhones(db, notice.to, { workplaceId, memberId });
  return phones.map(({ pushToken, language }) => {
    const [title, body] = notice[language](blanks);
    return { to: pushToken, title, body, channelId: notice.channelId, data };
  });
}

function blanksFor(name: string, at: Date, zone: string): Blanks {
  const wall = wallClock(at, zone);
  const date = `${wall.getUTCDate()}/${wall.getUTCMonth() + 1}`;
  return { name: isolateName(name), date, time: timeOf(at, zone) };
}
