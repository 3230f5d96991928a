import { setImmediate } from "node:timers/promises";

const NO_REPLY = null;

/** What may become of a request. `deliver` hands it to the server. */
export const FATES = {
  delivered: (deliver) => deliver(),
  doubled: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  requestLost: async () => NO_REPLY,
  replyLost: (deliver) => deliver().then(() => NO_REPLY),
  badGateway: (deliver) => deliver().then(() => ({ statusCode: 502, body: "Bad Gateway" })),
  wifiPortal: async () => ({ statusCode: 200, body: "<html>Welcome</html>" }),
  offline: () => Promise.reject(new TypeError("Network request failed")),
};

/** One phone's way to the server. Requests go in turn, so that a seed always runs the same way. */
export function aNetwork({ cafe, replies, count }) {
  let lastExchange = Promise.resolve();
  const network = { usualFate: "delivered", nextFate: null, lastScan: null };

  async function deliver(request) {
    const { statusCode, body } = await cafe.server.app.inject(request);
    if (request.url === "/scans" && statusCode === 200) network.lastScan = request;
    count(`server: ${statusCode}`);
    replies.push({ request, statusCode, body });
    return { statusCode, body };
  }

  async function fetch(url, { signal, ...init }) {
    const fate = network.nextFate ?? network.usualFate;
    network.nextFate = null;
    count(`network: ${fate}`);
    const exchange = lastExchange.then(() => FATES[fate](() => deliver({ url, ...init })));
    lastExchange = Promise.allSettled([exchange]);

    const reply = await exchange;
    if (reply === NO_REPLY) await new Promise((_, fail) => signal.addEventListener("abort", fail));
    return { ok: reply.statusCode === 200, json: async () => JSON.parse(reply.body) };
  }

  /** Waits until the app has nothing left to do but wait for a timer. */
  async function fallQuiet() {
    const awaited = lastExchange;
    await awaited;
    await setImmediate();
    if (awaited !== lastExchange) await fallQuiet();
  }

  return Object.assign(network, { deliver, fetch, fallQuiet });
}
