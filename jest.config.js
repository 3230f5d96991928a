import expoPreset from "jest-expo/jest-preset.js";
import { availableParallelism } from "node:os";

// Jest runs CommonJS, so packages that ship only as ES modules go through Babel too.
const ES_MODULES = [
  "kysely",
  "cookie",
  "get-port",
  "jose",
  "pg-boss",
  "expo-server-sdk",
  "serialize-error",
  "non-error",
  "fast-check",
  "superjson",
  "copy-anything",
  "is-what",
];

// Far from Israel, so that any use of the machine's own zone shows up as a wrong time.
process.env.TZ = "America/New_York";

const shared = {
  globalSetup: "./test/support/create-template-database.ts",
  globalTeardown: "./test/support/drop-test-databases.ts",
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ),
};

function nodeProject(displayName, folders) {
  return {
    ...shared,
    displayName,
    testMatch: [`<rootDir>/test/${folders}/**/*.test.ts`],
    transform: {
      "\\.m?[jt]s$": [
        "babel-jest",
        {
          presets: ["@babel/preset-typescript"],
          plugins: [
            "@babel/plugin-transform-export-namespace-from",
            "@babel/plugin-transform-modules-commonjs",
          ],
        },
      ],
    },
  };
}

function phoneProject(platform, folders) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${folders}/**/*.test.{ts,tsx}`],
    setupFiles: ["./test/support/hermes-intl.ts"],
  };
}

export default {
  testTimeout: 60_000,
  // More would use up PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    nodeProject("node", "{core,server,simulation}"),
    nodeProject("browser", "browser"),
    // The acceptance checks and the adapters run on both. The rest does not depend on the system.
    phoneProject("ios", "{acceptance,mobile/device}"),
    phoneProject("android", "{acceptance,mobile}"),
  ],
};
