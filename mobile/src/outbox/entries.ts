import { instantSchema } from "@staff-clock/core/api/endpoint";
import { intentSchema } from "@staff-clock/core/api/scans";
import * as z from "zod";

/** The refusals that are a verdict on one entry. No other error takes an entry off the queue. */
export const verdictCodeSchema = z.enum([
  "tag_unknown",
  "tag_switched_off",
  "member_removed",
  "scan_does_not_fit",
  "uid_invalid",
  "time_invalid",
]);

const storedScanSchema = z.object({
  kind: z.literal("scan"),
  id: z.string(),
  userId: z.string(),
  deviceTime: instantSchema,
  tagUid: z.string(),
  intent: intentSchema,
});
export type StoredScan = z.infer<typeof storedScanSchema>;

/** Takes a scan's place on disk, and stays there until the employee has seen it. */
const refusedScanSchema = storedScanSchema.extend({
  kind: z.literal("refused_scan"),
  code: verdictCodeSchema,
});
export type RefusedScan = z.infer<typeof refusedScanSchema>;

/** What phones have on disk. Every later release must still read all that this accepts. */
export const entrySchema = z.discriminatedUnion("kind", [storedScanSchema, refusedScanSchema]);
export type Entry = z.infer<typeof entrySchema>;
