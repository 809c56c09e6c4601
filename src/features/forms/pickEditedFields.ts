/** Leaves out the unedited fields, so that saving a form keeps what sync changed while it was open. */
export function pickEditedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const editedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
  return Object.fromEntries(editedEntries) as Partial<Values>;
}
