import type { ReactNode } from "react";
import { Words, type WordsProps } from "../text/words.tsx";
import { useAnnouncement } from "./announcement.ts";

/** Text that a screen reader announces when it mounts or when `children` changes. */
export function StatusText(props: WordsProps & { children: string }): ReactNode {
  useAnnouncement(props.children);
  return <Words aria-live="polite" {...props} />;
}
