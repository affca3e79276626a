export interface LabelledValue {
  readonly label: string;
  readonly value: string;
}

interface OptionalFact {
  readonly label: string;
  readonly value: string | false | undefined;
}

export function omitEmptyFacts(facts: readonly OptionalFact[]): LabelledValue[] {
  return facts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}
