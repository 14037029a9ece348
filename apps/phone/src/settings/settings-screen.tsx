import { useProfile } from "@homesum/api-client/profile.ts";
import { ChoiceBar } from "@homesum/components/controls/choice-bar.tsx";
import { RowsCard } from "@homesum/components/layout/cards.tsx";
import { Column } from "@homesum/components/layout/flow.tsx";
import { Screen } from "@homesum/components/layout/screen.tsx";
import { Section } from "@homesum/components/layout/section.tsx";
import { present } from "@homesum/components/overlays/overlay-stack.tsx";
import { Caption, Words } from "@homesum/components/text/words.tsx";
import { router } from "expo-router";
import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlanStatus } from "../plan/plan-status.tsx";
import { APPEARANCES, usePreferences } from "../preferences/preferences.ts";
import { useRefresh } from "../shell/refresh.ts";
import { DeleteProfileRow } from "./delete-profile-row.tsx";
import { ExportCard } from "./export-card.tsx";
import { PrimaryCurrencyRow } from "./primary-currency-row.tsx";
import { SettingRow } from "./setting-row.tsx";
import { SignOutRow } from "./sign-out-row.tsx";
import { SuggestionSheet } from "./suggestion-sheet.tsx";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Screen header={<SettingsHeader />} onRefresh={useRefresh()}>
      <Column gap={20}>
        <Section title={t("sections.money")}>
          <RowsCard>
            <PrimaryCurrencyRow />
            <SettingRow
              icon={TagIcon}
              title={t("categories")}
              onPress={() => router.navigate("/categories")}
            />
            <SettingRow
              icon={ArchiveIcon}
              title={t("archivedAccounts")}
              onPress={() => router.navigate("/accounts/archived")}
            />
          </RowsCard>
        </Section>
        <Section title={t("sections.appearance")}>
          <ChoiceBar
            label={t("sections.appearance")}
            options={APPEARANCES}
            labelOf={(option) => t(`appearances.${option}`)}
            value={appearance}
            onChange={(option) => usePreferences.setState({ appearance: option })}
          />
        </Section>
        <Section title={t("sections.data")}>
          <ExportCard />
        </Section>
        <Section title={t("sections.app")}>
          <RowsCard>
            <SettingRow
              icon={LightbulbIcon}
              title={t("suggestion.title")}
              onPress={() => present(<SuggestionSheet />)}
            />
            <SignOutRow />
            <DeleteProfileRow />
          </RowsCard>
        </Section>
        <Caption align="center">{t("disclaimer")}</Caption>
      </Column>
    </Screen>
  );
}

function SettingsHeader(): ReactNode {
  const { t } = useTranslation("settings");
  const profile = useProfile().data;
  return (
    <Column style={{ paddingTop: 8 }}>
      <Column gap={2}>
        <Words role="heading" variant="title">
          {t("title")}
        </Words>
        <Words tone="secondary">{profile?.email}</Words>
      </Column>
      {profile && <PlanStatus profile={profile} />}
    </Column>
  );
}
