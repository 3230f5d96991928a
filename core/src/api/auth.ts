import * as z from "zod";
import { languageSchema } from "../language.ts";
import { emailSchema, signInCodeSchema } from "../typed-input.ts";
import { emptyReply, idSchema, type Endpoint } from "./endpoint.ts";

export const signInSchema = z.object({ token: z.string(), userId: idSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const authApi = {
  requestCode: {
    method: "POST",
    url: "/auth/request-code",
    schema: {
      summary: "E-mail a one-time code",
      body: z.object({ email: emailSchema, language: languageSchema.default("he") }),
      response: { 200: emptyReply },
    },
  },
  verifyCode: {
    method: "POST",
    url: "/auth/verify-code",
    schema: {
      summary: "Trade the code for a token",
      body: z.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: signInSchema },
    },
  },
  signOut: {
    method: "POST",
    url: "/auth/sign-out",
    schema: { summary: "End this sign-in", response: { 200: emptyReply } },
  },
} satisfies Record<string, Endpoint>;
