import { aServer } from "../../support/server.ts";

test.each([
  ["/privacy", 'lang="he" dir="rtl"'],
  ["/privacy?lang=en", 'lang="en" dir="ltr"'],
  ["/delete-account?lang=he", 'lang="he" dir="rtl"'],
])("%s is a page with %s that names the operator", async (url, attributes) => {
  const { body } = await (await aServer()).app.inject(url);

  expect(body).toContain(`<html ${attributes}>`);
  expect(body).toMatch(/Clock &amp; Co.*privacy@example\.com/);
});

test("what was typed comes back as text", async () => {
  const { app } = await aServer();

  const { body } = await app.inject({
    method: "POST",
    url: "/delete-account",
    payload: { email: '"><b>' },
  });

  expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test("another site cannot frame the deletion page", async () => {
  const { headers } = await (await aServer()).app.inject("/delete-account");

  expect(headers["content-security-policy"]).toContain("frame-ancestors 'self'");
});
