// Phones run the domain code on Hermes, whose Intl lacks these.
for (const name of [
  'supportedValuesOf',
  'Segmenter',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
for (const name of ['formatRange', 'formatRangeToParts']) {
  Reflect.deleteProperty(Intl.DateTimeFormat.prototype, name);
}
