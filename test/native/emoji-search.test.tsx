import { searchEmoji } from "@homesum/components/looks/emoji-search.ts";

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
