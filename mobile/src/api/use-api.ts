import type { Endpoint } from "@staff-clock/core/api/endpoint";
import { atMost } from "@staff-clock/core/clock";
import { SECOND_MS } from "@staff-clock/core/time";
import {
  useMutation,
  useQuery,
  type QueryKey,
  type QueryMeta,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useServices } from "../services-context.ts";
import { pathOf, type Api } from "./api.ts";

const REFRESH_PATIENCE_MS = SECOND_MS;

export interface ApiQuery<Reply> {
  queryKey: QueryKey;
  queryFn: () => Promise<Reply>;
  meta?: QueryMeta;
}

export function apiQuery<Params extends Record<string, string>, Reply>(
  api: Api,
  endpoint: Endpoint<Params, unknown, Reply>,
  params?: NoInfer<Params>,
): ApiQuery<Reply> {
  return {
    queryKey: [pathOf(endpoint.url, params)],
    queryFn: () => api.call(endpoint, { params }),
  };
}

/** Reads from the server, afresh each time the screen comes into view. */
export function useRead<Params extends Record<string, string>, Reply>(
  endpoint: Endpoint<Params, unknown, Reply>,
  params: NoInfer<Params>,
  meta?: QueryMeta,
): UseQueryResult<Reply> {
  const { api } = useServices();
  return useQuery({ ...apiQuery(api, endpoint, params), meta, subscribed: useIsFocused() });
}

/** Writes to the server. Whatever the answer, all that is on screen is then read afresh. */
export function useWrite<Input = void, Reply = unknown>(
  write: (api: Api, input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  const { api, device, refresh } = useServices();
  return useMutation({
    mutationFn: (input: Input) => write(api, input),
    // A short wait, so that the next screen opens up to date, and no longer.
    onSuccess: () => atMost(REFRESH_PATIENCE_MS, device.clock, refresh()),
    onError: () => void refresh(),
  });
}
