export function getAccountDetail(phone) {
  return {
    balance: phone.testId("account-balance"),
    convertedValue: phone.testId("account-value"),
    rows: phone.testId("transaction"),
    getRow: (text) => phone.testId("transaction").filter({ hasText: text }),
    open: (user, account) => phone.open(user, `/accounts/${account.id}`),

    async selectMenuItem(name) {
      await phone.tap("More actions");
      await phone.tap(name);
    },
  };
}
