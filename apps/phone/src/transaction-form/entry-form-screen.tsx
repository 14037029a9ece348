import { IconAction } from "@homesum/components/controls/icon-action.tsx";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { TopBar } from "@homesum/components/layout/top-bar.tsx";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "../forms/save-button.tsx";
import { useFocusOnError } from "../forms/use-focus-on-error.ts";
import { goBack } from "../shell/go-back.ts";
import { AmountHeader } from "./amount-header.tsx";
import { EntryFields } from "./entry-fields.tsx";
import type { EntryForm } from "./entry-form.ts";

type EntryFormScreenProps = {
  form: EntryForm;
  title: string;
  saveLabel: string;
  deleteAction?: { label: string; disabled: boolean; onPress: () => void };
  /** The date fields, which differ between a transaction and a schedule. */
  children: ReactNode;
};

export function EntryFormScreen({
  form,
  title,
  saveLabel,
  deleteAction,
  children,
}: EntryFormScreenProps): ReactNode {
  const { t } = useTranslation("transactionForm");
  const noteField = form.field("note");
  const noteRef = useFocusOnError(noteField.error, form.submitCount);
  return (
    <Screen
      bar={
        <TopBar title={title} leave="close" onLeave={goBack}>
          {deleteAction && <IconAction icon={TrashIcon} {...deleteAction} />}
        </TopBar>
      }
      header={<AmountHeader form={form} />}
      footer={<SaveButton editor={form} label={saveLabel} />}
    >
      <EntryFields form={form} />
      {children}
      <TextBox autoGrow ref={noteRef} label={t("note")} enterKeyHint="done" {...noteField} />
    </Screen>
  );
}
