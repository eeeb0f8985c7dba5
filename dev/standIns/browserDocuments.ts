import type { DocumentService } from '@/services/documents';

export const browserDocuments: DocumentService = {};
