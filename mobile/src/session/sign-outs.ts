import { authApi } from "@staff-clock/core/api/auth";
import { Refusal } from "@staff-clock/core/refusals";
import * as z from "zod";
import type { Api } from "../api/api.ts";
import type { KeyValueStore } from "../device/device.ts";
import type { Session } from "./session.ts";
import { createStoredValue } from "./stored-value.ts";

/**
 * A borrowed phone must let go of an account even with no network. Until the server hears of it
 * the phone would still get that person's pushes, so the token is kept for this one use.
 */
export interface SignOuts {
  load: () => Promise<void>;
  signOut: () => Promise<void>;
  /** Never rejects. */
  sendWaiting: () => Promise<unknown>;
}

export function createSignOuts(secrets: KeyValueStore, session: Session, api: Api): SignOuts {
  const stored = createStoredValue(secrets, "unsent-sign-outs", z.array(z.string()));
  const waiting = (): string[] => stored.get() ?? [];
  const sendWaiting = (): Promise<unknown> => Promise.allSettled(waiting().map(send));

  async function signOut(): Promise<void> {
    const signIn = session.current();
    if (signIn) await stored.save([...waiting(), signIn.token]);
    await session.end();
    void sendWaiting();
  }

  async function send(token: string): Promise<void> {
    await api.call(authApi.signOut, { token }).catch(throwUnlessSignedOut);
    await stored.save(waiting().filter((other) => other !== token));
  }

  return { load: stored.load, signOut, sendWaiting };
}

function throwUnlessSignedOut(error: unknown): void {
  if (!(error instanceof Refusal && error.code === "signed_out")) throw error;
}
