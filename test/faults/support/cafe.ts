import { randomUUID } from "node:crypto";
import { anEmail, aUid, TEL_AVIV } from "../../support/cafe.ts";
import { ok } from "../../support/server.ts";
import { aDeployment } from "./deployment.ts";

// More than a server has database connections, so that a stall which held one each would show.
export const STAFF_SIZE = 16;

/** A deployment with a workplace, its tag, its manager and its staff, all made over HTTP. */
export async function aDeployedCafe() {
  const deployment = await aDeployment();
  const manager = await aUser(deployment);
  const workplace = { name: "Café Nona", managerName: "Maya", ...TEL_AVIV };
  const { id } = await ok(manager.send("POST /workplaces", workplace));
  const tagUid = aUid();
  await ok(manager.send(`POST /workplaces/${id}/tags`, { uid: tagUid, label: "Front door" }));
  await ok(manager.send("PUT /account/push-token", { pushToken: randomUUID(), language: "en" }));

  const cafe = { ...deployment, id, tagUid, manager };
  const names = Array.from({ length: STAFF_SIZE }, (_, index) => `Barista ${index + 1}`);
  return { ...cafe, staff: await Promise.all(names.map((name) => anEmployee(cafe, name))) };
}

export function requestCode({ url }, email = anEmail()) {
  return send({ url }, "POST /auth/request-code", { email });
}

async function aUser({ url, smtp }) {
  const email = anEmail();
  await ok(requestCode({ url }, email));
  const [code] = smtp.mails.findLast((mail) => mail.to.text === email).text.match(/\d{6}/);
  const { token } = await ok(send({ url }, "POST /auth/verify-code", { email, code }));
  return { token, send: (route, body) => send({ url, token }, route, body) };
}

async function anEmployee(cafe, displayName) {
  const user = await aUser(cafe);
  const { invite } = await ok(
    cafe.manager.send(`POST /workplaces/${cafe.id}/members`, { displayName }),
  );
  await ok(user.send("POST /invites/accept", { code: invite.code }));

  function scan(intent, { id = randomUUID(), deviceTime = new Date(), url = cafe.url } = {}) {
    const body = { id, tagUid: cafe.tagUid, intent, deviceTime, sentAt: new Date() };
    return send({ url, token: user.token }, "POST /scans", body);
  }
  // An exit with no entry is held, and the manager gets a push about it.
  return { displayName, scan, makeHeldScan: () => ok(scan("out")) };
}

async function send({ url, token }, route, body) {
  const [method, path] = route.split(" ");
  const headers = {
    "content-type": "application/json",
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const reply = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
  return { status: reply.status, body: await reply.json() };
}
