/** Remembers what `make` gives for a key, for as long as the key is kept. */
export function perKey<Value>(make: (key: Uint8Array) => Value): (key: Uint8Array) => Value {
  const known = new WeakMap<Uint8Array, Value>();
  return (key) => known.get(key) ?? known.set(key, make(key)).get(key)!;
}
