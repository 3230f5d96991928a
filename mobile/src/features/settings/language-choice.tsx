import type { Language } from "@staff-clock/core/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { languageOf } from "../../i18n/i18n.ts";
import { useServices } from "../../services-context.ts";
import { Choice } from "../../ui/choice.tsx";

// Each in its own script, for someone who cannot read the current one.
const LANGUAGES: { value: Language; label: string }[] = [
  { value: "he", label: "עברית" },
  { value: "en", label: "English" },
];

export function LanguageChoice(): ReactNode {
  const { t, i18n } = useTranslation();
  const { chosenLanguage } = useServices();
  return (
    <Choice
      label={t("settings.language")}
      options={LANGUAGES}
      value={languageOf(i18n)}
      onChange={(language) => void chosenLanguage.save(language)}
    />
  );
}
