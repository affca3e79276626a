export const KEY_PREFIX = 'foalward:';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
export const ENTITLEMENT_KEY = `${KEY_PREFIX}entitlement`;

/** The prefix of every key that belongs to any generation. */
export const GENERATIONS_PREFIX = `${KEY_PREFIX}generation:`;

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
