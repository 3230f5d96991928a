import { languageSchema, type Language } from "@staff-clock/core/language";
import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import * as z from "zod";
import { createApi, type Api } from "./api/api.ts";
import { createQueryClient, keepOnDisk, readAfresh } from "./api/record-cache.ts";
import { createAreaWatch, type AreaWatch } from "./area-watch/area-watch.ts";
import type { Device } from "./device/device.ts";
import { createI18n } from "./i18n/i18n.ts";
import { createLastKnown, type LastKnown } from "./outbox/last-known.ts";
import { createOutbox, type Outbox } from "./outbox/outbox.ts";
import { createSession, type Session } from "./session/session.ts";
import { createSignOuts } from "./session/sign-outs.ts";
import { createStoredValue, type StoredValue } from "./session/stored-value.ts";

/** The app without its screens. */
export interface Services {
  device: Device;
  api: Api;
  session: Session;
  queryClient: QueryClient;
  i18n: I18n;
  chosenLanguage: StoredValue<Language>;
  chosenWorkplace: StoredValue<string>;
  lastKnown: LastKnown;
  outbox: Outbox;
  areaWatch: AreaWatch;
  signOut: () => Promise<void>;
  /** Reads what is on disk, once. After a failure it can be called again. */
  load: () => Promise<void>;
  /** Reads afresh all that is on screen. Never rejects. */
  refresh: () => Promise<void>;
  /** Sends what is waiting, then refreshes. Never rejects. */
  sync: () => Promise<void>;
}

export function createServices(device: Device): Services {
  const queryClient = createQueryClient();
  const chosenLanguage = createStoredValue(device.storage, "language", languageSchema);
  const chosenWorkplace = createStoredValue(device.storage, "workplace", z.string());
  const i18n = createI18n(device.languageCode);
  chosenLanguage.store.subscribe((language) => language && void i18n.changeLanguage(language));
  const session = createSession(device.secrets, forgetRecords);
  const api = createApi(device, session);
  const signOuts = createSignOuts(device.secrets, session, api);
  const lastKnown = createLastKnown(device, api);
  const outbox = createOutbox(device, { api, session, lastKnown, onEmptied: () => void refresh() });
  const areaWatch = createAreaWatch(device, { outbox, lastKnown, i18n });
  let loading: Promise<void> | undefined;

  function load(): Promise<void> {
    loading = loading?.catch(readDisk) ?? readDisk();
    return loading;
  }

  async function readDisk(): Promise<void> {
    const stored = [chosenLanguage, chosenWorkplace, session, signOuts, lastKnown, outbox];
    await Promise.all(stored.map((each) => each.load()));
    await keepOnDisk(queryClient, device.storage);
    // Every scan, claim, consent and sign-out changes one of these. Not sooner, since facts that
    // are only half read would stop a watch that is still wanted.
    for (const { store } of [session, lastKnown, outbox]) {
      store.subscribe(() => void areaWatch.matchFacts());
    }
  }

  async function refresh(): Promise<void> {
    if (!session.current()) return;
    await Promise.allSettled([lastKnown.refresh(), readAfresh(queryClient)]);
  }

  async function sync(): Promise<void> {
    void areaWatch.matchFacts();
    void signOuts.sendWaiting();
    await outbox.flush();
    await refresh();
  }

  // The outbox stays: its scans are sent when their owner next signs in.
  async function forgetRecords(): Promise<void> {
    queryClient.clear();
    await Promise.all([lastKnown.forget(), chosenWorkplace.save(null)]);
  }

  const parts = { device, api, session, queryClient, i18n, chosenLanguage, chosenWorkplace };
  return { ...parts, lastKnown, outbox, areaWatch, signOut: signOuts.signOut, load, refresh, sync };
}
