import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import {
  isPreset,
  RANGE_PRESETS,
  type RangePreset,
  type SavedRange,
} from "@homesum/domain/dates/ranges.ts";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CustomRangeSheet } from "./custom-range-sheet.tsx";
import { formatRange } from "./format-range.ts";

type RangeSelectorProps = {
  presets?: readonly RangePreset[];
  value: SavedRange;
  /** Called only when the selected range differs from `value`. */
  onChange: (range: SavedRange) => void;
};

/** Offers `presets`, followed by a Custom option that opens a calendar. */
export function RangeSelector({
  presets = RANGE_PRESETS,
  value,
  onChange,
}: RangeSelectorProps): ReactNode {
  const { t } = useTranslation("dateRanges");

  function selectRange(range: SavedRange): void {
    if (range !== value) onChange(range);
  }

  function openCalendar(): void {
    void present(<CustomRangeSheet initialRange={value} onApply={selectRange} />);
  }

  return (
    // The link's own padding replaces the gap that the parent column adds below it.
    <View style={!isPreset(value) && { marginBottom: -12 }}>
      <ChoiceBar<RangePreset | "custom">
        label={t("range")}
        options={[...presets, "custom"]}
        labelOf={(option) => t(`ranges.${option}`)}
        value={isPreset(value) ? value : "custom"}
        onChange={(option) => (option === "custom" ? openCalendar() : selectRange(option))}
      />
      {!isPreset(value) && (
        <ActionButton
          compact
          look="link"
          icon={CalendarBlankIcon}
          label={formatRange(value)}
          onPress={openCalendar}
        />
      )}
    </View>
  );
}
