/** Why a call or a field is refused: the HTTP status, and the words in each language. */
export type Refusals = Record<string, { status: number; en: string; ro: string }>;
