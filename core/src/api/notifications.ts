import * as z from "zod";
import { languageSchema } from "../language.ts";
import { emptyReply, idSchema, type Endpoint } from "./endpoint.ts";

/** Android's notification channels. */
export type Channel = "changes" | "reminders";

/** What a notification carries, so that a tap can open what it is about. */
export const notificationDataSchema = z.object({
  kind: z.string(),
  workplaceId: idSchema,
  shiftId: idSchema.optional(),
});
export type NotificationData = z.infer<typeof notificationDataSchema>;

export const notificationsApi = {
  registerPhone: {
    method: "PUT",
    url: "/account/push-token",
    schema: {
      summary: "Send this sign-in's notifications to this phone, in this language",
      body: z.object({ pushToken: z.string().regex(/^[!-~]{1,200}$/), language: languageSchema }),
      response: { 200: emptyReply },
    },
  },
} satisfies Record<string, Endpoint>;
