import {
  emailSchema,
  inviteCodeSchema,
  nameSchema,
  signInCodeSchema,
  steadyUidSchema,
  uidSchema,
} from "@staff-clock/core/typed-input";

const refusalOf = (schema, typed) => schema.safeParse(typed).error.issues[0].message;

test.each([
  "Dana@Example.COM",
  " dana@example.com\n",
  "\u200Fdana@example.com\u200E",
  "dana @example.com",
])("the address %j is read as dana@example.com", (typed) =>
  expect(emailSchema.parse(typed)).toBe("dana@example.com"),
);

test.each([
  "dana",
  "dana@example",
  "a@b.com,c@d.com",
  "a@b.com\r\nBcc: c@d.com",
  `${"a".repeat(300)}@b.com`,
])("%j is refused as an address", (typed) =>
  expect(refusalOf(emailSchema, typed)).toBe("email_invalid"),
);

test.each(["012 345", "\u202A012345\u202C", "O12345", "012-345", "٠١٢٣٤٥", "０１２３４５"])(
  "the sign-in code %j is read as 012345",
  (typed) => expect(signInCodeSchema.parse(typed)).toBe("012345"),
);

test.each([
  "k70p1x",
  "K7O PIX",
  "Hi Dana, enter this code by Mon 12 Oct, 08:00:\nK70P1X",
  "\u200Fk7o-plx\u00A0",
])("the invite code %j is read as K70P1X", (typed) =>
  expect(inviteCodeSchema.parse(typed)).toBe("K70P1X"),
);

test.each(["04:a2:2b:1a:5c:6e:80", "04 A2 2B 1A 5C 6E 80", "0x04a22b1a5c6e80", "O4A22B1A5C6E8O"])(
  "the UID %j is read as 04A22B1A5C6E80",
  (typed) => expect(uidSchema.parse(typed)).toBe("04A22B1A5C6E80"),
);

test.each(["08A1B2C3", "E004010203040506"])(
  "a tag with the unsteady UID %s cannot be registered",
  (uid) => expect(refusalOf(steadyUidSchema, uid)).toBe("tag_unsuitable"),
);

test("outer spaces and direction marks are not part of a name", () => {
  expect(nameSchema.parse("\u200F דנה לוי \u200E\n")).toBe("דנה לוי");
});

test("a name of only spaces and direction marks is no name", () => {
  expect(refusalOf(nameSchema, " \u200F\u00A0")).toBe("name_required");
});

test("a name of 80 characters is accepted, whatever surrounds it", () => {
  expect(nameSchema.parse(` \u200F${"א".repeat(80)} `)).toHaveLength(80);
});

test("a name of 81 characters is refused", () => {
  expect(refusalOf(nameSchema, "א".repeat(81))).toBe("name_too_long");
});

test.each(["\u0000", "\r\n", "\t", "\uD800"])("%j inside a name becomes a space", (character) =>
  expect(nameSchema.parse(`Dana${character}Levi`)).toBe("Dana Levi"),
);

test.each(["=1+1", "O'Brien <b>", "👩‍🍳 Noa"])("the name %j stays exactly as typed", (name) =>
  expect(nameSchema.parse(name)).toBe(name),
);
