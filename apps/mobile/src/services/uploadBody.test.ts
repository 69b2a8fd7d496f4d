import { uploadBody } from './uploadBody';

it("gives React Native's FormData a file part that it streams from the address", async () => {
  const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  Object.assign(globalThis, { FormData: PhoneFormData });

  const body = (await uploadBody({
    uri: 'file:///cache/냉장고.jpg',
    mimeType: 'image/jpeg',
  })) as InstanceType<typeof PhoneFormData>;

  expect(body.getParts()).toEqual([
    expect.objectContaining({
      fieldName: 'file',
      uri: 'file:///cache/냉장고.jpg',
      headers: expect.objectContaining({ 'content-type': 'image/jpeg' }),
    }),
  ]);
});
