import type { SqlFragment } from './SqlFragment';

/*
 * A signature is a Bloom filter of a text's substrings of a few fixed lengths. A text
 * can contain a query only if its signature has the bit of each of the query's substrings, so a
 * search reads few transcripts. FTS5's trigram index cannot answer one- and two-character queries.
 *
 * Signatures are stored, so a change here needs a migration that recomputes them.
 */

/** Longest first: they are the most selective, and SQL stops at the first bit that is clear. */
const SUBSTRING_LENGTHS = [8, 4, 3, 2, 1];
/** Sets about 44% of the bits. */
const HASHES_PER_BYTE = 4;
/** SQL reads a byte with `unicode()`, which decodes UTF-8, so the high bit stays clear. */
const BITS_PER_BYTE = 7;
const MAXIMUM_TESTED_HASH_COUNT = 24;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the FNV-1a hashes of the substrings, as non-negative integers. */
function hashSubstrings(text: string): Set<number> {
  const hashes = new Set<number>();
  for (const length of SUBSTRING_LENGTHS) {
    for (let startIndex = 0; startIndex + length <= text.length; startIndex++) {
      let hash = FNV_OFFSET_BASIS;
      for (let index = startIndex; index < startIndex + length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
      }
      hashes.add(hash >>> 1);
    }
  }
  return hashes;
}

/** `byteSelector` modulo the signature's length is the index of the byte that holds `bitMask`. */
function locateBit(hash: number) {
  return { byteSelector: Math.floor(hash / BITS_PER_BYTE), bitMask: 1 << (hash % BITS_PER_BYTE) };
}

/** Returns null for an empty `text`. */
export function createTextSignature(text: string): Uint8Array | null {
  const hashes = hashSubstrings(text);
  if (hashes.size === 0) return null;
  const signature = new Uint8Array(Math.ceil(hashes.size / HASHES_PER_BYTE));
  for (const hash of hashes) {
    const { byteSelector, bitMask } = locateBit(hash);
    signature[byteSelector % signature.length] |= bitMask;
  }
  return signature;
}

/** Returns conditions that are all true when the text behind `column` may contain `query`. */
export function createSignatureConditions(column: string, query: string): SqlFragment[] {
  return [...hashSubstrings(query)].slice(0, MAXIMUM_TESTED_HASH_COUNT).map((hash) => {
    const { byteSelector, bitMask } = locateBit(hash);
    return {
      sql: `unicode(substr(${column}, ? % length(${column}) + 1, 1)) & ?`,
      parameters: [byteSelector, bitMask],
    };
  });
}
