import components from "@homesum/components/en.json";
import accounts from "../accounts/en.json";
import alerts from "../alerts/en.json";
import categories from "../categories/en.json";
import currencies from "../currencies/en.json";
import customCharts from "../custom-charts/en.json";
import dateRanges from "../date-ranges/en.json";
import goals from "../goals/en.json";
import home from "../home/en.json";
import netWorthChart from "../net-worth-chart/en.json";
import plan from "../plan/en.json";
import reports from "../reports/en.json";
import schedules from "../schedules/en.json";
import settings from "../settings/en.json";
import shell from "../shell/en.json";
import signIn from "../sign-in/en.json";
import subscriptions from "../subscriptions/en.json";
import transactionForm from "../transaction-form/en.json";
import transactionList from "../transaction-list/en.json";

/** One i18next namespace per feature, stored in the feature's directory. */
export const en = {
  accounts,
  alerts,
  categories,
  components,
  currencies,
  customCharts,
  dateRanges,
  goals,
  home,
  netWorthChart,
  plan,
  reports,
  schedules,
  settings,
  shell,
  signIn,
  subscriptions,
  transactionForm,
  transactionList,
};
