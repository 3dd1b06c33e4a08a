type Fields = Record<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function keepItems(known: unknown[], fresh: unknown[]): unknown[] {
  const keyOf = (item: unknown, index: number): unknown => (hasFields(item) && item.id) || index;
  const byKey = new Map(known.map((item, index) => [keyOf(item, index), item]));
  const items = fresh.map((item, index) => keepUnchanged(byKey.get(keyOf(item, index)), item));
  const same = items.length === known.length && items.every((item, index) => item === known[index]);
  return same ? known : items;
}

function keepFields(known: Fields, fresh: Fields): Fields {
  const fields: Fields = {};
  let same = Object.keys(known).length === Object.keys(fresh).length;
  for (const key in fresh) {
    fields[key] = keepUnchanged(known[key], fresh[key]);
    same &&= key in known && fields[key] === known[key];
  }
  return same ? known : fields;
}

/** A value equal to `fresh` that reuses each equal part of `known`, so that React skips those. */
export function keepUnchanged<Value>(known: unknown, fresh: Value): Value {
  if (known === fresh || !hasFields(known) || !hasFields(fresh)) return fresh;
  if (Array.isArray(known) && Array.isArray(fresh)) return keepItems(known, fresh) as Value;
  return Array.isArray(known) || Array.isArray(fresh) ? fresh : (keepFields(known, fresh) as Value);
}
