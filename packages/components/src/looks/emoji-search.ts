import { emojiField } from "@homesum/domain/api/fields.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import keywordsByEmoji from "emojilib";
import metadataByEmoji from "unicode-emoji-json/data-by-emoji.json";

export type NamedEmoji = { emoji: string; name: string };

export const SKIN_TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];

/** Newer emoji appear only in search results, because older systems draw them as empty boxes. */
const MAX_UNFILTERED_VERSION = 15;

type IndexEntry = NamedEmoji & { version: number; supportsSkinTone: boolean; words: string };

let index: IndexEntry[] | undefined;

const isEmoji = (text: string): boolean => emojiField.safeParse(text).success;

/** Applied to both the index and the query, so that `t-shirt` and `t shirt` are equal. */
function normalizeWords(text: string): string {
  return foldForSearch(text).replace(/[-_:'’]/g, " ");
}

function buildIndex(): IndexEntry[] {
  return Object.entries(metadataByEmoji).map(
    ([emoji, { name, emoji_version, skin_tone_support }]) => ({
      emoji,
      name,
      version: Number(emoji_version),
      supportsSkinTone: skin_tone_support,
      words: normalizeWords(` ${name} ${keywordsByEmoji[emoji]?.join(" ") ?? ""}`),
    }),
  );
}

/** If `text` is itself an emoji it is returned as is, which covers those newer than the index. */
export function searchEmoji(text: string, tone: string): NamedEmoji[] {
  const query = text.trim();
  if (isEmoji(query)) return [{ emoji: query, name: query }];

  index ??= buildIndex();
  const queryWords = normalizeWords(query).split(/\s+/);
  return index
    .filter(({ version }) => query !== "" || version <= MAX_UNFILTERED_VERSION)
    .filter(({ words }) => queryWords.every((word) => words.includes(` ${word}`)))
    .map(({ emoji, name, supportsSkinTone }) => ({
      name,
      emoji: supportsSkinTone && tone ? inTone(emoji, tone) : emoji,
    }));
}

/** The tone follows the first person of a joined emoji, and in a couple the last one too. */
function inTone(emoji: string, tone: string): string {
  const toned = emoji.replace(/^(.)\ufe0f?/u, `$1${tone}`);
  return [toned, toned + tone].find(isEmoji) ?? emoji;
}
