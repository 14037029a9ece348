import { expect } from "@playwright/test";

/** `label` is "From account" or "To account". */
export async function pickAccount(phone, label, accountName) {
  await phone.tap(new RegExp(`^${label}:`));
  await phone.choose(new RegExp(`^${accountName}`));
}

/** Taps Save, and waits for the form to close. */
export async function saveForm(phone) {
  await phone.tap(/^Save /);
  await expect(phone.button(/^Save /)).toBeHidden();
}

export async function listTransactions(user) {
  return (await user.get("/transactions")).items;
}
