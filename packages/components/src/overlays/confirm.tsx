import { t } from "i18next";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "../controls/action-button.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";
import { RADIUS } from "../theme/metrics.ts";
import { ModalFrame } from "./modal-frame.tsx";
import { present, useOverlay, usePickAndDismiss } from "./overlay-stack.tsx";
import { OverlayTitle } from "./overlay-title.tsx";

type Question<Answer> = {
  title: string;
  message: string;
  answers: readonly ({ value: Answer } & Pick<ActionButtonProps, "label" | "look">)[];
  cancel?: string;
};

/** Resolves to the chosen answer, or to undefined when the user backs out. */
export async function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  let chosen: Answer | undefined;
  const choose = (value: Answer): void => {
    chosen = value;
  };
  await present(<QuestionDialog {...question} onAnswer={choose} />);
  return chosen;
}

export async function confirmLoss({
  confirm,
  ...words
}: Omit<Question<true>, "answers"> & { confirm: string }): Promise<boolean> {
  return (
    (await ask({ ...words, answers: [{ value: true, label: confirm, look: "danger" }] })) ?? false
  );
}

export function confirmDiscard(): Promise<boolean> {
  return confirmLoss(t("discard", { ns: "components", returnObjects: true }));
}

function QuestionDialog<Answer>({
  title,
  message,
  answers,
  cancel,
  onAnswer,
}: Question<Answer> & { onAnswer: (value: Answer) => void }): ReactNode {
  const { dismiss, leaving } = useOverlay();
  const answer = usePickAndDismiss(onAnswer);
  return (
    <ModalFrame role="alertdialog" label={title} onLeave={dismiss}>
      <View
        style={[styles.dialog, { backgroundColor: useColors().card, opacity: leaving ? 0 : 1 }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <OverlayTitle>{title}</OverlayTitle>
          <Words tone="secondary" style={styles.message}>
            {message}
          </Words>
          {answers.map(({ value, ...button }) => (
            <ActionButton key={button.label} {...button} onPress={() => answer(value)} />
          ))}
          <ActionButton
            look="soft"
            label={cancel ?? t("cancel", { ns: "components" })}
            onPress={dismiss}
          />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: 24,
    marginVertical: "auto",
    maxHeight: "85%",
    borderRadius: RADIUS.sheet,
  },
  content: { padding: 20, gap: 8 },
  message: { marginBottom: 12 },
});
