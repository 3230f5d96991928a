import * as z from "zod";
import { emptyReply, type Endpoint } from "./endpoint.ts";
import { locationConsentSchema, memberSchema } from "./members.ts";
import { workplaceSchema } from "./workplaces.ts";

export const PRIVACY_PATH = "/privacy";

const membershipSchema = memberSchema.extend({
  locationConsent: locationConsentSchema,
  workplace: workplaceSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const accountSchema = z.object({ email: z.string(), memberships: z.array(membershipSchema) });
export type Account = z.infer<typeof accountSchema>;

export const accountApi = {
  get: {
    method: "GET",
    url: "/account",
    schema: {
      summary: "The caller's address and workplaces, oldest first",
      response: { 200: accountSchema },
    },
  },
  delete: {
    method: "DELETE",
    url: "/account",
    schema: { summary: "Delete the login; its records stay", response: { 200: emptyReply } },
  },
} satisfies Record<string, Endpoint>;
