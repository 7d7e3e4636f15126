import { defineMessages } from '../defineMessages';

export const guidelines = defineMessages({
  ja: {
    title: '撮影ガイド',
    goodExample: '良い例：濃い色の背景に、領収書の全体がはっきり写っています',
    glare: {
      title: '反射を避ける',
      tip: '照明が映り込まない向きで撮影します。',
      badExample: '悪い例：照明の反射で文字が消えています',
    },
    background: {
      title: '無地で濃い色の上に置く',
      tip: '背景と差があると、きれいに切り抜けます。',
      badExample: '悪い例：白い机と領収書の境目が見えません',
    },
    clutter: {
      title: 'ほかの物を入れない',
      tip: '領収書1枚だけを写します。',
      badExample: '悪い例：ペンや硬貨が重なっています',
    },
    framing: {
      title: '平らにして四隅まで入れる',
      tip: '折り目を伸ばし、全体を枠の中に収めます。',
      badExample: '悪い例：領収書の端が切れています',
    },
    distance: {
      title: '文字がくっきり写る距離で',
      tip: '20〜30cmほど離します。近づくとぼやけるときは、少し離して2倍ズームを使います。',
      badExample: '悪い例：遠すぎて文字が読めません',
    },
  },
  en: {
    title: 'Guidelines',
    goodExample: 'Good: the whole receipt is sharp on a dark background',
    glare: {
      title: 'Avoid glare',
      tip: 'Shoot from where no light reflects off the paper.',
      badExample: 'Bad: a reflection hides the text',
    },
    background: {
      title: 'Use a plain, dark background',
      tip: 'Contrast with the paper gives a clean crop.',
      badExample: 'Bad: the receipt blends into a white desk',
    },
    clutter: {
      title: 'Keep other objects out',
      tip: 'Photograph one receipt and nothing else.',
      badExample: 'Bad: a pen and a coin cover the receipt',
    },
    framing: {
      title: 'Show all edges, flat',
      tip: 'Smooth out folds and fit the whole receipt in the frame.',
      badExample: 'Bad: part of the receipt is outside the frame',
    },
    distance: {
      title: 'Keep the text sharp',
      tip: 'Stay 20 to 30 cm away. If it blurs up close, move back and use 2× zoom.',
      badExample: 'Bad: the receipt is too far away to read',
    },
  },
});
