import * as z from "zod";
import { reasonSchema, remarkSchema } from "../typed-input.ts";
import {
  emptyReply,
  idParams,
  idSchema,
  instantSchema,
  minuteSchema,
  type Endpoint,
} from "./endpoint.ts";

export const heldReasonSchema = z.enum([
  "tag_switched_off",
  "member_removed",
  "too_old",
  "clock_moved",
  "not_on_shift",
  "already_on_shift",
  "times_conflict",
]);
export type HeldReason = z.infer<typeof heldReasonSchema>;

const heldScanSchema = z.object({ id: idSchema, heldReason: heldReasonSchema, late: z.boolean() });
export type HeldScan = z.infer<typeof heldScanSchema>;

export const requestSchema = z.object({
  id: idSchema,
  kind: z.enum(["exit_claim", "correction", "missing_shift"]),
  workplaceId: idSchema,
  memberId: idSchema,
  displayName: z.string(),
  /** Null, with its times, until a request for a missing shift is approved. */
  shiftId: idSchema.nullable(),
  shiftStart: instantSchema.nullable(),
  shiftEnd: instantSchema.nullable(),
  /** A request changes only the times it names. */
  proposedStart: instantSchema.nullable(),
  proposedEnd: instantSchema.nullable(),
  /** The held scan that a proposed time came from, if it came from one. */
  startScan: heldScanSchema.nullable(),
  endScan: heldScanSchema.nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
  state: z.enum(["pending", "approved", "rejected", "superseded", "withdrawn"]),
  decidedByName: z.string().nullable(),
  decisionReason: z.string().nullable(),
  decidedAt: instantSchema.nullable(),
});
export type CorrectionRequest = z.infer<typeof requestSchema>;

/** The shift's times if the request is approved as it is. */
export function timesIfApproved(request: CorrectionRequest): {
  startAt: Date | null;
  endAt: Date | null;
} {
  return {
    startAt: request.proposedStart ?? request.shiftStart,
    endAt: request.proposedEnd ?? request.shiftEnd,
  };
}

/** The instant by which to date the shift that a request is about. */
export function dateToShow(request: CorrectionRequest): Date {
  const { startAt, endAt } = timesIfApproved(request);
  return startAt ?? endAt ?? request.createdAt;
}

/** A rejection needs a reason. So does an approval with other times, which is a manager's edit. */
const decisionSchema = z.object({
  approve: z.boolean(),
  reason: remarkSchema.nullish(),
  startAt: minuteSchema.nullish(),
  endAt: minuteSchema.nullish(),
});
export type Decision = z.infer<typeof decisionSchema>;

const proposalSchema = z.object({
  startAt: minuteSchema.nullish(),
  endAt: minuteSchema.nullish(),
  reason: remarkSchema.nullish(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const requestsApi = {
  claimExit: {
    method: "POST",
    url: "/shifts/:id/exit-claim",
    schema: {
      summary: "Stop an unfinished shift and propose its end",
      params: idParams,
      body: proposalSchema.extend({ endAt: minuteSchema }),
      response: { 200: requestSchema },
    },
  },
  requestCorrection: {
    method: "POST",
    url: "/shifts/:id/requests",
    schema: {
      summary: "Propose other times for a shift",
      params: idParams,
      body: proposalSchema.extend({ reason: reasonSchema }),
      response: { 200: requestSchema },
    },
  },
  requestMissingShift: {
    method: "POST",
    url: "/members/:id/requests",
    schema: {
      summary: "Propose a shift that is not on record",
      params: idParams,
      body: z.object({ startAt: minuteSchema, endAt: minuteSchema, reason: reasonSchema }),
      response: { 200: requestSchema },
    },
  },
  listOwn: {
    method: "GET",
    url: "/members/:id/requests",
    schema: {
      summary: "A member's latest requests, newest first",
      params: idParams,
      response: { 200: z.array(requestSchema) },
    },
  },
  get: {
    method: "GET",
    url: "/requests/:id",
    schema: { summary: "One request", params: idParams, response: { 200: requestSchema } },
  },
  withdraw: {
    method: "POST",
    url: "/requests/:id/withdrawal",
    schema: {
      summary: "Take a pending request back",
      params: idParams,
      response: { 200: emptyReply },
    },
  },
  decide: {
    method: "POST",
    url: "/requests/:id/decision",
    schema: {
      summary: "Approve or reject a request; the first decision wins",
      params: idParams,
      body: decisionSchema,
      response: { 200: requestSchema },
    },
  },
} satisfies Record<string, Endpoint>;
