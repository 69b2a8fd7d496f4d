import type { PreparedFile } from './prepareUpload';

export async function uploadBody({ uri }: PreparedFile): Promise<FormData> {
  const file = await fetch(uri);
  const body = new FormData();
  body.append('file', await file.blob(), 'upload');
  return body;
}
