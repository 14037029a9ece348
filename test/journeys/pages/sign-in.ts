export async function askForCode(phone, server, email) {
  await phone.fill("Email", email);
  await phone.tap("Email me a code");
  await phone.field("Code").waitFor();
  return server.mailbox.at(-1).text.match(/\d{6}/)[0];
}

export async function signIn(phone, server, email) {
  await phone.fill("Code", await askForCode(phone, server, email));
  await phone.tap("Sign in");
}
