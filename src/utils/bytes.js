/** Whether the text takes more than `limit` bytes as UTF-8. A character takes three at most, so short text is not encoded. */
export const exceedsBytes = (text, limit) => text.length * 3 > limit && new TextEncoder().encode(text).length > limit;
