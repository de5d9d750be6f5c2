import { perObject } from './perObject.js';

/** A big collection is measured when it changes and then stored, and is turned into text once for both. */
export const jsonOf = perObject((value) => JSON.stringify(value));
