import { defineMessages } from '../defineMessages';

export const capture = defineMessages({
  ja: {
    shutter: 'シャッター',
    library: '写真から選ぶ',
    turnTorchOn: 'ライトをつける',
    turnTorchOff: 'ライトを消す',
    zoom: 'ズーム',
    zoomFactor: '%{factor}倍ズーム',
    capturing: '撮影しています…',
    importing: '写真を読み込んでいます…',
    captureFailed: '撮影できませんでした。\nもう一度お試しください。',
    importFailed: 'この写真は読み込めませんでした。\n別の写真をお選びください。',
    photoTooLarge: '写真が大きすぎます。\n7,000万画素以下の写真をお選びください。',
    tips: {
      glare: '照明の反射を避けましょう',
      background: '無地で濃い色の上に置きましょう',
      clutter: '領収書だけを写しましょう',
      framing: '平らにして四隅まで入れましょう',
      distance: 'ぼやけるときは少し離しましょう',
    },
    permissionRequest: {
      title: '領収書をカメラで撮影します',
      message: '金額・日付・支払先を読み取るため、\nカメラの使用許可が必要です。',
      action: '続ける',
    },
    permissionDenied: {
      title: 'カメラの許可が必要です',
      message: '領収書を撮影するには、端末の設定で\nカメラの使用を許可してください。',
      openSettings: '設定を開く',
      askAgain: 'この画面で許可する',
    },
    unavailable: {
      title: 'カメラを使用できません',
      message: 'カメラが見つからないか、\nほかのアプリが使用中です。',
    },
  },
  en: {
    shutter: 'Shutter',
    library: 'Choose from photos',
    turnTorchOn: 'Turn the light on',
    turnTorchOff: 'Turn the light off',
    zoom: 'Zoom',
    zoomFactor: '%{factor}× zoom',
    capturing: 'Taking the photo…',
    importing: 'Loading the photo…',
    captureFailed: 'Could not take the photo. Please try again.',
    importFailed: 'Could not open that photo. Please choose another.',
    photoTooLarge: 'That photo is too large. Please choose one of 70 megapixels or less.',
    tips: {
      glare: 'Avoid glare from lights',
      background: 'Use a plain, dark background',
      clutter: 'Keep other objects out',
      framing: 'Show all edges, flat',
      distance: 'Move back if the text blurs',
    },
    permissionRequest: {
      title: 'Photograph your receipts',
      message: 'Reshipa needs the camera to read the amount, date and payee.',
      action: 'Continue',
    },
    permissionDenied: {
      title: 'Camera access is off',
      message: 'To photograph receipts, allow the camera in your device settings.',
      openSettings: 'Open settings',
      askAgain: 'Ask me again',
    },
    unavailable: {
      title: 'Camera unavailable',
      message: 'No camera was found, or another app is using it.',
    },
  },
});
