import { formatNumber } from './numbers';

/** Hermes has no `Intl.PluralRules`, so this implements the English rule. */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the facts that are present with a middle dot. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  // Spreading splits by code point, which keeps a surrogate pair intact.
  return [first, others.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
