/** React Native streams a file part from its address, where a browser wants the bytes. */
export async function uploadBody(uri: string): Promise<FormData> {
  const body = new FormData();
  body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return body;
}
