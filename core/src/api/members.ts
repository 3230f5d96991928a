import * as z from "zod";
import { inviteCodeSchema, nameSchema, payrollNumberSchema } from "../typed-input.ts";
import {
  emptyReply,
  idParams,
  idSchema,
  instantSchema,
  newIdSchema,
  type Endpoint,
} from "./endpoint.ts";

export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  payrollNumber: z.string(),
  role: z.enum(["manager", "employee"]),
  status: z.enum(["invited", "active", "removed"]),
});
export type Member = z.infer<typeof memberSchema>;

export const locationConsentSchema = z.enum(["unasked", "granted", "declined"]);
export type LocationConsent = z.infer<typeof locationConsentSchema>;

export const consentAnswerSchema = locationConsentSchema.exclude(["unasked"]);
export type ConsentAnswer = z.infer<typeof consentAnswerSchema>;

const inviteSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export type Invite = z.infer<typeof inviteSchema>;

/** A member as a manager sees them. `invite` is null once it is used or has expired. */
const staffMemberSchema = memberSchema.extend({
  /** Without the number that sets a namesake apart. */
  nameAsTyped: z.string(),
  invite: inviteSchema.nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const memberChangeSchema = z
  .object({
    displayName: nameSchema,
    payrollNumber: payrollNumberSchema,
    role: memberSchema.shape.role,
  })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;

const ABOUT_ONE_MEMBER = { params: idParams, response: { 200: staffMemberSchema } };

export const membersApi = {
  list: {
    method: "GET",
    url: "/workplaces/:id/members",
    schema: {
      summary: "List the staff by name",
      params: idParams,
      response: { 200: z.array(staffMemberSchema) },
    },
  },
  get: {
    method: "GET",
    url: "/members/:id",
    schema: { ...ABOUT_ONE_MEMBER, summary: "One member of the staff" },
  },
  invite: {
    method: "POST",
    url: "/workplaces/:id/members",
    schema: {
      summary: "Add an employee and make their invite code",
      params: idParams,
      body: z.object({ id: newIdSchema, displayName: nameSchema }),
      response: { 200: staffMemberSchema.extend({ invite: inviteSchema }) },
    },
  },
  change: {
    method: "PATCH",
    url: "/members/:id",
    schema: { ...ABOUT_ONE_MEMBER, summary: "Change a member", body: memberChangeSchema },
  },
  remove: {
    method: "DELETE",
    url: "/members/:id",
    schema: { ...ABOUT_ONE_MEMBER, summary: "Take a member off the staff; their records stay" },
  },
  rehire: {
    method: "POST",
    url: "/members/:id/rehire",
    schema: { ...ABOUT_ONE_MEMBER, summary: "Bring a removed member back" },
  },
  reinvite: {
    method: "POST",
    url: "/members/:id/invite",
    schema: { ...ABOUT_ONE_MEMBER, summary: "Make a fresh invite code, ending the old one" },
  },
  acceptInvite: {
    method: "POST",
    url: "/invites/accept",
    schema: {
      summary: "Join a workplace with an invite code",
      body: z.object({ code: inviteCodeSchema }),
      response: { 200: z.object({ workplaceId: idSchema }) },
    },
  },
  setLocationConsent: {
    method: "PUT",
    url: "/members/:id/location-consent",
    schema: {
      summary: "Allow or decline the reminder on leaving",
      params: idParams,
      body: z.object({ consent: consentAnswerSchema }),
      response: { 200: emptyReply },
    },
  },
} satisfies Record<string, Endpoint>;
