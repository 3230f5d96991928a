import * as z from "zod";
import { changeSchema } from "./changes.ts";
import { idParams, type Endpoint } from "./endpoint.ts";
import { requestSchema } from "./requests.ts";
import { shiftSchema } from "./shifts.ts";

const approvalsSchema = z.object({
  requests: z.array(requestSchema),
  disputes: z.array(changeSchema),
  /** Still open, though their owners have left the area. */
  shiftsLeftOpen: z.array(shiftSchema),
  shiftsNeedingExit: z.array(shiftSchema),
});
export type Approvals = z.infer<typeof approvalsSchema>;

const inboxSchema = z.object({
  unansweredEdits: z.array(changeSchema),
  /** To their disputes, in the last few days. */
  replies: z.array(changeSchema),
  shiftsNeedingExit: z.array(shiftSchema),
  /** Pending, or settled in the last few days. Newest first. */
  requests: z.array(requestSchema),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const approvalsApi = {
  get: {
    method: "GET",
    url: "/workplaces/:id/approvals",
    schema: {
      summary: "All that awaits a manager",
      params: idParams,
      response: { 200: approvalsSchema },
    },
  },
  getInbox: {
    method: "GET",
    url: "/members/:id/inbox",
    schema: {
      summary: "All that awaits an employee",
      params: idParams,
      response: { 200: inboxSchema },
    },
  },
} satisfies Record<string, Endpoint>;
