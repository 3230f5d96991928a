import { aCafe } from "../../support/cafe.ts";

test("a registered UID is refused, however it is typed", async () => {
  const cafe = await aCafe();
  const uid = cafe.tag.uid.toLowerCase().match(/../g).join(":");

  const { body } = await cafe.manager.post(`${cafe.path}/tags`, { uid, label: "Again" });

  expect(body.code).toBe("tag_duplicate");
});

test("another workplace's UID is refused", async () => {
  const cafe = await aCafe();
  const { tag } = await aCafe({ server: cafe.server });

  const { body } = await cafe.manager.post(`${cafe.path}/tags`, { uid: tag.uid, label: "Theirs" });

  expect(body.code).toBe("tag_duplicate");
});

test.each([{ label: "Back door" }, { active: false }, {}])(
  "the change %j touches only what it names",
  async (change) => {
    const cafe = await aCafe();

    const { body } = await cafe.manager.patch(`/tags/${cafe.tag.id}`, change);

    expect(body).toEqual({ ...cafe.tag, ...change });
  },
);
