import { accountApi, type Account, type Membership } from "@staff-clock/core/api/account";
import type { Member } from "@staff-clock/core/api/members";
import { monthOf } from "@staff-clock/core/calendar";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { KEPT_OFFLINE } from "../../api/record-cache.ts";
import { createFormat, type Format } from "../../i18n/format.ts";
import { useServices } from "../../services-context.ts";

export const MembershipContext = createContext<Membership | null>(null);

export function useAccount(): UseQueryResult<Account> {
  const { api, session } = useServices();
  const userId = useStore(session.store)?.userId;
  return useQuery({
    queryKey: [accountApi.get.url, userId],
    queryFn: () => api.call(accountApi.get),
    enabled: userId !== undefined,
    refetchOnMount: false,
    meta: KEPT_OFFLINE,
  });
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
