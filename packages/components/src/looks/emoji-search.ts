import { emojiField } from "@homesum/domain/api/fields.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { emojisByCategory } from "rn-emoji-keyboard";

export type NamedEmoji = { emoji: string; name: string };

export const SKIN_TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];

let index: (NamedEmoji & { toneEnabled: boolean; words: string })[] | undefined;

const isEmoji = (text: string): boolean => emojiField.safeParse(text).success;

/** Applied to both the index and the query, so that `t-shirt` and `t shirt` are equal. */
function normalizeWords(text: string): string {
  return foldForSearch(text).replace(/[-_:'’]/g, " ");
}

/** If `text` is itself an emoji it is returned as is, which covers those newer than the index. */
export function searchEmoji(text: string, tone: string): NamedEmoji[] {
  const query = text.trim();
  if (isEmoji(query)) return [{ emoji: query, name: query }];

  index ??= emojisByCategory
    .flatMap(({ data }) => data)
    .map((entry) => ({
      ...entry,
      words: normalizeWords(` ${entry.name} ${entry.keywords?.join(" ")}`),
    }));
  const queryWords = normalizeWords(query).split(/\s+/);
  return index
    .filter(({ words }) => queryWords.every((word) => words.includes(` ${word}`)))
    .map(({ emoji, name, toneEnabled }) => ({
      name,
      emoji: toneEnabled && tone ? inTone(emoji, tone) : emoji,
    }));
}

/** The tone follows the first person of a joined emoji, and in a couple the last one too. */
function inTone(emoji: string, tone: string): string {
  const toned = emoji.replace(/^(.)\ufe0f?/u, `$1${tone}`);
  return [toned, toned + tone].find(isEmoji) ?? emoji;
}
