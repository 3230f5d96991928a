import { membersApi, type Member } from "@staff-clock/core/api/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Api } from "../../api/api.ts";
import { useWrite } from "../../api/use-api.ts";
import { useServices } from "../../services-context.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { Column } from "../../ui/layout.tsx";

type Write = (api: Api, params: { id: string }) => Promise<unknown>;

const ACTIONS = {
  promote: (api, params) => api.call(membersApi.change, { params, body: { role: "manager" } }),
  demote: (api, params) => api.call(membersApi.change, { params, body: { role: "employee" } }),
  reinvite: (api, params) => api.call(membersApi.reinvite, { params }),
  remove: (api, params) => api.call(membersApi.remove, { params }),
  rehire: (api, params) => api.call(membersApi.rehire, { params }),
} satisfies Record<string, Write>;

type Action = keyof typeof ACTIONS;

export function MemberActions({ member }: { member: Member }): ReactNode {
  return (
    <Column gap="s">
      {actionsFor(member).map((action) => (
        <MemberAction key={action} action={action} member={member} />
      ))}
    </Column>
  );
}

function actionsFor({ status, role }: Member): Action[] {
  if (status === "removed") return ["rehire"];
  if (status === "invited") return ["reinvite", "remove"];
  return [role === "manager" ? "demote" : "promote", "reinvite", "remove"];
}

interface Props {
  action: Action;
  member: Member;
  label?: string;
}

/** Says what the action will do, and asks first. */
export function MemberAction({ action, member: { id, displayName }, label }: Props): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices().device;
  const write = useWrite((api) => ACTIONS[action](api, { id }));
  const title = t(`people.action.${action}`);
  const destructive = action === "remove";

  async function askThenWrite(): Promise<void> {
    const message = t(`people.effect.${action}`, { name: displayName });
    const labels = { confirmLabel: title, cancelLabel: t("common.cancel") };
    if (await dialogs.confirm({ title, message, ...labels, destructive })) write.mutate();
  }

  return (
    <>
      <Button
        look={destructive ? "harmful" : "secondary"}
        label={label ?? title}
        busy={write.isPending}
        onPress={() => void askThenWrite()}
      />
      <Problem error={write.error} />
    </>
  );
}
