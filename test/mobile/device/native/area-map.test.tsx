import { fireEvent, render, screen } from "@testing-library/react-native";
import { AreaMap } from "../../../../mobile/src/device/native/area-map.tsx";

const mockMoveCamera = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockMoveCamera }));
      return <View {...props} />;
    },
    Marker: (props) => <View accessibilityLabel="Pin" {...props} />,
    Circle: (props) => <View accessibilityLabel="Circle" {...props} />,
  };
});

const PIN = { lat: 32.08, lng: 34.78 };
const COORDINATE = { latitude: 32.08, longitude: 34.78 };
const TOUCH = { nativeEvent: { coordinate: COORDINATE } };

beforeEach(() => mockMoveCamera.mockClear());

test("with no pin the map opens on Israel", async () => {
  await aMap({ pin: null });

  expect(part("Map").props.initialRegion).toMatchObject({ latitude: 31.4, longitude: 35 });
  expect(screen.queryByLabelText("Pin")).toBeNull();
});

test("with a pin the map opens on it", async () => {
  await aMap({ pin: PIN });

  expect(part("Map").props.initialRegion).toMatchObject(COORDINATE);
});

test("the circle is drawn around the pin", async () => {
  await aMap({ pin: PIN });

  expect(part("Circle").props).toMatchObject({ center: COORDINATE, radius: 150 });
});

test.each([
  ["the map", "press"],
  ["a business's icon", "poiClick"],
])("a tap on %s places the pin", async (_target, event) => {
  const map = await aMap({ pin: null });

  await fireEvent(part("Map"), event, TOUCH);

  expect(map.onMovePin).toHaveBeenCalledWith(PIN);
});

test("the pin can be dragged", async () => {
  const map = await aMap({ pin: { lat: 32, lng: 34.8 } });

  await fireEvent(part("Pin"), "dragEnd", TOUCH);

  expect(part("Pin").props.draggable).toBe(true);
  expect(map.onMovePin).toHaveBeenCalledWith(PIN);
});

test("the camera goes once to a pin that is set from outside", async () => {
  const map = await aMap({ pin: null });

  await map.setPin(PIN);
  await map.setPin({ ...PIN });

  expect(mockMoveCamera.mock.calls).toEqual([[expect.objectContaining(COORDINATE)]]);
});

test("the camera stays still when the pin is placed by hand", async () => {
  const map = await aMap({ pin: null });

  await fireEvent(part("Map"), "press", TOUCH);
  await map.setPin(PIN);

  expect(mockMoveCamera).not.toHaveBeenCalled();
});

test("a camera move waits until the map is ready", async () => {
  const map = await aMap({ pin: null, ready: false });
  await map.setPin(PIN);
  expect(mockMoveCamera).not.toHaveBeenCalled();

  await fireEvent(part("Map"), "mapReady");

  expect(mockMoveCamera).toHaveBeenCalledTimes(1);
});

async function aMap({ pin, ready = true }) {
  const props = { radiusM: 150, color: "#1F6B4A", label: "Map", onMovePin: jest.fn() };
  await render(<AreaMap {...props} pin={pin} />);
  if (ready) await fireEvent(part("Map"), "mapReady");
  return {
    onMovePin: props.onMovePin,
    setPin: (next) => screen.rerender(<AreaMap {...props} pin={next} />),
  };
}

function part(label) {
  return screen.getByLabelText(label);
}
