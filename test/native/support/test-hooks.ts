import { format } from "node:util";
import { forgetPreferences } from "@homesum/phone/src/preferences/preferences.ts";
import { TODAY } from "./dates.ts";
import { resetDevice } from "./device.ts";

let consoleMessages;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00Z`) });
  forgetPreferences();
  await resetDevice();
  consoleMessages = [];
  for (const level of ["error", "warn"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// React reports an invalid prop, a caught render error or an update outside `act` only here.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
