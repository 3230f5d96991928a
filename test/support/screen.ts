import { configure, fireEvent, screen, waitFor } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

const PHONE_SIZE = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
const laidOut = new WeakSet();

/** Text as a person reads it, with no invisible direction marks. */
export function readable(text) {
  return text.replace(/[\u2066-\u2069]/g, "");
}

export function see(text, options) {
  return find(() => screen.getAllByText(text, { normalizer: readable })[0], options);
}

export function seeNo(text) {
  return waitFor(() =>
    expect(screen.queryAllByText(text, { normalizer: readable })).toHaveLength(0),
  );
}

export function labelled(label) {
  return find(() => screen.getByLabelText(label));
}

export function control(name, role = "button") {
  return find(() => screen.getAllByRole(role, { name, disabled: false })[0]);
}

export async function press(name, role) {
  await fireEvent.press(await control(name, role));
}

/** A tab's role is "button" on iOS. */
export function openTab(name) {
  return press(name, /^(tab|button)$/);
}

export async function fillIn(label, text) {
  await fireEvent.changeText(await labelled(label), text);
}

export async function toggle(label, value) {
  await fireEvent(await labelled(label), "valueChange", value);
}

function find(query, options) {
  return waitFor(async () => {
    await layOutNewLists();
    return query();
  }, options);
}

/** A virtual list draws no rows until it is told its size. */
async function layOutNewLists() {
  const lists = screen.container.queryAll(
    ({ type, props }) => type === "RCTScrollView" && props.onLayout,
  );
  for (const list of lists.filter((each) => !laidOut.has(each))) {
    laidOut.add(list);
    list.props.onLayout(PHONE_SIZE);
  }
}
