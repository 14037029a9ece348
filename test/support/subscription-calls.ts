/** Adds three monthly "Music" expenses of 9.99 to `account`, and returns the detected candidate. */
export async function createCandidate(user, account) {
  for (const date of ["2026-11-03", "2026-12-03", "2027-01-03"]) {
    await user.add("expense", account, "9.99", date, { note: "Music" });
  }
  await user.post("/catch-up");
  return (await user.get("/subscription-candidates")).items[0];
}
