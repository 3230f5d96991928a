import { idParams } from "@staff-clock/core/api/endpoint";
import { HEARTBEAT_MS, STREAM_URL } from "@staff-clock/core/api/stream";
import type { Clock } from "@staff-clock/core/clock";
import type { WebSocket } from "ws";
import { listen } from "../db/listen.ts";
import { callerOf } from "../http/access.ts";
import type { Server } from "../http/create-http-server.ts";
import type { Services } from "../services.ts";
import { createAudience, send, type Audience, type Viewer } from "./audience.ts";

export async function addStreamRoute(server: Server, services: Services): Promise<void> {
  const audiences = new Map<string, Audience>();
  const onError = (err: unknown): void => server.log.error({ err }, "live stream failed");

  const stopListening = await listen(services.databaseUrl, {
    channel: "workplace_changed",
    onPayload: (workplaceId) => audiences.get(workplaceId)?.refresh(),
    onReconnect: () => audiences.forEach((audience) => audience.refresh()),
    onError,
  });
  server.addHook("onClose", stopListening);

  server.get(
    STREAM_URL,
    {
      websocket: true,
      schema: { params: idParams },
      config: { access: { record: "workplace", allow: ["manager"] } },
    },
    (socket, request) => {
      admit(request.params.id, { socket, signInId: callerOf(request).signInId });
      keepHeartbeat(socket, services.clock);
    },
  );

  function admit(workplaceId: string, viewer: Viewer): void {
    const audience =
      audiences.get(workplaceId) ?? createAudience(services.db, workplaceId, onError);
    audiences.set(workplaceId, audience);
    audience.viewers.add(viewer);
    viewer.socket.on("close", () => {
      audience.viewers.delete(viewer);
      if (audience.viewers.size === 0) audiences.delete(workplaceId);
    });
    audience.refresh();
  }
}

/** A ping tells us that the phone is there. Apps cannot see pings, so a message tells the phone. */
function keepHeartbeat(socket: WebSocket, clock: Clock): void {
  let hasAnswered = true;
  socket.on("pong", () => {
    hasAnswered = true;
  });
  const stop = clock.every(HEARTBEAT_MS, () => {
    if (!hasAnswered) return socket.terminate();
    hasAnswered = false;
    socket.ping();
    send(socket, { type: "heartbeat" });
  });
  socket.on("close", stop);
}
