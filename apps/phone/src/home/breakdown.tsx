import { Section } from "@homesum/components/layout/section.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

type BreakdownProps = {
  title: string;
  total: ReactNode;
  ifEmpty?: string;
  children: ReactElement[];
};

/** A heading with a figure, over the rows that add up to it. */
export function Breakdown({ title, total, ifEmpty, children }: BreakdownProps): ReactNode {
  const { line } = useColors();
  return (
    <View role="group" aria-label={title}>
      <Section title={title} aside={total} />
      {children.map((row, at) => (
        <View key={row.key} style={at > 0 && { borderTopWidth: 1, borderColor: line }}>
          {row}
        </View>
      ))}
      {children.length === 0 && <Caption style={{ paddingVertical: 8 }}>{ifEmpty}</Caption>}
    </View>
  );
}
