import * as z from "zod";
import { reasonSchema } from "../typed-input.ts";
import { changeSchema } from "./changes.ts";
import {
  emptyReply,
  idParams,
  idSchema,
  instantSchema,
  minuteSchema,
  type Endpoint,
} from "./endpoint.ts";
import { requestSchema } from "./requests.ts";

/** A held scan and an employee's claim count only once a manager has approved them. */
const timeSourceSchema = z.enum(["tag", "held_scan", "employee_claim", "manager"]);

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
  startSource: timeSourceSchema,
  endSource: timeSourceSchema.nullable(),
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

const shiftDetailSchema = shiftSchema.extend({
  events: z.array(clockEventSchema),
  requests: z.array(requestSchema),
  changes: z.array(changeSchema),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

/** A time that is left out stays as it is. A null end opens a closed shift again. */
const shiftEditSchema = z.object({
  startAt: minuteSchema.optional(),
  endAt: minuteSchema.nullish(),
  reason: reasonSchema,
});
export type ShiftEdit = z.infer<typeof shiftEditSchema>;

const newShiftSchema = shiftEditSchema.extend({ startAt: minuteSchema });
export type NewShift = z.infer<typeof newShiftSchema>;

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
      summary: "A shift with its scans, requests and log, each oldest first",
      params: idParams,
      response: { 200: shiftDetailSchema },
    },
  },
  edit: {
    method: "PATCH",
    url: "/shifts/:id",
    schema: {
      summary: "Change a shift's times; giving an end closes it",
      params: idParams,
      body: shiftEditSchema,
      response: { 200: shiftSchema },
    },
  },
  add: {
    method: "POST",
    url: "/members/:id/shifts",
    schema: {
      summary: "Add a shift; a null end leaves it open",
      params: idParams,
      body: newShiftSchema,
      response: { 200: shiftSchema },
    },
  },
  void: {
    method: "POST",
    url: "/shifts/:id/void",
    schema: {
      summary: "Keep a shift on record, counting for nothing",
      params: idParams,
      body: z.object({ reason: reasonSchema }),
      response: { 200: shiftSchema },
    },
  },
  recordAreaExit: {
    method: "POST",
    url: "/shifts/:id/area-exit",
    schema: {
      summary: "Say when, and never where, the employee left the area",
      params: idParams,
      body: z.object({ deviceTime: instantSchema, sentAt: instantSchema }),
      response: { 200: emptyReply },
    },
  },
} satisfies Record<string, Endpoint>;
