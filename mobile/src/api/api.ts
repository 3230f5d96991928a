import { refusalReplySchema, type Endpoint } from "@staff-clock/core/api/endpoint";
import { isRefusalCode, Refusal } from "@staff-clock/core/refusals";
import { SECOND_MS } from "@staff-clock/core/time";
import type { Device } from "../device/device.ts";
import type { Session } from "../session/session.ts";

export const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

type Params = Record<string, string>;

export interface Api {
  /** Rejects with a Refusal if our server said no. Any other error means it gave no verdict. */
  call: <P extends Params, Body, Reply>(
    endpoint: Endpoint<P, Body, Reply>,
    input?: { params?: NoInfer<P>; body?: NoInfer<Body>; token?: string },
  ) => Promise<Reply>;
}

export function createApi({ network, clock }: Device, session: Session): Api {
  async function exchange(
    path: string,
    init: RequestInit,
  ): Promise<{ ok: boolean; json: unknown }> {
    const timeout = new AbortController();
    const cancelTimeout = clock.after(REQUEST_TIMEOUT_MS, () => timeout.abort());
    try {
      const reply = await network.fetch(network.serverUrl + path, {
        ...init,
        signal: timeout.signal,
      });
      const json: unknown = await reply.json();
      return { ok: reply.ok, json };
    } finally {
      cancelTimeout();
    }
  }

  return {
    async call({ method, url, schema }, input = {}) {
      const { params, body, token = session.current()?.token } = input;
      const { ok, json } = await exchange(pathOf(url, params), requestOf(method, token, body));
      if (ok) return schema.response[200].parse(json);

      const { code, message, ...details } = refusalReplySchema.parse(json);
      // A late reply to the last user's request must not sign out the next one.
      if (code === "signed_out" && token === session.current()?.token) await session.end();
      throw isRefusalCode(code) ? new Refusal(code, details) : new Error(message);
    },
  };
}

export function pathOf(url: string, params: Params = {}): string {
  return url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}

function requestOf(method: string, token: string | undefined, body: unknown): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (body) headers["content-type"] = "application/json";
  return { method, headers, body: JSON.stringify(body) };
}
