import { signInSchema } from "@staff-clock/core/api/auth";
import type { Endpoint } from "@staff-clock/core/api/endpoint";
import * as z from "zod";

/** What only the development server answers. */
export const devApi = {
  readInbox: {
    method: "GET",
    url: "/dev/inbox",
    schema: {
      summary: "What the server has sent lately",
      response: {
        200: z.object({ lastMail: z.object({ to: z.string(), subject: z.string() }).optional() }),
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
