import * as z from "zod";
import { reasonSchema } from "../typed-input.ts";
import { emptyReply, idParams, idSchema, instantSchema, type Endpoint } from "./endpoint.ts";

const timeChangeSchema = z.object({ from: instantSchema.nullable(), to: instantSchema.nullable() });
export type TimeChange = z.infer<typeof timeChangeSchema>;

/** One act of a manager on a shift. It is stored as one audit entry for each field it changed. */
export const changeSchema = z.object({
  id: idSchema,
  action: z.enum(["added", "edited", "closed", "voided", "approved", "rejected", "replied"]),
  shiftId: idSchema,
  shiftStart: instantSchema,
  shiftEnd: instantSchema.nullable(),
  memberId: idSchema,
  displayName: z.string(),
  actorName: z.string(),
  start: timeChangeSchema.nullable(),
  end: timeChangeSchema.nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
  awaitsAnswer: z.boolean(),
  employeeResponse: z.enum(["none", "accepted", "disputed"]),
  employeeComment: z.string().nullable(),
  respondedAt: instantSchema.nullable(),
  /** Disputed, and no manager has replied or edited the shift since. */
  awaitsReply: z.boolean(),
});
export type Change = z.infer<typeof changeSchema>;

const answerSchema = z.discriminatedUnion("response", [
  z.object({ response: z.literal("accepted") }),
  z.object({ response: z.literal("disputed"), comment: reasonSchema }),
]);
export type Answer = z.infer<typeof answerSchema>;

export const changesApi = {
  answer: {
    method: "POST",
    url: "/changes/:id/response",
    schema: {
      summary: "Accept or dispute a manager's edit, once",
      params: idParams,
      body: answerSchema,
      response: { 200: emptyReply },
    },
  },
  reply: {
    method: "POST",
    url: "/changes/:id/reply",
    schema: {
      summary: "Reply to a dispute, which takes it off Approvals",
      params: idParams,
      body: z.object({ reason: reasonSchema }),
      response: { 200: emptyReply },
    },
  },
} satisfies Record<string, Endpoint>;
