import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { Notice } from "@homesum/components/feedback/notice.tsx";
import type { ReactNode } from "react";
import type { Submission } from "./use-editor.ts";

export function SaveButton({ editor, label }: { editor: Submission; label: string }): ReactNode {
  return (
    <>
      {editor.failure ? <Notice kind="failure">{editor.failure}</Notice> : null}
      <ActionButton label={label} busy={editor.isSaving} onPress={editor.submit} />
    </>
  );
}
