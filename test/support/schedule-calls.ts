/** A monthly expense of 10, unless told otherwise. */
export function scheduleDraft(account, startDate, { template, ...more } = {}) {
  return {
    template: { type: "expense", accountId: account.id, amount: "10", ...template },
    frequency: "monthly",
    startDate,
    ...more,
  };
}

/** The dates of a user's transactions, oldest first. */
export async function postedDates(user) {
  const { items } = await user.get("/transactions?limit=500");
  return items.map(({ date }) => date).reverse();
}
