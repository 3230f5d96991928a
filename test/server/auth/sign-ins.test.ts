import { DAY_MS } from "@staff-clock/core/time";
import { aUser } from "../../support/cafe.ts";
import { aServer, ok, requestsTo } from "../../support/server.ts";

test("signing in again reaches the same user", async () => {
  const server = await aServer();
  const first = await aUser(server);

  expect((await aUser(server, first.email)).userId).toBe(first.userId);
});

test("signing out ends the token", async () => {
  const user = await aUser(await aServer());

  await ok(user.post("/auth/sign-out"));

  expect((await user.get("/account")).status).toBe(401);
});

test("signing out on one phone leaves the other signed in", async () => {
  const server = await aServer();
  const oldPhone = await aUser(server);
  const newPhone = await aUser(server, oldPhone.email);

  await ok(oldPhone.post("/auth/sign-out"));

  expect((await newPhone.get("/account")).status).toBe(200);
});

test("a token lapses after 90 days without use", async () => {
  const server = await aServer();
  const user = await aUser(server);

  server.clock.advance(91 * DAY_MS);

  expect((await user.get("/account")).body.code).toBe("signed_out");
});

test("use keeps a token alive", async () => {
  const server = await aServer();
  const user = await aUser(server);
  server.clock.advance(60 * DAY_MS);
  await ok(user.get("/account"));

  server.clock.advance(60 * DAY_MS);

  expect((await user.get("/account")).status).toBe(200);
});

test("a token signed with another secret is refused", async () => {
  const { token } = await aUser(
    await aServer({ secret: "another secret of thirty-two characters" }),
  );
  const server = await aServer();

  expect((await requestsTo(server.app, token).get("/account")).status).toBe(401);
});
