import { SECOND_MS } from "@staff-clock/core/time";
import { chunk, withTimeout, zip } from "es-toolkit";
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from "expo-server-sdk";
import type { PushChannel, PushFailure } from "./push-channel.ts";

const TIMEOUT_MS = 15 * SECOND_MS;

export function createExpoPush(
  accessToken: string | undefined,
  timeoutMs = TIMEOUT_MS,
): PushChannel {
  // The SDK sets no timeout. A client for each call keeps a hung one from holding up the next.
  function call<Reply>(request: (expo: Expo) => Promise<Reply>): Promise<Reply> {
    return withTimeout(() => request(new Expo({ accessToken })), timeoutMs);
  }

  return {
    async send(messages) {
      const replies: ExpoPushTicket[] = [];
      for (const batch of chunk(messages, Expo.pushNotificationChunkSizeLimit)) {
        const urgent = batch.map(
          (message) => ({ ...message, priority: "high", sound: "default" }) as const,
        );
        replies.push(...(await call((expo) => expo.sendPushNotificationsAsync(urgent))));
      }
      const sent = zip(messages, replies);
      return {
        tickets: sent.flatMap(([{ to }, reply]) =>
          reply.status === "ok" ? { id: reply.id, to } : [],
        ),
        failures: sent.flatMap(([{ to }, reply]) => failuresIn(reply, to)),
      };
    },

    async readReceipts(tickets) {
      const ids = tickets.map(({ id }) => id);
      const receipts = await call((expo) => expo.getPushNotificationReceiptsAsync(ids));
      return tickets.flatMap(({ id, to }) => failuresIn(receipts[id], to));
    },
  };
}

function failuresIn(reply: ExpoPushReceipt | undefined, to: string): PushFailure[] {
  if (reply?.status !== "error") return [];
  // Not the reply's message, which quotes the token.
  const cause = reply.details?.error ?? "Unknown";
  return [{ to, cause, isTokenDead: cause === "DeviceNotRegistered" }];
}
