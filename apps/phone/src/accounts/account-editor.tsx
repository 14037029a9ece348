import { useAccountUsage } from "@homesum/api-client/accounts.ts";
import { usePrimaryCurrency } from "@homesum/api-client/profile.ts";
import { useDayRates } from "@homesum/api-client/rates.ts";
import { ActionButton } from "@homesum/components/controls/action-button.tsx";
import { ChoiceChips } from "@homesum/components/controls/choice-chips.tsx";
import { FieldError } from "@homesum/components/controls/field-frame.tsx";
import { SelectBox } from "@homesum/components/controls/select-box.tsx";
import { TextBox } from "@homesum/components/controls/text-box.tsx";
import { DateSheet } from "@homesum/components/dates/date-sheet.tsx";
import { showToast } from "@homesum/components/feedback/toast.tsx";
import { useFigureText } from "@homesum/components/figures/figure-text.ts";
import { Row } from "@homesum/components/layout/flow.tsx";
import { LookFields } from "@homesum/components/looks/look-fields.tsx";
import { present, useOverlay } from "@homesum/components/overlays/overlay-stack.tsx";
import { Sheet } from "@homesum/components/overlays/sheet.tsx";
import { Caption } from "@homesum/components/text/words.tsx";
import { useColors } from "@homesum/components/theme/colors.ts";
import { RADIUS } from "@homesum/components/theme/metrics.ts";
import { EMOJI_BY_KIND } from "@homesum/domain/accounts/looks.ts";
import { isCurrencyLocked } from "@homesum/domain/accounts/rules.ts";
import { ACCOUNT_KINDS, type Account } from "@homesum/domain/accounts/schemas.ts";
import { describeCurrency } from "@homesum/domain/currencies/catalogue.ts";
import { writeDate } from "@homesum/domain/dates/plain-date.ts";
import { ONE } from "@homesum/domain/money/decimal.ts";
import { convert, figureIn } from "@homesum/domain/rates/conversion.ts";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CurrencySheet } from "../currencies/currency-sheet.tsx";
import { SaveButton } from "../forms/save-button.tsx";
import { useFocusOnError } from "../forms/use-focus-on-error.ts";
import { useToday } from "../platform/today.ts";
import { useAccountForm } from "./account-form.ts";
import { AccountLine } from "./account-line.tsx";
import { BalanceInput } from "./balance-input.tsx";

/** The longest opening balance that fits beside the currency field. */
const MAX_INLINE_AMOUNT_LENGTH = 10;

/** Creates an account if `account` is undefined. */
export function AccountEditor({ account }: { account?: Account }): ReactNode {
  const { t } = useTranslation("accounts");
  const form = useAccountForm(account, useOverlay().dismiss);
  const { name, kind, currency, openingBalance, openingDate, emoji, color } = form.values;
  const today = useToday();
  const figureText = useFigureText();
  const primary = usePrimaryCurrency();
  const rates = useDayRates().data;
  const rate = rates && convert(ONE, currency, primary, rates);
  const usage = useAccountUsage(account?.id).data;
  const isLocked = usage && isCurrencyLocked(usage);
  // The later call takes the focus when both fields are invalid.
  const balanceRef = useFocusOnError(form.field("openingBalance").error, form.submitCount);
  const nameRef = useFocusOnError(form.field("name").error, form.submitCount);
  const isCard = kind === "card";
  const isBalanceFullWidth = isCard || openingBalance.length > MAX_INLINE_AMOUNT_LENGTH;

  function pickCurrency(): void {
    if (isLocked) showToast(t("editor.currencyLocked"));
    else
      void present(
        <CurrencySheet
          title={t("editor.currency")}
          value={currency}
          onPick={form.field("currency").onChange}
        />,
      );
  }

  function pickDate(): void {
    void present(
      <DateSheet
        title={t("editor.heldSince")}
        value={openingDate}
        latest={today}
        onPick={form.field("openingDate").onChange}
      />,
    );
  }

  return (
    <Sheet
      title={t(account ? "editor.edit" : "editor.new")}
      unsaved={form.isDirty}
      footer={<SaveButton editor={form} label={t("editor.save")} />}
    >
      <View
        style={{
          backgroundColor: useColors().page,
          borderRadius: RADIUS.card,
          paddingHorizontal: 14,
        }}
      >
        <AccountLine
          testID="account-preview"
          account={{
            ...form.values,
            name: name.trim() || t("editor.unnamed"),
            balance: form.balance,
          }}
          converted={rate && figureIn(rate.times(form.balance), primary)}
          primary={primary}
        />
      </View>
      <TextBox ref={nameRef} label={t("editor.name")} {...form.field("name")} />
      <ChoiceChips
        label={t("editor.kind")}
        options={ACCOUNT_KINDS}
        labelOf={(option) => t(`kinds.${option}`)}
        value={kind}
        onChange={form.changeKind}
      />
      <View>
        <Row wrap gap={10} style={{ alignItems: "flex-start" }}>
          <View style={{ flexGrow: 1, maxWidth: "100%" }}>
            <SelectBox
              label={t(isLocked ? "editor.lockedCurrency" : "editor.currency")}
              text={[...new Set([currency, describeCurrency(currency).name])].join(" · ")}
              icon={isLocked ? LockSimpleIcon : undefined}
              error={form.field("currency").error}
              onPress={pickCurrency}
            />
          </View>
          <View style={{ flexGrow: 9, flexBasis: isBalanceFullWidth ? "100%" : 168 }}>
            <BalanceInput
              ref={balanceRef}
              isCard={isCard}
              allowsNegative={isCard}
              label={t("editor.openingBalance")}
              currency={currency}
              {...form.field("openingBalance")}
            />
          </View>
        </Row>
        <Row spread style={{ marginBottom: -8 }}>
          {rate === null && (
            <Caption tone="caution" style={{ paddingVertical: 4 }}>
              {t("editor.noRate", { code: currency, primary })}
            </Caption>
          )}
          {rate && currency !== primary && (
            <Caption>{figureText.rate({ base: currency, quote: primary, rate })}</Caption>
          )}
          <ActionButton
            compact
            look="link"
            label={
              openingDate === today
                ? t("editor.heldSinceToday")
                : t("editor.heldSinceDate", { date: writeDate(openingDate) })
            }
            onPress={pickDate}
            style={{ marginLeft: "auto" }}
          />
        </Row>
        <FieldError message={form.field("openingDate").error} />
      </View>
      <LookFields
        emoji={emoji}
        color={color}
        suggestions={EMOJI_BY_KIND[kind]}
        onChange={form.change}
      />
    </Sheet>
  );
}
