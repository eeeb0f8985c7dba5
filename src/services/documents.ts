export type DocumentService = object;

export const expoDocuments: DocumentService = {};
