/** Facts on one line, without those that are missing. */
export const dotted = (facts: readonly unknown[]) => facts.filter(Boolean).join(' · ');
