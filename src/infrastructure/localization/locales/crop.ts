import { defineMessages } from '../defineMessages';

export const crop = defineMessages({
  ja: {
    title: '切り抜き',
    retake: '撮り直す',
    use: '使用する',
    rotate: '右に90度回転',
    statuses: {
      detecting: '領収書を探しています…',
      detected: '四隅をドラッグして調整できます',
      notDetected: '四隅を領収書に合わせてください',
      notConvex: '枠がねじれたり、へこんだりしないように四隅を動かしてください。',
      tooSmall: '範囲が小さすぎます。枠を広げるか、近づいて撮り直してください。',
      flattening: '画像を整えています…',
      flatteningFailed: '画像を切り抜けませんでした。\nもう一度お試しください。',
    },
    hints: {
      blur: '文字がぼやけているようです。\n少し離して撮り直しましょう。',
      glare: '光が反射しているようです。\n向きを変えて撮り直しましょう。',
      dark: '写真が暗いようです。\nライトをつけて撮り直しましょう。',
      edgeOutside: '端が切れているようです。\n全体が入るように撮り直しましょう。',
    },
    corners: {
      topLeft: '左上の角',
      topRight: '右上の角',
      bottomRight: '右下の角',
      bottomLeft: '左下の角',
    },
    position: '左から%{x}%、上から%{y}%',
    cornerHint: '値を上げると外側へ、下げると内側へ動きます',
    actions: {
      moveUp: '上へ動かす',
      moveDown: '下へ動かす',
      moveLeft: '左へ動かす',
      moveRight: '右へ動かす',
    },
    missingPhoto: {
      title: '元の写真が見つかりません',
      message: 'この端末に元の写真がないため、切り抜き直すことはできません。',
    },
  },
  en: {
    title: 'Crop',
    retake: 'Retake',
    use: 'Use',
    rotate: 'Rotate 90° clockwise',
    statuses: {
      detecting: 'Finding the receipt…',
      detected: 'Drag the corners to fine-tune',
      notDetected: 'Adjust corners',
      notConvex: 'Move the corners so that the outline does not cross itself or bend inwards.',
      tooSmall: 'The area is too small. Widen it, or retake the photo from closer.',
      flattening: 'Straightening the image…',
      flatteningFailed: 'Could not crop the image. Please try again.',
    },
    hints: {
      blur: 'The text looks blurred. Try a retake from a little farther away.',
      glare: 'There is glare on the paper. Try a retake from another angle.',
      dark: 'The photo looks dark. Try a retake with the light on.',
      edgeOutside: 'An edge looks cut off. Try a retake with the whole receipt in frame.',
    },
    corners: {
      topLeft: 'Top-left corner',
      topRight: 'Top-right corner',
      bottomRight: 'Bottom-right corner',
      bottomLeft: 'Bottom-left corner',
    },
    position: '%{x}% from the left, %{y}% from the top',
    cornerHint: 'Increase to move it outwards, decrease to move it inwards',
    actions: {
      moveUp: 'Move up',
      moveDown: 'Move down',
      moveLeft: 'Move left',
      moveRight: 'Move right',
    },
    missingPhoto: {
      title: 'The original photo is missing',
      message: 'This device does not have the original photo, so it cannot be cropped again.',
    },
  },
});
