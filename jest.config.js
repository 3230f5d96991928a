import expoPreset from "jest-expo/jest-preset.js";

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

function phoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{mobile,acceptance}/**/*.test.{ts,tsx}"],
    setupFiles: ["./test/support/hermes-intl.ts"],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    nodeProject("node", "{core,server,dev,simulation}"),
    nodeProject("browser", "browser"),
    phoneProject("ios"),
    phoneProject("android"),
  ],
};
