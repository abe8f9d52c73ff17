/** An update carries only the edited fields, so that it overwrites no one else's edit. */
export function pickDirtyValues<Values extends object>(values: Values, dirtyFields: object) {
  const entries = Object.entries(values).filter(([name]) => name in dirtyFields);
  return Object.fromEntries(entries) as Partial<Values>;
}
