import { randomUUID } from "node:crypto";
import { eventually } from "./eventually.ts";

/** Records what the server pushes. */
export function aPushChannel() {
  const sent = [];
  return {
    sent,
    async send(messages) {
      sent.push(...messages);
      return { tickets: messages.map(({ to }) => ({ id: randomUUID(), to })), failures: [] };
    },
    readReceipts: async () => [],
  };
}

/** Registers a phone for the user's pushes. */
export async function aPushPhone(server, user, { language = "en", pushToken = randomUUID() } = {}) {
  await user.put("/account/push-token", { pushToken, language });
  return {
    pushToken,
    async received() {
      await pushesSettled(server);
      return server.push.sent.filter(({ to }) => to === pushToken);
    },
  };
}

/** Waits until every queued push has had its first try. */
export function pushesSettled({ jobs }) {
  return eventually(async () => {
    const states = (await jobs.findJobs("push")).map((job) => job.state);
    expect(states.filter((state) => state === "created" || state === "active")).toEqual([]);
  });
}
