import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "../controls/action-button.tsx";
import { Section } from "./section.tsx";

type ListHeadingProps = { title: string; addLabel: string; onAdd: () => void };

/** A list's title with an add link. The negative margin offsets the link's 44-point touch target. */
export function ListHeading({ title, addLabel, onAdd }: ListHeadingProps): ReactNode {
  const addLink = (
    <ActionButton compact look="link" icon={PlusIcon} label={addLabel} onPress={() => onAdd()} />
  );
  return (
    <View style={{ marginVertical: -12 }}>
      <Section title={title} aside={addLink} />
    </View>
  );
}
