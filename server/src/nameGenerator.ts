import type { NameRequest } from '../../src/models/foalNames';

/** Has no stud prefix, so a generator receives no text that a user wrote besides one letter. */
export interface NameCriteria extends Pick<NameRequest, 'sex' | 'initialLetter' | 'breedType'> {
  readonly maxGivenNameLength: number;
}

export interface NameGenerator {
  /** Resolves with unvalidated given names. Rejects on a failure or a timeout. */
  readonly generateNames: (criteria: NameCriteria) => Promise<string[]>;
}
