import * as z from "zod";
import { idParams, idSchema, instantSchema, type Endpoint } from "./endpoint.ts";

export const shiftSchema = z.object({
  id: idSchema,
  workplaceId: idSchema,
  memberId: idSchema,
  displayName: z.string(),
  status: z.enum(["open", "pending_exit", "closed", "voided"]),
  startAt: instantSchema,
  /** Null until a scan or a manager gives it. A claim alone never does. */
  endAt: instantSchema.nullable(),
  /** The end that a pending request proposes for this unfinished shift. */
  claimedEndAt: instantSchema.nullable(),
  startSource: z.enum(["tag", "employee_claim", "manager"]),
  endSource: z.enum(["tag", "employee_claim", "manager"]).nullable(),
  startSyncedLate: z.boolean(),
  endSyncedLate: z.boolean(),
  leftAreaAt: instantSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;
export type ShiftStatus = Shift["status"];
export type TimeSource = Shift["startSource"];

const clockEventSchema = z.object({
  id: idSchema,
  kind: z.enum(["in", "out"]),
  tagLabel: z.string(),
  scannedAt: instantSchema,
  serverTime: instantSchema,
  late: z.boolean(),
});
export type ClockEvent = z.infer<typeof clockEventSchema>;

const shiftDetailSchema = shiftSchema.extend({ events: z.array(clockEventSchema) });
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const shiftsApi = {
  listOpen: {
    method: "GET",
    url: "/workplaces/:id/open-shifts",
    schema: {
      summary: "Who is on shift now, earliest start first",
      params: idParams,
      response: { 200: z.array(shiftSchema) },
    },
  },
  get: {
    method: "GET",
    url: "/shifts/:id",
    schema: {
      summary: "A shift with its scans",
      params: idParams,
      response: { 200: shiftDetailSchema },
    },
  },
} satisfies Record<string, Endpoint>;
