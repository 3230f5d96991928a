import { aCafeWithEdit, anEmail } from "../../support/cafe.ts";
import { aServer } from "../../support/server.ts";

const LIMIT_PER_IP_ADDRESS = 200;

/** One visitor uses up their limit. Gives the status that a second one, at another address, gets. */
async function statusOfSecondVisitor({ app }) {
  const guessFrom = (address) =>
    app.inject({
      method: "POST",
      url: "/auth/verify-code",
      headers: { "x-forwarded-for": address },
      payload: { email: anEmail(), code: "000000" },
    });
  await Promise.all(Array.from({ length: LIMIT_PER_IP_ADDRESS }, () => guessFrom("203.0.113.1")));
  return (await guessFrom("203.0.113.2")).statusCode;
}

test("behind a trusted proxy, each visitor has their own limit", async () => {
  expect(await statusOfSecondVisitor(await aServer({ trustProxy: ["127.0.0.1"] }))).toBe(400);
});

test("by default, a forwarded address is not believed", async () => {
  expect(await statusOfSecondVisitor(await aServer())).toBe(429);
});

test("the log holds no address, token, name, reason or record's id", async () => {
  const { cafe, dana, shift } = await aCafeWithEdit();

  const requestLines = cafe.server.logLines.filter((line) => JSON.parse(line).reqId).join();

  expect(requestLines).toContain("/shifts/:id");
  for (const secret of [dana.email, dana.token, "Dana", "Left early", shift.id, "127.0.0.1"]) {
    expect(requestLines).not.toContain(secret);
  }
});
