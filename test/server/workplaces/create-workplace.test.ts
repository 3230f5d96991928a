import { randomUUID } from "node:crypto";
import { aCafe, aUser, TEL_AVIV } from "../../support/cafe.ts";
import { aServer, ok } from "../../support/server.ts";

const aWorkplace = (id) => ({ id, name: "Bar Yona", managerName: "Yona", ...TEL_AVIV });

test("a workplace that is sent twice with one id is made once", async () => {
  const user = await aUser(await aServer());
  const body = aWorkplace(randomUUID());

  await Promise.all([ok(user.post("/workplaces", body)), ok(user.post("/workplaces", body))]);

  expect((await ok(user.get("/account"))).memberships).toHaveLength(1);
});

test("the id of someone else's workplace gives no way into it", async () => {
  const cafe = await aCafe();
  const user = await aUser(cafe.server);

  expect((await user.post("/workplaces", aWorkplace(cafe.id))).body.code).toBe("invalid_input");
});
