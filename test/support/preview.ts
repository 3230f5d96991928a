import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { afterTest } from "./after-test.ts";
import { eventually } from "./eventually.ts";

const START_PATIENCE_MS = 120_000;

/** Runs `npm run dev` on ports and a database of its own, and gives the preview's address. */
export async function aPreview() {
  const env = {
    ...process.env,
    NODE_ENV: "development",
    HOST: "127.0.0.1",
    PORT: await getPort({ host: "127.0.0.1" }),
    PREVIEW_PORT: await getPort({ host: "127.0.0.1" }),
    DEV_DATABASE: `${process.env.TEMPLATE_DATABASE}_preview`,
  };
  const dev = spawn("npm", ["run", "dev"], { env, detached: true });
  const closed = once(dev, "close");
  afterTest(() => process.kill(-dev.pid, "SIGKILL") && closed);
  let output = "";
  dev.stdout.on("data", (text) => (output += text));

  await eventually(() => {
    expect(output).toContain("Ready");
    expect(output).toContain("Waiting on");
  }, START_PATIENCE_MS);
  return `http://localhost:${env.PREVIEW_PORT}`;
}

export async function aTab(window, url) {
  const page = await window.newPage();
  await page.goto(url, { timeout: START_PATIENCE_MS });
  const phone = page.getByRole("main");
  return {
    page,
    press: (name) => page.getByRole("button", { name, exact: true }).click(),
    openTab: (name) => phone.getByRole("tab", { name }).click(),
    fillIn: (name, text) => phone.getByRole("textbox", { name, exact: true }).fill(text),
    read: (text) => phone.getByText(text).first().innerText(),
  };
}
