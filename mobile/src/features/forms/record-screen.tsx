import type { Endpoint } from "@staff-clock/core/api/endpoint";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useId, type ReactNode } from "react";
import { useServices } from "../../services-context.ts";
import { Screen, Scroll } from "../../ui/screen.tsx";
import { QueryState } from "../../ui/states.tsx";

interface Props<Found> {
  title: string;
  read: Endpoint<{ id: string }, unknown, Found>;
  /** What the phone already knows, for when the server cannot be reached. */
  offline?: (id: string) => Found | undefined;
  children: (record: Found) => ReactNode;
}

/**
 * A form about the record that the route's id names. The record is read afresh and then held
 * still, so that the form neither starts from an old copy nor changes under the user's hands.
 */
export function RecordScreen<Found extends { displayName: string }>({
  title,
  read,
  offline,
  children,
}: Props<Found>): ReactNode {
  const { api } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    queryKey: [useId(), id],
    queryFn: () => api.call(read, { params: { id } }),
    staleTime: "static",
    gcTime: 0,
  });
  const record = query.isError ? offline?.(id) : query.data;
  return (
    <Screen title={title} subtitle={record?.displayName}>
      <Scroll>{record ? children(record) : <QueryState query={query} />}</Scroll>
    </Screen>
  );
}
