import { eventually } from "../support/eventually.ts";
import { aServerProcess, runServer, workingSettings } from "../support/server-process.ts";

test("the server migrates an empty database and signs someone in over SMTP", async () => {
  const { smtp, settings } = await workingSettings();
  const server = await aServerProcess(settings);
  const email = "maya@example.com";

  await server.post("/auth/request-code", { email });
  const [code] = smtp.mails[0].text.match(/\d{6}/);
  const reply = await server.post("/auth/verify-code", { email, code });

  expect(await reply.json()).toHaveProperty("token");
});

test("missing and bad settings stop the start with one line that names them", async () => {
  const server = runServer({ SESSION_SECRET: "short", MAIL_FROM: "a@example.com", PORT: "http" });

  expect(await server.exitCode).toBe(1);
  expect(server.output()).toBe(
    "Cannot start: DATABASE_URL is missing; SESSION_SECRET must have at least 32 characters; " +
      "SMTP_URL is missing; PORT must be a port number\n",
  );
});

test("a database that cannot be used stops the start with one line that names DATABASE_URL", async () => {
  const { settings } = await workingSettings();

  const server = runServer({ ...settings, DATABASE_URL: `${settings.DATABASE_URL}_missing` });

  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/^Cannot start: .*DATABASE_URL.*does not exist\)\n$/);
});

test("two processes that start at once on one empty database act as one server", async () => {
  const { smtp, settings } = await workingSettings();
  const [first, second] = await Promise.all([aServerProcess(settings), aServerProcess(settings)]);
  const email = "maya@example.com";

  await first.post("/auth/request-code", { email });
  const reply = await second.post("/auth/verify-code", {
    email,
    code: smtp.mails[0].text.match(/\d{6}/)[0],
  });

  expect(reply.status).toBe(200);
});

test("on SIGTERM the server finishes the request in hand, then exits cleanly", async () => {
  const { smtp, settings } = await workingSettings();
  const server = await aServerProcess(settings);
  const resume = smtp.stall();
  const reply = server.post("/auth/request-code", { email: "maya@example.com" });
  await eventually(() => expect(smtp.mails).toHaveLength(1));

  server.child.kill("SIGTERM");
  await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toBeDefined());
  resume();

  expect((await reply).status).toBe(200);
  expect(await server.exitCode).toBe(0);
});
