import { create } from "zustand";

/** A store outside the screen's state, so that scrubbing re-renders only the header. */
const useScrubStore = create<{ index: number | null }>(() => ({ index: null }));

export function useScrubbedIndex(): number | null {
  return useScrubStore((state) => state.index);
}

export function setScrubbedIndex(index: number | null): void {
  useScrubStore.setState({ index });
}
