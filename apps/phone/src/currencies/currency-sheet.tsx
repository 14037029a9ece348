import { SearchBox } from "@homesum/components/controls/search-box.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { usePickAndDismiss } from "@homesum/components/overlays/overlay-stack.tsx";
import { SHEET_MARGIN, Sheet } from "@homesum/components/overlays/sheet.tsx";
import { SheetList } from "@homesum/components/overlays/sheet-list.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { CurrencyLine } from "./currency-line.tsx";
import { useCurrencyOptions } from "./currency-options.ts";

type CurrencySheetProps = { title: string; value: string; onPick: (code: string) => void };

export function CurrencySheet({ title, value, onPick }: CurrencySheetProps): ReactNode {
  const { t } = useTranslation("currencies");
  const pick = usePickAndDismiss(onPick);
  const [text, setText] = useState("");
  const options = useCurrencyOptions(text);
  return (
    <Sheet tall title={title}>
      <Column style={{ paddingHorizontal: SHEET_MARGIN, paddingVertical: 4 }}>
        <SearchBox label={t("search")} value={text} onChange={setText} />
        {options.length === 0 && <Words tone="secondary">{t("noMatch")}</Words>}
      </Column>
      <SheetList
        key={text}
        data={options}
        keyExtractor={({ currency }) => currency.code}
        renderItem={({ item }) => <CurrencyLine {...item} value={value} onPick={pick} />}
      />
    </Sheet>
  );
}
