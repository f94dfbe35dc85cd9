import { fold } from '@drumbun/shared/rules/text';

/** Folded, and without punctuation. */
export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
