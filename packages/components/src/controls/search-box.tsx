import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";
import { Row } from "../layout/flow.tsx";
import { Glyph } from "../text/glyph.tsx";
import { useColors } from "../theme/colors.ts";
import { TOUCH_TARGET } from "../theme/metrics.ts";
import { TYPE } from "../theme/typography.ts";
import { FieldFrame } from "./field-frame.tsx";
import { IconAction } from "./icon-action.tsx";
import { getSelectionProps } from "./selection-colors.ts";
import { BARE_INPUT, type TextBoxProps } from "./text-box.tsx";

type SearchBoxProps = Pick<TextBoxProps, "label" | "value" | "onChange" | "autoFocus">;

export function SearchBox({ label, onChange, ...input }: SearchBoxProps): ReactNode {
  const { t } = useTranslation("components");
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame focused={focused}>
      <Row style={{ paddingLeft: 12 }}>
        <Glyph icon={MagnifyingGlassIcon} size={20} tone="secondary" />
        <TextInput
          {...input}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.secondary}
          {...getSelectionProps(colors)}
          style={[BARE_INPUT, TYPE.body, { flex: 1, minHeight: TOUCH_TARGET, color: colors.text }]}
        />
        {input.value !== "" && (
          <IconAction
            icon={XIcon}
            tone="secondary"
            label={t("clearSearch")}
            onPress={() => onChange("")}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
