// Exports the iOS and Android bundles as a store build would, and checks what went into them.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { STORE_SETTINGS } from "./store-settings.ts";

const MOBILE = path.join(import.meta.dirname, "../mobile");
// A source map names each file from the root of the repository.
const REAL_DEVICE = "/mobile/src/device/native/native-device.ts";
const NOT_FOR_PHONES = /^\/(dev|test|server)\//;
const BYTES_PER_MB = 1_000_000;
const EMPTY_ROUTER_APP_MB = 2.4;
const MOST_TIMES_EMPTY = 2.3;

const output = mkdtempSync(path.join(tmpdir(), "staff-clock-bundles-"));
process.on("exit", () => rmSync(output, { recursive: true, force: true }));
execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", output], {
  cwd: MOBILE,
  env: { ...process.env, ...STORE_SETTINGS },
  stdio: "inherit",
});

for (const platform of ["ios", "android"]) {
  const bytecode = findBytecode(platform);
  const sources = readSources(bytecode);
  const megabytes = statSync(bytecode).size / BYTES_PER_MB;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);

  await test(`the ${platform} bundle is at most ${MOST_TIMES_EMPTY} times an empty app`, () => {
    assert.ok(megabytes <= MOST_TIMES_EMPTY * EMPTY_ROUTER_APP_MB);
  });

  await test(`the ${platform} bundle holds the real adapters`, () => {
    assert.ok(sources.includes(REAL_DEVICE));
  });

  await test(`the ${platform} bundle holds nothing from dev/, test/ or server/`, () => {
    const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
    assert.deepEqual(strays, []);
  });
}

function findBytecode(platform: string): string {
  const [file, ...others] = globSync(`${output}/_expo/static/js/${platform}/*.hbc`);
  assert.ok(file && others.length === 0, `Expected one Hermes bundle for ${platform}.`);
  return file;
}

function readSources(bytecode: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bytecode}.map`, "utf8"));
  return sourceMap.sources;
}
