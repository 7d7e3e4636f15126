import { getExifFocalLengthMm, getPhotoFocalLengthMm } from './focalLength';

describe('getExifFocalLengthMm', () => {
  test.each(['FocalLengthIn35mmFilm', 'FocalLenIn35mmFilm'])('reads %s', (tag) => {
    expect(getExifFocalLengthMm({ [tag]: 77 })).toBe(77);
  });

  test.each([undefined, {}, { FocalLengthIn35mmFilm: 0 }])(
    'assumes a main camera for %j',
    (exif) => {
      expect(getExifFocalLengthMm(exif)).toBe(26);
    },
  );
});

describe('getPhotoFocalLengthMm', () => {
  test('is the focal length of the lens for a 4:3 photo', () => {
    expect(getPhotoFocalLengthMm(26, { width: 3024, height: 4032 })).toBe(26);
  });

  test('is longer for a photo that was trimmed to the screen', () => {
    expect(getPhotoFocalLengthMm(26, { width: 1863, height: 4032 })).toBeCloseTo(29.5, 1);
  });
});
