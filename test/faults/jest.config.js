import rootConfig from "../../jest.config.js";

const node = rootConfig.projects.find(({ displayName }) => displayName === "node");

// Without the project's template database: each test starts a PostgreSQL cluster of its own.
export default {
  rootDir: "../..",
  testMatch: ["<rootDir>/test/faults/**/*.test.ts"],
  testTimeout: 120_000,
  transform: node.transform,
  transformIgnorePatterns: node.transformIgnorePatterns,
};
