import * as z from "zod";
import { uidSchema } from "../typed-input.ts";
import { idSchema, instantSchema, type Endpoint } from "./endpoint.ts";
import { locationConsentSchema } from "./members.ts";
import { heldReasonSchema } from "./requests.ts";
import { shiftSchema } from "./shifts.ts";
import { workplaceSchema } from "./workplaces.ts";

export const intentSchema = z.enum(["in", "out"]);
export type Intent = z.infer<typeof intentSchema>;

const CENTURIES_MS = 1e13;

const scanSchema = z.object({
  id: idSchema,
  tagUid: uidSchema,
  intent: intentSchema,
  deviceTime: instantSchema,
  sentAt: instantSchema,
  /** Only for a scan that has waited: how far the server's clock was ahead when it was made. */
  serverAheadMs: z.number().min(-CENTURIES_MS).max(CENTURIES_MS).optional(),
});
export type Scan = z.infer<typeof scanSchema>;

const scanReplySchema = z.object({
  outcome: z.enum(["clocked_in", "clocked_out", "ignored", "held"]),
  heldReason: heldReasonSchema.nullable(),
  workplaceId: idSchema,
  memberId: idSchema,
  scannedAt: instantSchema,
  /** The shift that the scan opened or closed; for an ignored scan, any open one; null if held. */
  shift: shiftSchema.nullable(),
});
export type ScanReply = z.infer<typeof scanReplySchema>;

/** What the Clock screen shows for one workplace, and what the phone predicts scans from. */
export const clockStateSchema = z.object({
  workplaceId: idSchema,
  memberId: idSchema,
  displayName: z.string(),
  /** The UIDs of the tags that are switched on; none for a removed member. */
  tagUids: z.array(z.string()),
  /** Null for a removed member. */
  area: workplaceSchema.pick({ lat: true, lng: true, radiusM: true }).nullable(),
  locationConsent: locationConsentSchema,
  lastClockedAt: instantSchema.nullable(),
  recentShifts: z.array(shiftSchema),
  /** The workplace's date when the two totals were added up, over closed shifts. */
  today: z.iso.date(),
  minutesToday: z.int(),
  minutesThisMonth: z.int(),
});
export type ClockState = z.infer<typeof clockStateSchema>;

const clockStatesSchema = z.object({
  serverTime: instantSchema,
  workplaces: z.array(clockStateSchema),
});
export type ClockStates = z.infer<typeof clockStatesSchema>;

export const scansApi = {
  send: {
    method: "POST",
    url: "/scans",
    schema: {
      summary: "Clock in or out; the same id again gets the same outcome",
      body: scanSchema,
      response: { 200: scanReplySchema },
    },
  },
  getClockStates: {
    method: "GET",
    url: "/clock",
    schema: {
      summary: "The caller's state in each of their workplaces",
      response: { 200: clockStatesSchema },
    },
  },
} satisfies Record<string, Endpoint>;
