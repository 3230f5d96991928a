import { DAY_MS } from "@staff-clock/core/time";
import { randomUUID } from "node:crypto";
import { aCafe, anInvitee, aUser } from "../../support/cafe.ts";
import { ok } from "../../support/server.ts";

async function anInvite() {
  const cafe = await aCafe();
  const { invite } = await anInvitee(cafe);
  const accept = (user, code = invite.code) => user.post("/invites/accept", { code });
  return { cafe, accept, user: await aUser(cafe.server) };
}

test("accepting an invite makes an active employee under the invited name", async () => {
  const { cafe, accept, user } = await anInvite();

  await ok(accept(user));

  expect((await ok(user.get("/account"))).memberships).toMatchObject([
    { displayName: "Dana", role: "employee", status: "active", workplace: { id: cafe.id } },
  ]);
});

test("of two people racing for one code, one gets in", async () => {
  const { cafe, accept, user } = await anInvite();
  const rival = await aUser(cafe.server);

  const replies = await Promise.all([accept(user), accept(rival)]);

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("an invite expires after seven days", async () => {
  const { cafe, accept, user } = await anInvite();

  cafe.clock.advance(7 * DAY_MS);

  expect((await accept(user)).body.code).toBe("invite_invalid");
});

test("a member who tries a colleague's code does not spend it", async () => {
  const { cafe, accept, user } = await anInvite();

  expect((await accept(cafe.manager)).body.code).toBe("already_member");
  expect((await accept(user)).status).toBe(200);
});

test("an account gets ten wrong tries an hour, even when they race", async () => {
  const { accept, user } = await anInvite();

  const replies = await Promise.all(Array.from({ length: 13 }, () => accept(user, "ZZZZZZ")));

  expect(replies.filter(({ body }) => body.code === "too_many_tries")).toHaveLength(3);
});

test("the staff list stops showing a code once it is used", async () => {
  const { cafe, accept, user } = await anInvite();

  await ok(accept(user));

  const [dana] = await ok(cafe.manager.get(`${cafe.path}/members`));
  expect(dana).toMatchObject({ displayName: "Dana", invite: null });
});

test("an invite that is sent twice with one id makes one member", async () => {
  const cafe = await aCafe();
  const body = { id: randomUUID(), displayName: "Dana" };
  const first = await ok(cafe.manager.post(`${cafe.path}/members`, body));

  expect(await ok(cafe.manager.post(`${cafe.path}/members`, body))).toEqual(first);
});

test("a join that is sent twice succeeds twice", async () => {
  const { accept, user } = await anInvite();
  const first = await ok(accept(user));

  expect(await ok(accept(user))).toEqual(first);
});
