export type NameService = object;
