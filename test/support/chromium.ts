import { chromium } from "playwright-core";
import which from "which";
import { afterTest } from "./after-test.ts";

/** A window of the installed Chromium: the one on PATH, or the one that CHROMIUM names. */
export async function aBrowserWindow(options) {
  const browser = await chromium.launch({
    executablePath: await which(process.env.CHROMIUM ?? "chromium"),
  });
  afterTest(() => browser.close());
  return browser.newContext({ locale: "en-US", viewport: { width: 900, height: 900 }, ...options });
}
