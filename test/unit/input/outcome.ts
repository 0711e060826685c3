/** What a form makes of typed values: its data, or `errors` with the message beside each field. */
export function outcome(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (!error) return data;
  // A field shows the first of its messages.
  return {
    errors: Object.fromEntries(
      error.issues.toReversed().map(({ path, message }) => [path.join('.'), message]),
    ),
  };
}
