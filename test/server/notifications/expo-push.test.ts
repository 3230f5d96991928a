import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { afterTest } from "../../support/after-test.ts";

const NOT_REGISTERED = { status: "error", message: "…", details: { error: "DeviceNotRegistered" } };

const aMessage = (to = "phone") => ({
  to,
  title: "Hi",
  body: "There",
  channelId: "changes",
  data: {},
});
const acceptAll = (messages) => ({
  data: messages.map(({ to }) => ({ status: "ok", id: `for ${to}` })),
});

/** The real adapter and SDK, against a local server that answers as the test says. */
async function anExpoService(answer, timeoutMs) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const isZipped = request.headers["content-encoding"] === "gzip";
    const body = await json(isZipped ? request.pipe(createGunzip()) : request);
    requests.push({ url: request.url, authorization: request.headers.authorization, body });
    const { status = 200, data } = await answer(body);
    response.writeHead(status).end(JSON.stringify({ data }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  afterTest(() => server.close().closeAllConnections());

  // The SDK reads its address once, when it is loaded.
  process.env.EXPO_BASE_URL = `http://127.0.0.1:${server.address().port}`;
  jest.resetModules();
  const { createExpoPush } = jest.requireActual("@staff-clock/server/notifications/expo-push");
  return { requests, push: createExpoPush("access-token", timeoutMs) };
}

test("a message goes out urgent, on its channel, with the access token", async () => {
  const { push, requests } = await anExpoService(acceptAll);

  await push.send([aMessage()]);

  expect(requests).toMatchObject([
    {
      url: "/--/api/v2/push/send",
      authorization: "Bearer access-token",
      body: [{ ...aMessage(), priority: "high" }],
    },
  ]);
});

test("a request holds at most 100 messages", async () => {
  const { push, requests } = await anExpoService(acceptAll);

  await push.send(Array.from({ length: 101 }, (_, index) => aMessage(`phone ${index}`)));

  expect(requests.map(({ body }) => body.length)).toEqual([100, 1]);
});

test("tickets and dead tokens are matched to their phones", async () => {
  const { push } = await anExpoService(() => ({
    data: [NOT_REGISTERED, { status: "ok", id: "1" }],
  }));

  expect(await push.send([aMessage("old"), aMessage("new")])).toEqual({
    tickets: [{ id: "1", to: "new" }],
    failures: [{ to: "old", cause: "DeviceNotRegistered", isTokenDead: true }],
  });
});

test("of failed receipts, only DeviceNotRegistered means a dead token", async () => {
  const tooBig = { status: "error", details: { error: "MessageTooBig" } };
  const { push } = await anExpoService(() => ({
    data: { a: NOT_REGISTERED, b: tooBig, c: { status: "ok" } },
  }));

  const failures = await push.readReceipts(["a", "b", "c", "d"].map((id) => ({ id, to: id })));

  expect(failures).toMatchObject([
    { to: "a", isTokenDead: true },
    { to: "b", isTokenDead: false },
  ]);
});

test("a 503 rejects, so that the job is tried again", async () => {
  const { push } = await anExpoService(() => ({ status: 503 }));

  await expect(push.send([aMessage()])).rejects.toThrow("503");
});

test("a service that never answers times out", async () => {
  const { push } = await anExpoService(() => new Promise(() => {}), 50);

  await expect(push.send([aMessage()])).rejects.toMatchObject({
    message: expect.stringContaining("timed out"),
  });
});
