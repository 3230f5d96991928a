import Constants from "expo-constants";
import { addNetworkStateListener } from "expo-network";
import * as z from "zod";
import type { Network } from "../device.ts";

const serverUrlSchema = z
  .url({ protocol: /^https?$/, error: "Set SERVER_URL to the server's http or https address." })
  .transform((url) => url.replace(/\/+$/, ""));

export function createNetwork(): Network {
  return {
    serverUrl: serverUrlSchema.parse(Constants.expoConfig?.extra?.serverUrl),
    fetch: (url, init) => fetch(url, init),
    openSocket: (url, protocols) => new WebSocket(url, protocols),
    onChange(listener) {
      let lastSeen = "";
      const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        // Android also reports each new estimate of the bandwidth.
        const seen = [type, isConnected, isInternetReachable].join();
        if (seen === lastSeen) return;
        lastSeen = seen;
        // Not isInternetReachable: the server may be on a local network that has no internet.
        listener(isConnected ?? true);
      });
      return () => subscription.remove();
    },
  };
}
