import { emojiField } from "@homesum/domain/api/fields.ts";
import { foldForSearch } from "@homesum/domain/text/fold.ts";
import { emojisByCategory } from "rn-emoji-keyboard";

export type NamedEmoji = { emoji: string; name: string };

export const SKIN_TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];

let index: (NamedEmoji & { toneEnabled: boolean; words: string })[] | undefined;

const isEmoji = (text: string): boolean => emojiField.safeParse(text).success;

/** An emoji that is typed in is found as it stands, so that one newer than the list works too. */
export function searchEmoji(text: string, tone: string): NamedEmoji[] {
  const typed = text.trim();
  if (isEmoji(typed)) return [{ emoji: typed, name: typed }];

  index ??= emojisByCategory
    .flatMap(({ data }) => data)
    .map((entry) => ({
      ...entry,
      words: foldForSearch(` ${entry.name} ${entry.keywords?.join(" ")}`).replace(/[_-]/g, " "),
    }));
  const wanted = foldForSearch(typed).split(/\s+/);
  return index
    .filter(({ words }) => wanted.every((word) => words.includes(` ${word}`)))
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
