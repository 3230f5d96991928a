import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { afterTest } from "../../support/after-test.ts";

/** Stands in for Expo's push service on loopback, and keeps what it receives. */
export async function aPushService() {
  const pushes = [];
  let stalled;
  const server = createServer(async (request, response) => {
    const messages = await json(request);
    pushes.push(...messages);
    await stalled?.promise;
    const tickets = messages.map(() => ({ status: "ok", id: randomUUID() }));
    response.end(JSON.stringify({ data: tickets }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterTest(() => server.close().closeAllConnections());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    pushes,
    /** Leaves senders waiting until the returned function is called. */
    stall: () => (stalled = Promise.withResolvers()).resolve,
  };
}
