import { useAccountList } from "@homesum/api-client/accounts.ts";
import { useUsageStats } from "@homesum/api-client/ranking.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { OptionRow } from "@homesum/components/layout/option-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { orderByUsage } from "@homesum/domain/ranking/order.ts";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type FilterSheetProps, useFilterSelection } from "./filter-selection.ts";

export function AccountFilterSheet(props: FilterSheetProps): ReactNode {
  const { t } = useTranslation("customCharts", { keyPrefix: "filters" });
  const { dismiss } = useOverlay();
  const { isSelected, toggleId } = useFilterSelection(props);
  const rankedAccounts = orderByUsage(useAccountList().data ?? [], "account", useUsageStats());
  // An archived account is listed only if the filter contains it, so that it can be deselected.
  const accounts = rankedAccounts.filter(
    ({ id, archived }) => !archived || props.initialIds?.includes(id),
  );
  return (
    <Sheet
      title={t("accounts.label")}
      footer={<ActionButton label={t("done")} onPress={dismiss} />}
    >
      <View>
        <OptionRow
          role="checkbox"
          leading={<Tile icon={StackIcon} />}
          title={t("accounts.all")}
          chosen={isSelected(null)}
          onPress={() => toggleId(null)}
        />
        {accounts.map(({ id, name, emoji, color, currency }) => (
          <OptionRow
            key={id}
            role="checkbox"
            leading={<Tile emoji={emoji} color={color} />}
            title={name}
            subtitle={currency}
            chosen={isSelected(id)}
            onPress={() => toggleId(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
