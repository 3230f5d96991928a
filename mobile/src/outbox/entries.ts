import { instantSchema } from "@staff-clock/core/api/endpoint";
import { consentAnswerSchema } from "@staff-clock/core/api/members";
import { heldReasonSchema } from "@staff-clock/core/api/requests";
import { intentSchema } from "@staff-clock/core/api/scans";
import * as z from "zod";

/** The refusals that are a verdict on one scan. No other error takes a scan off the queue. */
export const verdictCodeSchema = z.enum([
  "tag_unknown",
  "tag_switched_off",
  "member_removed",
  "uid_invalid",
  "time_invalid",
]);

const everyEntry = z.object({ id: z.string(), userId: z.string(), deviceTime: instantSchema });

const storedScanSchema = everyEntry.extend({
  kind: z.literal("scan"),
  tagUid: z.string(),
  intent: intentSchema,
  serverAheadMs: z.number().optional(),
});
export type StoredScan = z.infer<typeof storedScanSchema>;

const areaExitSchema = everyEntry.extend({ kind: z.literal("area_exit"), shiftId: z.string() });

// Queued too, so that it takes effect offline and reaches the server before any exit does.
const consentSchema = everyEntry.extend({
  kind: z.literal("consent"),
  memberId: z.string(),
  consent: consentAnswerSchema,
});

/** A note of where things stand, which needs no verdict shown. */
export type LocationNews = z.infer<typeof areaExitSchema | typeof consentSchema>;
export type Waiting = StoredScan | LocationNews;

/** Takes the place of a scan that did not clock, until the employee has seen why. */
const noticeSchema = z.discriminatedUnion("kind", [
  storedScanSchema.extend({ kind: z.literal("refused_scan"), cause: verdictCodeSchema }),
  storedScanSchema.extend({ kind: z.literal("held_scan"), cause: heldReasonSchema }),
]);
export type Notice = z.infer<typeof noticeSchema>;

/** What phones have on disk. Every later release must still read all that this accepts. */
export const entrySchema = z.discriminatedUnion("kind", [
  storedScanSchema,
  areaExitSchema,
  consentSchema,
  noticeSchema,
]);
export type Entry = z.infer<typeof entrySchema>;

export function isNotice(entry: Entry): entry is Notice {
  return "cause" in entry;
}
