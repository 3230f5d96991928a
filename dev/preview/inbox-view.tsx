import { SECOND_MS } from "@staff-clock/core/time";
import { QueryClient, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { devApi } from "../dev-api.ts";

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
  return (
    <fieldset>
      <legend>Last e-mailed code</legend>
      <output aria-label="Last e-mailed code">
        <strong>{data?.lastMail?.subject.match(/\d+/) ?? "None yet"}</strong> {data?.lastMail?.to}
      </output>
    </fieldset>
  );
}
