import { membersApi, type StaffMember } from "@staff-clock/core/api/members";
import { payRulesApi } from "@staff-clock/core/api/pay-rules";
import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRead } from "../../api/use-api.ts";
import { Problem } from "../../ui/banner.tsx";
import { Button } from "../../ui/button.tsx";
import { IconBadge } from "../../ui/icon.tsx";
import { Card } from "../../ui/layout.tsx";
import { ListRow } from "../../ui/list-row.tsx";
import { Screen, Scroll, useGoBack } from "../../ui/screen.tsx";
import { QueryState } from "../../ui/states.tsx";
import { TextField } from "../../ui/text-field.tsx";
import { useForm } from "../../ui/use-form.ts";
import { useFormat, useThisMonth } from "../workplace/membership.ts";
import { InviteCard } from "./invite-card.tsx";
import { MemberActions } from "./member-actions.tsx";

export function ManageMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const query = useRead(membersApi.get, { id });
  const member = query.data;
  const rules = useRead(payRulesApi.getForMember, { id, month: useThisMonth() }).data;
  const { weekday } = useFormat();
  return (
    <Screen title={t("people.manage")} subtitle={member?.displayName}>
      <Scroll>
        <QueryState query={query} />
        {member && (
          <>
            {member.invite && <InviteCard name={member.displayName} invite={member.invite} />}
            <DetailsForm member={member} />
            <ListRow
              leading={<IconBadge name="bed-outline" />}
              title={t("payRules.restDay")}
              detail={rules && weekday(rules.restDay)}
              onPress={() => router.navigate(`/members/${id}/rest-day`)}
            />

            <MemberActions member={member} />
          </>
        )}
      </Scroll>
    </Screen>
  );
}

function DetailsForm({
  member: { id, nameAsTyped, payrollNumber },
}: {
  member: StaffMember;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: membersApi.change.schema.body,
    start: { displayName: nameAsTyped, payrollNumber },
    send: (api, body) => api.call(membersApi.change, { params: { id }, body }),
    onDone: useGoBack(),
    guarded: true,
  });
  return (
    <Card>
      <TextField
        control={form.control}
        name="displayName"
        label={t("staff.name")}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="payrollNumber"
        label={t("workbook.payrollNumber")}
        kind="address"
        keyboardType="numbers-and-punctuation"
      />
      <Problem error={form.problem} />
      <Button label={t("corrections.save")} busy={form.busy} onPress={form.submit} />
    </Card>
  );
}
