import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { SearchBox } from "../controls/search-box.tsx";
import { Column, Row } from "../layout/flow.tsx";
import { usePickAndDismiss } from "../overlays/overlay-stack.tsx";
import { SHEET_MARGIN, Sheet } from "../overlays/sheet.tsx";
import { SheetList } from "../overlays/sheet-list.tsx";
import { Words } from "../text/words.tsx";
import { EmojiOption } from "./emoji-option.tsx";
import { SKIN_TONES, searchEmoji } from "./emoji-search.ts";

export function EmojiSheet({
  value,
  onPick,
}: {
  value: string;
  onPick: (emoji: string) => void;
}): ReactNode {
  const { t } = useTranslation("components", { keyPrefix: "looks" });
  const pick = usePickAndDismiss(onPick);
  const [text, setText] = useState("");
  const [tone, setTone] = useState("");
  const found = useMemo(() => searchEmoji(text, tone), [text, tone]);
  const toneNames = t("tones", { returnObjects: true });
  return (
    <Sheet tall title={t("emoji")}>
      <Column gap={8} style={{ paddingHorizontal: SHEET_MARGIN, paddingVertical: 4 }}>
        <SearchBox label={t("searchEmoji")} value={text} onChange={setText} />
        <Row spread gap={0} role="radiogroup" aria-label={t("skinTone")}>
          {SKIN_TONES.map((option, at) => (
            <EmojiOption
              key={option}
              emoji={`✋${option}`}
              aria-label={toneNames[at]}
              chosen={option === tone}
              onPress={() => setTone(option)}
              style={{ flex: 1 }}
            />
          ))}
        </Row>
        <Divider bold />
      </Column>
      <SheetList
        data={found}
        numColumns={6}
        keyExtractor={({ name }) => name}
        ListEmptyComponent={<Words tone="secondary">{t("noEmoji")}</Words>}
        renderItem={({ item: { emoji, name } }) => (
          <EmojiOption
            emoji={emoji}
            aria-label={name}
            chosen={emoji === value}
            onPress={() => pick(emoji)}
            style={{ height: 52 }}
          />
        )}
      />
    </Sheet>
  );
}
