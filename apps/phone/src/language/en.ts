import components from "@homesum/components/en.json";
import accounts from "../accounts/en.json";
import currencies from "../currencies/en.json";
import home from "../home/en.json";
import shell from "../shell/en.json";
import signIn from "../sign-in/en.json";

/** Each feature keeps its words beside its screens, as a namespace of its own. */
export const en = {
  accounts,
  components,
  currencies,
  home,
  shell,
  signIn,
};
