import { en } from "@staff-clock/mobile/i18n/en.ts";
import { he } from "@staff-clock/mobile/i18n/he.ts";
import { createI18n } from "@staff-clock/mobile/i18n/i18n.ts";
import { flattenObject, mapValues } from "es-toolkit";

const inHebrew = () => createI18n("he").t;

test("Hebrew has its dual form without the engine's plural rules", () => {
  expect(inHebrew()("report.days", { count: 2 })).toBe("יומיים");
});

test("a name is isolated from the sentence around it", () => {
  expect(inHebrew()("clock.hello", { name: "Dana" })).toBe("היי, \u2068Dana\u2069");
});

test.each(["$t(appName)", "{{name}}", "$& <b>"])(
  "the name %s is not taken for a template",
  (name) => {
    expect(inHebrew()("clock.hello", { name })).toContain(name);
  },
);

test("each Hebrew text has the same blanks to fill as its English one", () => {
  const blanksIn = (texts) =>
    mapValues(flattenObject(texts), (text) => new Set(text.match(/{{.*?}}/g)));

  expect(blanksIn(he)).toMatchObject(blanksIn(en));
});
