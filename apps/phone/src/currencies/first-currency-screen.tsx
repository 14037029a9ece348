import { useUpdateProfile } from "@homesum/api-client/profile.ts";
import { SearchBox } from "@homesum/components/controls/search-box.tsx";
import { SlowSpinner } from "@homesum/components/feedback/slow-spinner.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { ListScreen } from "@homesum/components/layout/list-screen.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";
import { CurrencyLine } from "./currency-line.tsx";
import { useCurrencyOptions } from "./currency-options.ts";

export function FirstCurrencyScreen(): ReactNode {
  const { t } = useTranslation("currencies");
  const [text, setText] = useState("");
  const options = useCurrencyOptions(text);
  const update = useUpdateProfile();
  const saving = update.isPending ? update.variables.body.primaryCurrency : undefined;
  const pick = (primaryCurrency: string): void =>
    update.mutate({ body: { primaryCurrency } }, { onError: toastFailure });
  return (
    <ListScreen
      header={
        <Column gap={4} style={{ paddingTop: 16 }}>
          <Words role="heading" variant="title">
            {t("first.title")}
          </Words>
          <Words tone="secondary">{t("first.message")}</Words>
        </Column>
      }
      footer={saving && <SlowSpinner />}
      data={options}
      keyExtractor={({ currency }) => currency.code}
      renderRow={(option) => <CurrencyLine {...option} value={saving} onPick={pick} />}
    >
      <SearchBox label={t("search")} value={text} onChange={setText} />
      {options.length === 0 && <Words tone="secondary">{t("noMatch")}</Words>}
    </ListScreen>
  );
}
