import { onAreaExit } from "@staff-clock/mobile/background.ts";
import type { Services } from "@staff-clock/mobile/services.ts";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { DEMO_DOOR_TAG, DEMO_MANAGER_EMAIL } from "../demo/cafe.ts";
import { devApi } from "../dev-api.ts";
import { InboxView } from "./inbox-view.tsx";
import { surroundings } from "./surroundings.ts";

const PEOPLE = {
  "Maya, the manager": DEMO_MANAGER_EMAIL,
  "Dana, mornings": "dana@example.com",
  "Omer, evenings": "omer@example.com",
};

const TAGS = {
  "The demo café's tag": DEMO_DOOR_TAG.uid,
  "Spare tag A": "04AA0000000001",
  "Spare tag B": "04BB0000000002",
};

export function Controls({ services }: { services: Services }): ReactNode {
  const { finishRead, isOffline, isNfcOff, watchedShiftId } = useStore(surroundings);

  async function signIn(email: string): Promise<void> {
    await services.session.start(await services.api.call(devApi.signIn, { body: { email } }));
    location.assign("/");
  }

  return (
    <aside>
      <fieldset>
        <legend>Sign in to the demo café as</legend>
        {Object.entries(PEOPLE).map(([name, email]) => (
          <button key={email} onClick={() => void signIn(email)}>
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset disabled={!finishRead}>
        <legend>
          {finishRead ? "Hold a tag to the phone now" : "Tags, for when the app asks"}
        </legend>
        {Object.entries(TAGS).map(([name, uid]) => (
          <button key={uid} onClick={() => finishRead?.({ result: "read", uid })}>
            {name}
          </button>
        ))}
        <button onClick={() => finishRead?.({ result: "cancelled" })}>No tag</button>
      </fieldset>
      <fieldset>
        <legend>This phone</legend>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={() => surroundings.setState({ isOffline: !isOffline })}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            checked={isNfcOff}
            onChange={() => surroundings.setState({ isNfcOff: !isNfcOff })}
          />
          NFC off
        </label>
        <button
          disabled={!watchedShiftId}
          onClick={() => void onAreaExit(services, watchedShiftId ?? "")}
        >
          {watchedShiftId ? "Leave the area" : "No area is being watched"}
        </button>
      </fieldset>
      <InboxView serverUrl={services.device.network.serverUrl} />
    </aside>
  );
}
