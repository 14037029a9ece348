import { useDeleteCategory, useFetchCategoryUsage } from "@homesum/api-client/categories.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { confirmLoss } from "@homesum/components/overlays/confirm.tsx";
import type { Category, CategoryUsage } from "@homesum/domain/categories/schemas.ts";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { toastFailure } from "../shell/failure-words.ts";

const USAGE_KEYS = ["subcategories", "transactions", "schedules"] as const;

type DeleteCategoryButtonProps = { category: Category; onDeleted: () => void };

export function DeleteCategoryButton({
  category: { id, name },
  onDeleted,
}: DeleteCategoryButtonProps): ReactNode {
  const { t } = useTranslation("categories", { keyPrefix: "delete" });
  const fetchUsage = useFetchCategoryUsage();
  const deletion = useDeleteCategory();
  const [isBusy, setBusy] = useState(false);

  function describeConsequences(usage: CategoryUsage): string {
    const sentences = USAGE_KEYS.filter((key) => usage[key] > 0).map((key) =>
      t(key, { count: usage[key] }),
    );
    return sentences.join(" ") || t("unused");
  }

  async function confirmAndDelete(): Promise<void> {
    setBusy(true);
    try {
      const message = describeConsequences(await fetchUsage(id));
      if (await confirmLoss({ title: t("title", { name }), message, confirm: t("confirm") })) {
        await deletion.mutateAsync({ id });
        onDeleted();
      }
    } catch (error) {
      toastFailure(error);
    }
    setBusy(false);
  }

  return (
    <ActionButton look="dangerLink" label={t("action")} busy={isBusy} onPress={confirmAndDelete} />
  );
}
