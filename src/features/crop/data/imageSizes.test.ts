import { getOutputSizes, getWarpSize, limitPixelCount } from './imageSizes';

describe('limitPixelCount', () => {
  test('keeps a 12 MP photo', () => {
    expect(limitPixelCount({ width: 3024, height: 4032 })).toEqual({ width: 3024, height: 4032 });
  });

  test('reduces a 48 MP photo to 13 MP', () => {
    expect(limitPixelCount({ width: 6048, height: 8064 })).toEqual({ width: 3122, height: 4163 });
  });

  test('keeps a long, narrow scan', () => {
    expect(limitPixelCount({ width: 900, height: 9000 })).toEqual({ width: 900, height: 9000 });
  });
});

describe('getOutputSizes', () => {
  test('limits the short side of the reading image to 1,400 px', () => {
    const { reading } = getOutputSizes({ width: 2800, height: 3600 });
    expect(reading).toEqual({ width: 1400, height: 1800 });
  });

  test('keeps every pixel of a long receipt for reading', () => {
    const { reading } = getOutputSizes({ width: 700, height: 4000 });
    expect(reading).toEqual({ width: 700, height: 4000 });
  });

  test('limits the long side of the upload to 2,000 px', () => {
    const { upload } = getOutputSizes({ width: 4000, height: 700 });
    expect(upload).toEqual({ width: 2000, height: 350 });
  });

  test('never enlarges', () => {
    const size = { width: 100, height: 150 };
    expect(getOutputSizes(size)).toEqual({ reading: size, upload: size, thumbnail: size });
  });
});

describe('getWarpSize', () => {
  const readingSize = { width: 1400, height: 1750 };

  test('is the reading size for a reduction by less than 2', () => {
    expect(getWarpSize({ width: 2000, height: 2500 }, readingSize)).toEqual(readingSize);
  });

  test('is twice the reading size for a larger reduction', () => {
    expect(getWarpSize({ width: 3000, height: 3750 }, readingSize)).toEqual({
      width: 2800,
      height: 3500,
    });
  });
});
