export async function pickCurrency(phone, code) {
  await phone.search(code);
  await phone.choose(new RegExp(`^${code} `));
}

/** Fills in the open editor, and saves. */
export async function saveAccount(phone, { name, currency, balance }) {
  await phone.fill("Name", name);
  await phone.tap(/^Currency/);
  await pickCurrency(phone, currency);
  await phone.fill("Opening balance", balance);
  await phone.tap("Save account");
}
