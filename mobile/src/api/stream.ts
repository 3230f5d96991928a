import type { Shift } from "@staff-clock/core/api/shifts";
import {
  HEARTBEAT_MS,
  STREAM_PROTOCOL,
  STREAM_URL,
  streamMessageSchema,
} from "@staff-clock/core/api/stream";
import type { Cancel } from "@staff-clock/core/clock";
import type { Device } from "../device/device.ts";
import { pathOf } from "./api.ts";
import { backoffMs } from "./backoff.ts";

// A phone that changes network keeps a socket that looks open and hears nothing.
export const DEAD_AFTER_SILENCE_MS = 2.5 * HEARTBEAT_MS;

interface Watch {
  workplaceId: string;
  token: string;
  onOpenShifts: (shifts: Shift[]) => void;
  onDrop: () => void;
}

/** Keeps the workplace's stream connected until it is cancelled. */
export function watchWorkplace({ network, clock }: Device, watch: Watch): Cancel {
  const url =
    network.serverUrl.replace(/^http/, "ws") + pathOf(STREAM_URL, { id: watch.workplaceId });
  let socket: WebSocket;
  let cancelTimer: Cancel | undefined;
  let failures = 0;

  function connect(): void {
    socket = network.openSocket(url, [STREAM_PROTOCOL, watch.token]);
    socket.addEventListener("message", hear);
    socket.addEventListener("close", reconnect);
    setTimer(DEAD_AFTER_SILENCE_MS, reconnect);
  }

  function hear(event: MessageEvent): void {
    failures = 0;
    setTimer(DEAD_AFTER_SILENCE_MS, reconnect);
    // A newer server may send kinds of message that this app does not know.
    const { data: message } = streamMessageSchema.safeParse(JSON.parse(String(event.data)));
    if (message?.type === "open_shifts") watch.onOpenShifts(message.shifts);
  }

  function reconnect(): void {
    disconnect();
    failures += 1;
    if (failures === 1) watch.onDrop();
    setTimer(backoffMs(failures), connect);
  }

  function disconnect(): void {
    cancelTimer?.();
    socket.removeEventListener("message", hear);
    socket.removeEventListener("close", reconnect);
    hangUp(socket);
  }

  function setTimer(ms: number, run: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.after(ms, run);
  }

  connect();
  return disconnect;
}

function hangUp(socket: WebSocket): void {
  socket.close();
  // Android ignores a close that comes during the handshake.
  socket.addEventListener("open", () => socket.close());
}
