import type { NameGenerator } from '../../server/src/nameGenerator';
import { listFixedNames } from '../standIns/fixedNames';

/** Answers at once with fixed names, in place of a language model. */
export const standInGenerator: NameGenerator = {
  generateNames: async ({ sex, initialLetter }) => listFixedNames(sex, initialLetter),
};
