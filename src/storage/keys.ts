export const KEY_PREFIX = 'foalward:';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;

/** The prefix of every key that belongs to any generation. */
export const GENERATIONS_PREFIX = `${KEY_PREFIX}generation:`;

/** The prefix of the journal keys, of which there is one for each import that is not cleaned up. */
export const IMPORTS_PREFIX = `${KEY_PREFIX}import:`;

export function getImportKey(generation: string): string {
  return `${IMPORTS_PREFIX}${generation}`;
}

/** Returns each generation that owns at least one of `keys`. */
export function listGenerations(keys: readonly string[]): string[] {
  const generations = keys
    .filter((key) => key.startsWith(GENERATIONS_PREFIX))
    .flatMap((key) => key.slice(GENERATIONS_PREFIX.length).split(':', 1));
  return [...new Set(generations)];
}

export function getGenerationPrefix(generation: string): string {
  return `${GENERATIONS_PREFIX}${generation}:`;
}

export function getSettingsKey(generation: string): string {
  return `${getGenerationPrefix(generation)}settings`;
}

export function getMareKeyPrefix(generation: string): string {
  return `${getGenerationPrefix(generation)}mare:`;
}

export function getMareKey(generation: string, mareId: string): string {
  return `${getMareKeyPrefix(generation)}${mareId}`;
}

export function getLogKey(generation: string, pregnancyId: string): string {
  return `${getGenerationPrefix(generation)}log:${pregnancyId}`;
}

export function getPhotoDirectory(generation: string): string {
  return `photos/${generation}`;
}

export function getPhotoPath(generation: string, fileName: string): string {
  return `${getPhotoDirectory(generation)}/${fileName}`;
}
