import { MULTIPART_OPTIONS } from './multipart';

test('appends a file descriptor unchanged, numbers as text, and no undefined value', () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  const image = { uri: 'file:///receipt.jpg', name: 'receipt.jpg', type: 'image/jpeg' };

  MULTIPART_OPTIONS.bodySerializer({ image, x: 0, imageId: undefined });

  expect(append.mock.calls).toEqual([
    ['image', image],
    ['x', '0'],
  ]);
});
