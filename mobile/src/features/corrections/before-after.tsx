import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../ui/icon.tsx";
import { Row } from "../../ui/layout.tsx";
import { Text } from "../../ui/text.tsx";

interface Props {
  label?: string;
  before: string | null;
  after: string | null;
}

export function BeforeAfter({ label, ...values }: Props): ReactNode {
  const { t } = useTranslation();
  const before = values.before ?? t("log.nothing");
  const after = values.after ?? t("log.nothing");
  const spoken = [label, t("log.fromTo", { before, after })].filter(Boolean).join(": ");
  return (
    <Row gap="s" wrap accessible role="group" aria-label={spoken}>
      {label ? <Text>{label}</Text> : null}
      <Text color="neutral">{before}</Text>
      <Icon name="arrow-forward" size={16} />
      <Text variant="strong">{after}</Text>
    </Row>
  );
}
