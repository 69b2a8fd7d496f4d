export async function uploadBody(uri: string): Promise<FormData> {
  const photo = await fetch(uri);
  const body = new FormData();
  body.append('file', await photo.blob(), 'photo.jpg');
  return body;
}
