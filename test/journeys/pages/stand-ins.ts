/** Sets a storage key that a service in dev/phone reads. The app must be open. */
export function setStandInValue(phone, key, value) {
  return phone.page.evaluate((entry) => localStorage.setItem(...entry), [`stand-in.${key}`, value]);
}
