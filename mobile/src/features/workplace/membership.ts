import { accountApi, type Account, type Membership } from "@staff-clock/core/api/account";
import type { Member } from "@staff-clock/core/api/members";
import { monthOf } from "@staff-clock/core/calendar";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import type { ApiQuery } from "../../api/use-api.ts";
import { createFormat, type Format } from "../../i18n/format.ts";
import { useServices } from "../../services-context.ts";
import type { Services } from "../../services.ts";

export const MembershipContext = createContext<Membership | null>(null);

function accountQuery({ api, session }: Services): ApiQuery<Account> {
  return {
    queryKey: [accountApi.get.url, session.current()?.userId],
    queryFn: () => api.call(accountApi.get),
    meta: KEPT_OFFLINE,
  };
}

export function useAccount(): UseQueryResult<Account> {
  const services = useServices();
  const enabled = useStore(services.session.store) !== null;
  return useQuery({ ...accountQuery(services), enabled, refetchOnMount: false });
}

/** For a workplace that was just made or joined. Rejects until the app knows enough to show it. */
export async function enterWorkplace(services: Services, workplaceId: string): Promise<void> {
  await services.chosenWorkplace.save(workplaceId);
  const { queryKey, queryFn } = accountQuery(services);
  services.queryClient.setQueryData(queryKey, await queryFn());
}

/** The user in the workplace that the app is showing, if they have one. */
export function useChosenMembership(): Membership | undefined {
  const chosenId = useStore(useServices().chosenWorkplace.store);
  const memberships = useAccount().data?.memberships ?? [];
  const chosen = memberships.find(({ workplace }) => workplace.id === chosenId);
  return chosen ?? memberships.find(({ status }) => status === "active") ?? memberships[0];
}

/** The same, for the screens that exist only inside a workplace. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error("This screen belongs under app/(workplace).");
  return membership;
}

export function isManager({ role, status }: Member): boolean {
  return role === "manager" && status === "active";
}

export function useFormat(): Format {
  const { t } = useTranslation();
  return createFormat(t, useMembership().workplace.timezone);
}

export function useThisMonth(): string {
  return monthOf(useServices().lastKnown.now(), useMembership().workplace.timezone);
}
