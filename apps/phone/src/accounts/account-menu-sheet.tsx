import { ListRow } from "@homesum/components/layout/list-row.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Glyph } from "@homesum/components/text/glyph.tsx";
import type { Account } from "@homesum/domain/accounts/schemas.ts";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { TargetIcon } from "phosphor-react-native/src/icons/Target";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccountGoal } from "../goals/account-goal.tsx";
import { useAddGoal } from "../goals/add-goal.tsx";

type AccountMenuSheetProps = { account: Account; onArchive: () => void; onDelete: () => void };

export function AccountMenuSheet({
  account,
  onArchive,
  onDelete,
}: AccountMenuSheetProps): ReactNode {
  const { t } = useTranslation("accounts", { keyPrefix: "menu" });
  const { dismiss } = useOverlay();
  const goal = useAccountGoal(account.id);
  const addGoal = useAddGoal();

  function dismissAndRun(action: () => void): void {
    dismiss();
    action();
  }

  return (
    <Sheet title={account.name}>
      <View>
        {!account.archived && !goal && (
          <ListRow
            leading={<Glyph icon={TargetIcon} />}
            title={t("addGoal")}
            onPress={() => dismissAndRun(() => addGoal(account))}
          />
        )}
        {!account.archived && (
          <ListRow
            leading={<Glyph icon={ArchiveIcon} />}
            title={t("archive")}
            onPress={() => dismissAndRun(onArchive)}
          />
        )}
        <ListRow
          leading={<Glyph icon={TrashIcon} tone="loss" />}
          title={t("delete")}
          tone="loss"
          onPress={() => dismissAndRun(onDelete)}
        />
      </View>
    </Sheet>
  );
}
