import { act } from "@testing-library/react-native";

/** Together longer than a sheet's exit animation and a search debounce, and shorter than a toast. */
const FLUSH_STEP_COUNT = 12;
const FLUSH_STEP_MS = 50;

/**
 * Runs `action`, then the requests, timers and renders that follow from it. React commits only when
 * `act` returns, so each request that depends on a render needs a step of its own.
 */
export async function runAndFlush(action) {
  await act(async () => void action());
  await flushUpdates();
}

export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}
