import { getFontStyle } from './typography';

test.each(['¥1,280', 'Linking…', 'Café'])('%s uses Outfit', (text) => {
  expect(getFontStyle(text, 'bold')).toEqual({ fontFamily: 'Outfit_700Bold' });
});

test.each(['あおば文具店', '2027年1月8日'])('%s uses the system font with a weight', (text) => {
  expect(getFontStyle(text, 'bold')).toEqual({ fontWeight: '700' });
});
