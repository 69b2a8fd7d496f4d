import type { PreparedFile } from './prepareUpload';

/** React Native streams a file part from its address, where a browser wants the bytes. */
export async function uploadBody({ uri, mimeType }: PreparedFile): Promise<FormData> {
  const body = new FormData();
  body.append('file', { uri, name: 'upload', type: mimeType } as unknown as Blob);
  return body;
}
