import type { DocumentRenderer } from '@/services/documentRenderer';

export const expoDocumentRenderer: DocumentRenderer = {};
