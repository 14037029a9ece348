import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import type { Schedule } from "@homesum/domain/schedules/schemas.ts";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScheduleRow } from "./schedule-row.tsx";

type ScheduleSectionProps = {
  title: string;
  schedules: readonly Schedule[];
  addAction: { label: string; onPress: () => void };
};

export function ScheduleSection({ title, schedules, addAction }: ScheduleSectionProps): ReactNode {
  return (
    <View style={{ marginTop: -8 }}>
      <Section
        title={title}
        aside={<ActionButton compact look="link" icon={PlusIcon} {...addAction} />}
      />
      <RowsCard>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} />
        ))}
      </RowsCard>
    </View>
  );
}
