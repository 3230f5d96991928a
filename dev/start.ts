import concurrently from "concurrently";
import { settings } from "./settings.ts";

const server = { name: "server", command: "node server/main.ts" };
const preview = {
  name: "preview",
  command: `expo start --localhost --port ${settings.PREVIEW_PORT}`,
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${settings.PORT}`,
  },
};

const { result } = concurrently([server, preview], {
  cwd: import.meta.dirname,
  killOthersOn: ["failure", "success"],
});
// Whichever one failed has already said why.
await result.catch(() => process.exit(1));
