import { useReorderAccounts } from "@homesum/api-client/accounts.ts";
import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { Tile } from "@homesum/components/layout/tile.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveButton } from "../forms/save-button.tsx";
import { useEditor } from "../forms/use-editor.ts";

export function ReorderSheet({ accounts }: { accounts: Account[] }): ReactNode {
  const { t } = useTranslation("home", { keyPrefix: "reorder" });
  const { dismiss } = useOverlay();
  const reorder = useReorderAccounts();
  const editor = useEditor({
    initial: { order: accounts },
    read: ({ order }) => order.map(({ id }) => id),
    save: (ids) => reorder.mutateAsync({ body: { ids } }).then(dismiss),
  });
  const { order } = editor.values;

  function moveAccount(account: Account, toIndex: number): void {
    const others = order.filter(({ id }) => id !== account.id);
    editor.change({ order: [...others.slice(0, toIndex), account, ...others.slice(toIndex)] });
  }

  return (
    <Sheet
      title={t("title")}
      unsaved={editor.isDirty}
      footer={<SaveButton editor={editor} label={t("save")} />}
    >
      <View>
        {order.length > 2 && <Caption>{t("hint")}</Caption>}
        {order.map((account, index) => (
          <ListRow
            key={account.id}
            leading={<Tile emoji={account.emoji} color={account.color} />}
            title={account.name}
            subtitle={account.currency}
            accessory={
              <Row gap={0}>
                <IconAction
                  icon={ArrowUpIcon}
                  label={t("up", { name: account.name })}
                  disabled={index === 0}
                  onPress={() => moveAccount(account, index - 1)}
                  onLongPress={() => moveAccount(account, 0)}
                />
                <IconAction
                  icon={ArrowDownIcon}
                  label={t("down", { name: account.name })}
                  disabled={index === order.length - 1}
                  onPress={() => moveAccount(account, index + 1)}
                  onLongPress={() => moveAccount(account, order.length - 1)}
                />
              </Row>
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
