import { signInSchema } from "@staff-clock/core/api/auth";
import type { Endpoint } from "@staff-clock/core/api/endpoint";
import { notificationDataSchema } from "@staff-clock/core/api/notifications";
import * as z from "zod";

const mailSchema = z.object({ to: z.string(), subject: z.string() });
const pushSchema = z.object({
  to: z.string(),
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
});

/** What only the development server answers. */
export const devApi = {
  readInbox: {
    method: "GET",
    url: "/dev/inbox",
    schema: {
      summary: "What the server has sent lately",
      response: {
        200: z.object({ lastMail: mailSchema.optional(), pushes: z.array(pushSchema) }),
      },
    },
  },
  signIn: {
    method: "POST",
    url: "/dev/sign-in",
    schema: {
      summary: "Sign in with no code",
      body: z.object({ email: z.string() }),
      response: { 200: signInSchema },
    },
  },
} satisfies Record<string, Endpoint>;
