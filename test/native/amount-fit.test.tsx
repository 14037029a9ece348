import { useAmountFit } from "@homesum/components/figures/amount-fit.ts";
import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 2 };
const INSET = 120;

beforeEach(() => {
  Dimensions.set({ window: WINDOW });
});

function getCaptionFit(text) {
  return renderHook(() => useAmountFit(text, "caption", INSET)).result.current;
}

test("the width of an amount covers its glyphs at the system's font scale", () => {
  // Figtree's advances for "20,000,000" sum to 5.498 em, and a caption is 26 points at this scale.
  expect(getCaptionFit("20,000,000 VND received").width).toBeGreaterThan(5.498 * 26);
});

test("the width of an amount is limited to the available width", () => {
  expect(getCaptionFit("999,999,999,999,999.00 IRR").width).toBeCloseTo(WINDOW.width - INSET);
});

test.each([".", "’", "\u00a0", "\u202f"])("digits grouped by %j count as one amount", (mark) => {
  expect(getCaptionFit(["20", "000", "000"].join(mark))).toEqual(getCaptionFit("20,000,000"));
});

test("a date or an account number is not an amount", () => {
  expect(getCaptionFit("16 Jan 2027 · DE89370400440532013000")).toBeUndefined();
});
