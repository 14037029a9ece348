import { searchEmoji } from "@homesum/components/looks/emoji-search.ts";
import { emojiField } from "@homesum/domain/api/fields.ts";

function findEmoji(query) {
  return searchEmoji(query, "").map(({ emoji }) => emoji);
}

test.each([
  ["t-shirt", "👕"],
  ["t shirt", "👕"],
  ["Timor-Leste", "🇹🇱"],
  ["flag: Japan", "🇯🇵"],
  ["woman's hat", "👒"],
  ["woman’s hat", "👒"],
])("the emoji search ignores the punctuation of %s", (query, expectedEmoji) => {
  expect(findEmoji(query)).toContain(expectedEmoji);
});

test.each([
  ["coin", "🪙"],
  ["phoenix", "🐦‍🔥"],
  ["treasure chest", "\u{1FA8E}"],
])("the emoji search finds the recent emoji %s", (query, expectedEmoji) => {
  expect(findEmoji(query)).toContain(expectedEmoji);
});

test("the unfiltered list omits emoji that are newer than version 15", () => {
  expect(findEmoji("")).not.toContain("🐦‍🔥");
});

test.each(["", "🏽"])("every listed emoji with skin tone '%s' passes the API's schema", (tone) => {
  const results = searchEmoji("", tone);

  expect(results.length).toBeGreaterThan(1800);
  expect(results.filter(({ emoji }) => !emojiField.safeParse(emoji).success)).toEqual([]);
});
