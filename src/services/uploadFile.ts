/** React Native's FormData streams a file from its `uri`; a Blob is sent from memory. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;
