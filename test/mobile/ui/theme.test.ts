import { DARK, LIGHT } from "@staff-clock/mobile/ui/theme.ts";
import { hex as contrast } from "wcag-contrast";

const AA = 4.5;

describe.each([
  ["light", LIGHT],
  ["dark", DARK],
])("the %s theme", (_, colors) => {
  test.each(["neutral", "accent", "attention", "harm"])(
    "%s text is readable on all its grounds",
    (tone) => {
      const grounds = [colors.paper, colors.card, colors[`${tone}Soft`]];

      const contrasts = grounds.map((ground) => contrast(colors[tone], ground));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(AA);
    },
  );
});
