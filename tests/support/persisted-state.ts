/** Returns the AsyncStorage entries that redux-persist would have written for `slices`. */
export function toStorageEntries(slices: Record<string, object>): [string, string][] {
  return Object.entries(slices).map(([name, state]) => {
    const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
    const serializedFields = fields.map(([field, value]) => [field, JSON.stringify(value)]);
    return [`persist:${name}`, JSON.stringify(Object.fromEntries(serializedFields))];
  });
}
