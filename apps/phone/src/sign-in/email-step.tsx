import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { parseOrRefuse } from "@homesum/domain/api/refusal.ts";
import { codeRequestSchema } from "@homesum/domain/sign-in/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "../forms/save-button.tsx";
import { useEditor } from "../forms/use-editor.ts";

type EmailStepProps = {
  purpose: "signIn" | "confirm";
  initialEmail?: string | null;
  onSend: (email: string) => Promise<void>;
};

export function EmailStep({ purpose, initialEmail, onSend }: EmailStepProps): ReactNode {
  const { t } = useTranslation("signIn", { keyPrefix: "email" });
  const editor = useEditor({
    initial: { email: initialEmail ?? "" },
    read: (values) => parseOrRefuse(codeRequestSchema, values).email,
    save: onSend,
  });
  return (
    <>
      <Words role="heading" variant="title">
        {t(`${purpose}.title`)}
      </Words>
      <Words tone="secondary">{t(`${purpose}.message`)}</Words>
      <TextBox
        label={t("field")}
        {...editor.field("email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={editor.submit}
      />
      <SaveButton editor={editor} label={t("action")} />
    </>
  );
}
