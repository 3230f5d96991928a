import { createHttpServer } from "@staff-clock/server/http/create-http-server";
import { aCafe, anEmployee, aUser } from "../../support/cafe.ts";
import { aCafeWithEveryRecord, CALLERS, routeTable } from "../../support/route-table.ts";
import { ok } from "../../support/server.ts";
import { watchStream } from "../../support/stream.ts";

const DENIALS = ["signed_out", "not_allowed", "not_found"];

const MAKE_CALLER = {
  nobody: ({ cafe }) => ({ ...cafe.server, token: "none" }),
  stranger: ({ cafe }) => aUser(cafe.server),
  colleague: ({ cafe }) => anEmployee(cafe, "Omer"),
  employee: ({ dana }) => dana,
  "removed member": ({ cafe, dana }) => ok(cafe.manager.remove(dana)).then(() => dana),
  "other manager": async ({ cafe }) => (await aCafe({ server: cafe.server })).manager,
  manager: ({ cafe }) => cafe.manager,
};

describe.each(CALLERS)("the caller “%s”", (who) => {
  test("gets into exactly the routes that the table allows", async () => {
    const made = await aCafeWithEveryRecord();
    const table = routeTable(made.cafe);
    let caller = await MAKE_CALLER[who](made);

    const entered = [];
    for (const { route, body } of table) {
      const { method, url } = made.requestFor(route);
      const reply = await caller[method.toLowerCase()](url, body);
      if (!DENIALS.includes(reply.body.code)) entered.push(route);
      if (url === "/auth/sign-out" && caller.email) {
        caller = await aUser(made.cafe.server, caller.email);
      }
    }

    expect(entered).toEqual(
      table.filter(({ allowed }) => allowed.includes(who)).map(({ route }) => route),
    );
  });

  test("gets the stream only as its manager", async () => {
    const made = await aCafeWithEveryRecord();
    const caller = await MAKE_CALLER[who](made);

    const [{ status }] = await Promise.allSettled([watchStream(made.cafe, caller)]);

    expect(status).toBe(who === "manager" ? "fulfilled" : "rejected");
  });
});

test("the table has every route of the OpenAPI document", async () => {
  const cafe = await aCafe();

  const { paths } = await ok(cafe.server.get("/openapi.json"));

  const documented = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(documented)).toEqual(new Set(routeTable(cafe).map(({ route }) => route)));
});

test("a route with no access rule cannot be added", async () => {
  const server = await createHttpServer({}, { log: { level: "silent" } });

  expect(() => server.get("/secrets", () => ({}))).toThrow("GET /secrets declares no access rule");
});

test("another workplace's manager cannot tell that a shift exists", async () => {
  const cafe = await aCafe();
  const shift = await (await anEmployee(cafe)).clockIn();
  const { manager } = await aCafe({ server: cafe.server });

  expect((await manager.get(`/shifts/${shift.id}`)).body.code).toBe("not_found");
});

test("an employee's own report holds nothing of a colleague's", async () => {
  const { cafe, dana } = await aCafeWithEveryRecord();
  await (await anEmployee(cafe, "Omer")).clockIn();

  const report = await ok(dana.get(`/members/${dana.memberId}/reports/2026-10`));

  expect(JSON.stringify(report)).not.toContain("Omer");
});
