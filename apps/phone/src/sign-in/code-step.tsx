import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { Row } from "@homesum/components/layout/flow.tsx";
import { Words } from "@homesum/components/text/words.tsx";
import { parseOrRefuse } from "@homesum/domain/api/refusal.ts";
import { codeAnswerSchema } from "@homesum/domain/sign-in/schemas.ts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "../forms/save-button.tsx";
import { useEditor } from "../forms/use-editor.ts";
import { toastFailure } from "../shell/failure-words.ts";

type CodeStepProps = {
  email: string;
  onAnswer: (answer: { email: string; code: string }) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
};

export function CodeStep({ email, onAnswer, onResend, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation("signIn", { keyPrefix: "code" });
  const editor = useEditor({
    initial: { code: "" },
    read: ({ code }) => parseOrRefuse(codeAnswerSchema, { email, code }),
    save: onAnswer,
  });
  return (
    <>
      <Words role="heading" variant="title">
        {t("title")}
      </Words>
      <Words tone="secondary">{t("message", { email })}</Words>
      <TextBox
        label={t("field")}
        {...editor.field("code")}
        variant="largeFigure"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={editor.submit}
      />
      <SaveButton editor={editor} label={t("action")} />
      <Row spread>
        <ActionButton
          compact
          look="link"
          label={t("resend")}
          onPress={() => onResend().then(() => showToast(t("resent")), toastFailure)}
        />
        <ActionButton compact look="link" label={t("back")} onPress={onBack} />
      </Row>
    </>
  );
}
