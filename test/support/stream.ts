import { once } from "node:events";
import { WebSocket } from "ws";
import { afterTest } from "./after-test.ts";

/** Opens the café's stream. Rejects if the server refuses. */
export async function watchStream(cafe, { token }, { url = cafe.server.url, ...options } = {}) {
  const socket = new WebSocket(`${url}${cafe.path}/stream`, ["bearer", token], options);
  const messages = [];
  socket.on("message", (data: Buffer) => messages.push(JSON.parse(data.toString())));
  await once(socket, "message");
  afterTest(() => socket.terminate());

  return {
    messages,
    isClosed: () => socket.readyState === WebSocket.CLOSED,
    namesOnShift() {
      const { shifts } = messages.findLast((message) => message.type === "open_shifts");
      return shifts.map((shift) => shift.displayName);
    },
  };
}
