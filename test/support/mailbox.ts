/** Returns the code of the latest message to `email` in `mailbox`. */
export function readSignInCode(mailbox, email) {
  return mailbox.findLast(({ to }) => to === email).text.match(/\d{6}/)[0];
}
