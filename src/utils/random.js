/** A repeatable stream of numbers in [0, 1): a Weyl sequence through MurmurHash3's finaliser. */
export function randomFromSeed(seed) {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    counter = (counter + 0x61c88647) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 4294967296;
  };
}

export function shuffle(items, random) {
  const result = [];
  for (const item of items) {
    const place = Math.floor(random() * (result.length + 1));
    result.push(result[place]);
    result[place] = item;
  }
  return result;
}
