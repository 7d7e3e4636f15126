import { MULTIPART_OPTIONS } from './multipart';

function listAppendedParts(body: object) {
  const append = jest.spyOn(FormData.prototype, 'append').mockClear().mockImplementation();
  MULTIPART_OPTIONS.bodySerializer(body);
  return append.mock.calls;
}

test('appends a file descriptor unchanged', () => {
  const image = { uri: 'file:///receipt.jpg', name: 'receipt.jpg', type: 'image/jpeg' };

  expect(listAppendedParts({ image })).toEqual([['image', image]]);
});

test('appends a number as text', () => {
  expect(listAppendedParts({ x: 0 })).toEqual([['x', '0']]);
});

test('omits an undefined value', () => {
  expect(listAppendedParts({ imageId: undefined })).toEqual([]);
});
