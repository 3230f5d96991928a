import { fireEvent, screen } from "@testing-library/react-native";
import { eventually } from "./eventually.ts";

const LIST_HEIGHT = 844;
const ROW_HEIGHT = 80;
const AS_READ = { normalizer: readable };
const laidOut = new WeakSet();

/** Text as a person reads it, with no invisible direction marks. */
export function readable(text) {
  return text.replace(/[\u2066-\u2069]/g, "");
}

export function see(text, patienceMs) {
  return find(text, () => screen.queryAllByText(text, AS_READ), patienceMs);
}

export function seeNo(text) {
  return eventually(() => expect(screen.queryAllByText(text, AS_READ).length).toBe(0));
}

export function labelled(label) {
  return find(label, () => screen.queryAllByLabelText(label, AS_READ));
}

export function control(name, role = "button") {
  return find(name, () =>
    screen.queryAllByRole(role, { name, disabled: false }).filter(takesTouches),
  );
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

export async function pick(label, dateOrTime) {
  await press(label);
  await fillIn("Picker", dateOrTime);
}

export async function toggle(label, value) {
  await fireEvent(await labelled(label), "valueChange", value);
}

// Not findBy, which prints the whole tree at every look that fails, and is slow for it.
function find(wanted, query, patienceMs) {
  return eventually(() => {
    layOutLists();
    const [found] = query();
    if (found) return found;
    const texts = screen.container
      .queryAll(({ type }) => type === "Text")
      .flatMap(({ children }) => children.filter((child) => typeof child === "string"));
    throw new Error(`No ${wanted} among: ${texts.join(" | ")}`);
  }, patienceMs);
}

/** A virtual list draws no rows until it has a size, and takes no touches until they have theirs. */
function layOutLists() {
  const measured = ({ props }) => props.onLayout;
  for (const list of screen.container
    .queryAll(({ type }) => type === "RCTScrollView")
    .filter(measured)) {
    if (!laidOut.has(list)) layOut(list, LIST_HEIGHT);
    list.queryAll(measured).forEach((row) => layOut(row, ROW_HEIGHT));
  }
}

function layOut(view, height) {
  laidOut.add(view);
  view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

function takesTouches(view) {
  return !view || (view.props.pointerEvents !== "none" && takesTouches(view.parent));
}
