/** Makes one value for each owner, and keeps it for as long as the owner lives. */
export function oneFor<Owner extends object, Value>(make: (owner: Owner) => Value) {
  const values = new WeakMap<Owner, Value>();
  return (owner: Owner) => {
    const value = values.get(owner) ?? make(owner);
    values.set(owner, value);
    return value;
  };
}
