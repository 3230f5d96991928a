import { createHttpServer } from "@staff-clock/server/http/create-http-server";
import { aCafe, anEmployee } from "../../support/cafe.ts";

test("a route with no access rule cannot be added", async () => {
  const server = await createHttpServer({}, { level: "silent" });

  expect(() => server.get("/secrets", () => ({}))).toThrow("GET /secrets declares no access rule");
});

test("an employee cannot read a colleague's shift", async () => {
  const cafe = await aCafe();
  const shift = await (await anEmployee(cafe)).clockIn();
  const omer = await anEmployee(cafe, "Omer");

  expect((await omer.get(`/shifts/${shift.id}`)).body.code).toBe("not_allowed");
});

test("another workplace's manager cannot tell that a shift exists", async () => {
  const cafe = await aCafe();
  const shift = await (await anEmployee(cafe)).clockIn();
  const { manager } = await aCafe({ server: cafe.server });

  expect((await manager.get(`/shifts/${shift.id}`)).body.code).toBe("not_found");
});
