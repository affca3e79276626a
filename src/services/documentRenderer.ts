export type DocumentRenderer = object;
