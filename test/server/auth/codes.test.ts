import { DAY_MS, HOUR_MS, MINUTE_MS } from "@staff-clock/core/time";
import { anEmail, aUser } from "../../support/cafe.ts";
import { aServer, ok } from "../../support/server.ts";

const times = (count, action) => Promise.all(Array.from({ length: count }, () => action()));

async function anAddress(parts) {
  const server = await aServer(parts);
  const email = anEmail();
  const verify = (code = server.lastCodeFor(email)) =>
    server.post("/auth/verify-code", { email, code });
  return {
    server,
    email,
    verify,
    requestCode: () => server.post("/auth/request-code", { email }),
    guessWrong: () => verify(server.lastCodeFor(email) === "000000" ? "000001" : "000000"),
  };
}

test("a code works once", async () => {
  const { requestCode, verify } = await anAddress();
  await requestCode();
  await ok(verify());

  const { body } = await verify();

  expect(body).toMatchObject({ code: "code_invalid", message: "Code invalid or expired" });
});

test("a code expires after ten minutes", async () => {
  const { server, requestCode, verify } = await anAddress();
  await requestCode();
  server.clock.advance(10 * MINUTE_MS);

  expect((await verify()).body.code).toBe("code_invalid");
});

test("a new code ends the old one", async () => {
  const { server, email, requestCode, verify } = await anAddress();
  await requestCode();
  const oldCode = server.lastCodeFor(email);
  await requestCode();

  expect((await verify(oldCode)).body.code).toBe("code_invalid");
});

test("the code itself is not stored", async () => {
  const { server, email, requestCode } = await anAddress();
  await requestCode();

  const rows = await server.db.selectFrom("signInCodes").selectAll().execute();

  expect(rows.flatMap(Object.values)).not.toContain(server.lastCodeFor(email));
});

test("a code survives four wrong tries", async () => {
  const { requestCode, guessWrong, verify } = await anAddress();
  await requestCode();
  await times(4, guessWrong);

  expect((await verify()).status).toBe(200);
});

test("five wrong tries end a code, even when they race", async () => {
  const { requestCode, guessWrong, verify } = await anAddress();
  await requestCode();
  await times(5, guessWrong);

  expect((await verify()).body.code).toBe("code_invalid");
});

test("an address gets five codes an hour, even when requests race", async () => {
  const { server, requestCode } = await anAddress();

  const replies = await times(8, requestCode);

  expect(replies.filter(({ body }) => body.code === "too_many_codes")).toHaveLength(3);
  expect(server.mails).toHaveLength(5);
});

describe("after twenty wrong tries", () => {
  async function aGuessedAddress() {
    const address = await anAddress();
    for (let code = 0; code < 4; code += 1) {
      await address.requestCode();
      await times(5, address.guessWrong);
    }
    return address;
  }

  test("even the right code is refused", async () => {
    const { requestCode, verify } = await aGuessedAddress();
    await requestCode();

    expect((await verify()).body.code).toBe("too_many_tries");
  });

  test("the address can sign in again the next day", async () => {
    const { server, requestCode, verify } = await aGuessedAddress();
    server.clock.advance(DAY_MS + HOUR_MS);
    await requestCode();

    expect((await verify()).status).toBe(200);
  });
});

test("known and unknown addresses get the same answer", async () => {
  const { server, requestCode } = await anAddress();
  const { email } = await aUser(server);

  expect(await server.post("/auth/request-code", { email })).toEqual(await requestCode());
});

test("forty people can sign up from one IP address at once", async () => {
  const server = await aServer();

  expect(await times(40, () => aUser(server))).toHaveLength(40);
});

describe("when the mail server fails", () => {
  const mailer = { send: ({ to }) => Promise.reject(new Error(`550 <${to}>: no such user`)) };

  test("the hour's codes are not used up", async () => {
    const { requestCode } = await anAddress({ mailer });
    await times(5, requestCode);

    expect((await requestCode()).body.code).toBe("server_error");
  });

  test("the failure is logged without the address", async () => {
    const { server, email, requestCode } = await anAddress({ mailer });

    await requestCode();

    expect(server.logLines.join()).toContain("no such user");
    expect(server.logLines.join()).not.toContain(email);
  });
});
