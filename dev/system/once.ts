/** Makes a thing when it is first asked for. The fakes share the app's thread, so an unused one would slow its launch. */
export function once<Thing>(make: () => Thing): () => Thing {
  let thing: Thing | undefined;
  return () => (thing ??= make());
}
