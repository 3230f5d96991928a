import { SECOND_MS } from "@staff-clock/core/time";
import { QueryClient, useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { devApi } from "../dev-api.ts";
import { pushToken } from "./browser-notifications.ts";
import { surroundings } from "./surroundings.ts";

const LATEST_SHOWN = 3;

// Not the app's own, which forgets everything at sign-out.
const queryClient = new QueryClient();

export function InboxView({ serverUrl }: { serverUrl: string }): ReactNode {
  const { url, schema } = devApi.readInbox;
  const { data } = useQuery(
    {
      queryKey: [url],
      async queryFn() {
        const reply = await fetch(serverUrl + url);
        return schema.response[200].parse(await reply.json());
      },
      refetchInterval: SECOND_MS,
    },
    queryClient,
  );
  const { reminders } = useStore(surroundings);
  const pushes = data?.pushes.filter(({ to }) => to === pushToken) ?? [];
  useEffect(() => surroundings.setState({ pushCount: pushes.length }), [pushes.length]);

  return (
    <>
      <fieldset>
        <legend>Last e-mailed code</legend>
        <output aria-label="Last e-mailed code">
          <strong>{data?.lastMail?.subject.match(/\d+/) ?? "None yet"}</strong> {data?.lastMail?.to}
        </output>
      </fieldset>
      <fieldset>
        <legend>Notifications on this phone</legend>
        {[...pushes.slice(-LATEST_SHOWN), ...reminders].map((push, index) => (
          <button
            key={index}
            dir="auto"
            onClick={() => surroundings.setState({ tapped: { ...push.data } })}
          >
            <strong>{push.title}</strong> {push.body}
          </button>
        ))}
      </fieldset>
    </>
  );
}
