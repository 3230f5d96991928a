import Constants from "expo-constants";
import { addNetworkStateListener } from "expo-network";
import { createNetwork } from "../../../../mobile/src/device/native/network.ts";

jest.mock("expo-constants", () => ({ expoConfig: null }));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

test("the server's address comes from the app config, without a trailing slash", () => {
  expect(aNetwork({ serverUrl: "http://localhost:3000/" }).serverUrl).toBe("http://localhost:3000");
});

test.each([undefined, "", "localhost:3000"])("the address %p is refused by name", (serverUrl) => {
  expect(() => aNetwork({ serverUrl })).toThrow("SERVER_URL");
});

test.each([
  ["no network is offline", { isConnected: false }, false],
  ["a network with no internet is online", { isConnected: true, isInternetReachable: false }, true],
  ["an unknown state is online", {}, true],
])("a phone that reports %s", (_title, state, online) => {
  const listener = jest.fn();
  aNetwork().onChange(listener);
  const [report] = addNetworkStateListener.mock.lastCall;

  report(state);

  expect(listener).toHaveBeenCalledWith(online);
});

test("a report that changes nothing is not passed on", () => {
  const listener = jest.fn();
  aNetwork().onChange(listener);
  const [report] = addNetworkStateListener.mock.lastCall;

  report({ type: "WIFI", isConnected: true });
  report({ type: "WIFI", isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test("cancelling stops listening to the network", () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValueOnce({ remove });
  const cancel = aNetwork().onChange(jest.fn());

  cancel();

  expect(remove).toHaveBeenCalled();
});

function aNetwork(extra = { serverUrl: "http://localhost:3000" }) {
  Constants.expoConfig = { extra };
  return createNetwork();
}
