import { signInSchema, type SignIn } from "@staff-clock/core/api/auth";
import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../device/device.ts";
import { createStoredValue } from "./stored-value.ts";

/** Who is signed in on this phone. */
export interface Session {
  store: StoreApi<SignIn | null>;
  current: () => SignIn | null;
  /** Rejects if secure storage cannot be read, which is not a sign-out. */
  load: () => Promise<void>;
  start: (signIn: SignIn) => Promise<void>;
  end: () => Promise<void>;
}

export function createSession(
  secrets: KeyValueStore,
  forgetRecords: () => Promise<unknown>,
): Session {
  const { store, get, load, save } = createStoredValue(secrets, "sign-in", signInSchema);
  return {
    store,
    current: get,
    load,
    async start(signIn) {
      // In case the app was killed half-way through the last sign-out.
      await forgetRecords();
      await save(signIn);
    },
    async end() {
      await Promise.all([save(null), forgetRecords()]);
    },
  };
}
