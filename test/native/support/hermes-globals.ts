// Removes the APIs that Node has and Hermes lacks, so that a use fails here as on a device.

const HERMES_INTL_APIS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_APIS.includes(name)) delete Intl[name];
}
for (const helperName of Object.getOwnPropertyNames(iteratorPrototype)) {
  delete iteratorPrototype[helperName];
}
delete Array.prototype.toSorted;
delete globalThis.crypto;
if (process.env.EXPO_OS === "ios") delete Intl.NumberFormat.prototype.formatToParts;

// Hermes converts the argument of `format` to a double: a string loses digits and a BigInt throws.
const getFormat = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, "format").get;
Object.defineProperty(Intl.NumberFormat.prototype, "format", {
  get() {
    return (value) => getFormat.call(this)(+value);
  },
});
