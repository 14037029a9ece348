export function home(phone) {
  return {
    total: phone.testId("net-worth"),
    delta: phone.testId("change-line"),
    balancePart: phone.testId("delta-balance"),
    ratesPart: phone.testId("delta-fx"),
    accounts: phone.testId("account"),
    account: (name) => phone.testId("account").filter({ hasText: name }),
  };
}
