import type { Icon } from "phosphor-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "../controls/action-button.tsx";
import { Tile } from "../layout/tile.tsx";
import { Words } from "../text/words.tsx";
import { useColors } from "../theme/colors.ts";

type BlankStateProps = {
  icon?: Icon;
  /** In place of an icon. */
  picture?: ReactNode;
  title: string;
  message: string;
  action?: ActionButtonProps;
};

/** Says why there is nothing to show, and offers the one thing to do next. */
export function BlankState({ icon, picture, title, message, action }: BlankStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>
        {icon ? <Tile icon={icon} color={colors.accent} size={64} /> : picture}
      </View>
      <Words role="heading" variant="title" align="center">
        {title}
      </Words>
      <Words tone="secondary" align="center">
        {message}
      </Words>
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 24,
    paddingBottom: 40,
  },
  picture: { alignItems: "center", marginBottom: 12 },
  action: { marginTop: 16 },
});
