import { aUser, TEL_AVIV } from "../../support/cafe.ts";
import { aServer } from "../../support/server.ts";

test("a refusal of typed input names its cause and its field", async () => {
  const user = await aUser(await aServer());

  const reply = await user.post("/workplaces", { name: "Nona", managerName: " ", ...TEL_AVIV });

  expect(reply).toEqual({
    status: 400,
    body: { code: "name_required", message: "A name is required.", field: "managerName" },
  });
});

test("a body that is not JSON is refused", async () => {
  const { app } = await aServer();
  const headers = { "content-type": "application/json" };

  const reply = await app.inject({ method: "POST", url: "/auth/request-code", headers, body: "{" });

  expect(reply.json().code).toBe("invalid_input");
});

test("a body over 16 KB is refused", async () => {
  const server = await aServer();

  const reply = await server.post("/auth/request-code", { email: "a".repeat(17_000) });

  expect(reply).toMatchObject({ status: 413, body: { code: "body_too_large" } });
});

test("an unknown route is refused in the same shape", async () => {
  const server = await aServer();

  expect(await server.get("/nowhere")).toMatchObject({ status: 404, body: { code: "not_found" } });
});

describe("past 600 requests in a minute", () => {
  async function aBusyUser(server) {
    const user = await aUser(server);
    await Promise.all(Array.from({ length: 600 }, () => user.get("/clock")));
    return user;
  }

  test("a sign-in is refused", async () => {
    const user = await aBusyUser(await aServer());

    expect((await user.get("/account")).body.code).toBe("too_many_requests");
  });

  test("a colleague on the same Wi-Fi is still served", async () => {
    const server = await aServer();
    await aBusyUser(server);

    expect((await (await aUser(server)).get("/clock")).status).toBe(200);
  });
});
