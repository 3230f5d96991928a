import { buildServer } from "@staff-clock/server/build-server";
import { openServices } from "@staff-clock/server/services";
import { randomBytes } from "node:crypto";
import { createDatabase, urlOfDatabase } from "../../dev/local-database.ts";
import { afterTest } from "./after-test.ts";
import { aClock } from "./clock.ts";
import { aPushChannel } from "./push.ts";

export const SECRET = "a secret that only the tests know of";

let databaseOfThisFile;

/** A migrated database with nothing in it. */
export async function aDatabaseUrl(template = process.env.TEMPLATE_DATABASE) {
  const name = `${process.env.TEMPLATE_DATABASE}_${randomBytes(4).toString("hex")}`;
  await createDatabase(name, template);
  return urlOfDatabase(name);
}

/** The real server on real PostgreSQL, with a clock to move, and its mail and log to read. */
export async function aServer({ clock = aClock(), secret = SECRET, trustProxy, ...parts } = {}) {
  const databaseUrl = parts.databaseUrl ?? (await (databaseOfThisFile ??= aDatabaseUrl()));
  const mails = [];
  const logLines = [];
  const mailer = { send: async (mail) => void mails.push(mail) };
  const push = aPushChannel();
  const services = await openServices({ databaseUrl, clock, mailer, push, ...parts }, secret);
  const app = await buildServer(services, {
    log: { stream: { write: (line) => logLines.push(line) } },
    operator: { name: "Clock & Co", contact: "privacy@example.com" },
    trustProxy,
  });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  afterTest(async () => {
    app.server.closeAllConnections();
    await app.close();
  });

  return {
    app,
    url,
    ...services,
    mails,
    logLines,
    ...requestsTo(app),
    lastCodeFor: (email) => mails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0],
  };
}

/** Each method resolves to `{ status, body }`. */
export function requestsTo(app, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const send = (method) => async (url, payload) => {
    const reply = await app.inject({ method, url, payload, headers });
    return { status: reply.statusCode, body: reply.json() };
  };
  return {
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
  };
}

/** The body of a request that a test needs to succeed on its way to what it checks. */
export async function ok(request) {
  const { status, body } = await request;
  if (status !== 200) throw new Error(`Expected 200, got ${status} ${JSON.stringify(body)}`);
  return body;
}
