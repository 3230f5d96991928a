import { spawn } from "node:child_process";
import { once } from "node:events";
import { afterTest } from "./after-test.ts";
import { eventually } from "./eventually.ts";
import { aDatabaseUrl, SECRET } from "./server.ts";
import { anSmtpServer } from "./smtp.ts";

/** The production entry point, with exactly these settings. */
export function runServer(settings) {
  const child = spawn(process.execPath, ["server/src/main.ts"], { env: settings });
  let output = "";
  child.stdout.on("data", (text) => (output += text));
  child.stderr.on("data", (text) => (output += text));
  const exitCode = once(child, "close").then(([code]) => code);
  afterTest(() => child.kill("SIGKILL") && exitCode);
  return { child, exitCode, output: () => output };
}

/** Settings for a database that has no tables yet, and the mail server that they name. */
export async function workingSettings() {
  const smtp = await anSmtpServer();
  return { smtp, settings: settingsFor(await aDatabaseUrl("template0"), smtp) };
}

export function settingsFor(databaseUrl, smtp) {
  return {
    DATABASE_URL: databaseUrl,
    SESSION_SECRET: SECRET,
    SMTP_URL: smtp.url,
    MAIL_FROM: "Staff Clock <clock@example.com>",
    PORT: "0",
  };
}

export async function aServerProcess(settings) {
  const server = runServer(settings);
  await eventually(() => expect(server.output()).toContain("listening at"));
  const [url] = server.output().match(/http:\/\/127\.0\.0\.1:\d+/);
  const headers = { "content-type": "application/json" };
  const post = (path, body) =>
    fetch(url + path, { method: "POST", headers, body: JSON.stringify(body) });
  return { ...server, url, post };
}
