import type { DocumentRenderer } from '@/services/documentRenderer';

export const browserDocumentRenderer: DocumentRenderer = {};
