/** An edit sends only these, so that it undoes nothing that another phone has changed since the form opened. */
export function changedFields<Fields extends object>(
  shown: Partial<NoInfer<Fields>>,
  typed: Fields,
): Partial<Fields> {
  const changed = Object.entries(typed).filter(([field, value]) => value !== shown[field as keyof Fields]);
  return Object.fromEntries(changed) as Partial<Fields>;
}
