import { useSendSuggestion } from "@homesum/api-client/suggestions.ts";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { parseOrRefuse } from "@homesum/domain/api/refusal.ts";
import { suggestionDraftSchema } from "@homesum/domain/suggestions/schemas.ts";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "../forms/save-button.tsx";
import { useEditor } from "../forms/use-editor.ts";

export function SuggestionSheet(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "suggestion" });
  const { dismiss } = useOverlay();
  const submission = useSendSuggestion();
  const [id, setId] = useState(randomUUID);
  const editor = useEditor({
    initial: { text: "" },
    read: ({ text }) => parseOrRefuse(suggestionDraftSchema, { id, text }),
    async save(body) {
      await submission.mutateAsync({ body });
      dismiss();
      showToast(t("sent"));
    },
  });

  // A retry reuses `id` and is stored once. Edited text needs a new one, or the server returns 409.
  function changeText(text: string): void {
    setId(randomUUID());
    editor.change({ text });
  }

  return (
    <Sheet
      title={t("title")}
      unsaved={editor.isDirty}
      footer={<SaveButton editor={editor} label={t("send")} />}
    >
      <TextBox
        multiline
        label={t("field")}
        hint={t("hint")}
        {...editor.field("text")}
        onChange={changeText}
      />
    </Sheet>
  );
}
