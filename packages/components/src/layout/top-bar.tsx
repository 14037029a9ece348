import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { createContext, type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconAction } from "../controls/icon-action.tsx";
import { Words } from "../text/words.tsx";
import { TOUCH_TARGET } from "../theme/metrics.ts";
import { Row } from "./flow.tsx";

/** True once a `ListScreen` has scrolled the start of its header out of view. */
export const HeaderScrolledContext = createContext(false);

type TopBarProps = {
  title?: string;
  /** For a bar without `title`. Shown while the header, which has the full text, is out of view. */
  scrolledTitle?: string;
  leave?: "back" | "close";
  onLeave: () => void;
  /** Icon actions. */
  children?: ReactNode;
};

export function TopBar({
  title,
  scrolledTitle,
  leave = "back",
  onLeave,
  children,
}: TopBarProps): ReactNode {
  const { t } = useTranslation("components");
  const isHeaderScrolled = useContext(HeaderScrolledContext);
  return (
    <Row style={{ paddingHorizontal: 8, paddingTop: 8 }}>
      <IconAction
        icon={leave === "back" ? CaretLeftIcon : XIcon}
        label={t(leave)}
        onPress={onLeave}
      />
      <View style={{ flex: 1 }}>
        {title ? (
          <Words role="heading" variant="heading" align="center">
            {title}
          </Words>
        ) : null}
        {isHeaderScrolled && scrolledTitle ? (
          <Words variant="heading" numberOfLines={1} mostGrowth={1.5}>
            {scrolledTitle}
          </Words>
        ) : null}
      </View>
      <Row gap={0} style={{ minWidth: TOUCH_TARGET }}>
        {children}
      </Row>
    </Row>
  );
}
