import { startSignIn } from "@staff-clock/server/auth/sign-ins";
import * as fc from "fast-check";
import { aCafeWithEveryRecord, routeTable } from "../../support/route-table.ts";

const REQUESTS_A_ROUTE = 60;
const PAGES = ["POST /delete-account", "POST /delete-account/confirm"].map((route) => ({
  route,
  allowed: [],
  body: { email: "dana@example.com", code: "123456", confirmation: "DELETE" },
}));

const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom("", "ab\u0000cd", "ab\uD800cd", "'; --", "א".repeat(600), "x".repeat(20_000)),
  fc.constantFrom(
    "0000-01-01T00:00:00Z",
    "1969-01-01T00:00:00Z",
    "2199-12-31T23:59:59+23:59",
    "2026-02-30T00:00:00Z",
  ),
  fc.constantFrom("0000-01", "1900-01", "2099-12", "2026-13"),
);
const awkwardValue = fc.oneof(awkwardText, fc.jsonValue(), fc.double());

function awkwardRequests(body = {}) {
  const field = fc.constantFrom("id", "__proto__", ...Object.keys(body));
  const oneFieldSpoiled = fc
    .tuple(field, awkwardValue)
    .map(([name, value]) => JSON.stringify({ ...body, [name]: value }));
  const inPath = fc.oneof(
    awkwardText.map((text) => encodeURIComponent(text.toWellFormed())),
    fc.constant("%zz"),
  );
  const payload = fc.constant(JSON.stringify(body));
  return fc.oneof(
    { arbitrary: fc.record({ payload: oneFieldSpoiled }), weight: 4 },
    fc.record({ payload: fc.oneof(awkwardText, fc.json()) }),
    fc.record({
      payload,
      type: fc.constantFrom("text/plain", "application/x-www-form-urlencoded", ";"),
    }),
    fc.record({ payload, id: inPath }),
    fc.record({ payload, month: inPath }),
  );
}

test("no malformed or oversized request to any route gives a 5xx", async () => {
  const { cafe, dana, requestFor } = await aCafeWithEveryRecord();
  const failures = [];

  for (const [seed, { route, allowed, body }] of [...PAGES, ...routeTable(cafe)].entries()) {
    // A sign-in for each route, so that none of this is stopped by the rate limit.
    const { token } = await startSignIn(
      cafe.server,
      allowed.includes("manager") ? cafe.manager.email : dana.email,
    );
    const samples = await fc.sample(awkwardRequests(body), { seed, numRuns: REQUESTS_A_ROUTE });
    for (const { payload, type = "application/json", ...params } of samples) {
      const headers = { authorization: `Bearer ${token}`, "content-type": type };
      const request = { ...requestFor(route, params), payload };
      const reply = await cafe.server.app.inject({ ...request, headers });
      if (reply.statusCode >= 500) failures.push(request);
    }
  }

  expect(failures).toEqual([]);
});
