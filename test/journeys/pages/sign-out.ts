/** Signs out from Settings, and waits for the sign-in screen. */
export async function signOut(phone) {
  await phone.tap("Sign out");
  await phone.role("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await phone.field("Email").waitFor();
}
