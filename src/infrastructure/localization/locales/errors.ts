import { defineMessages } from '../defineMessages';

export const errors = defineMessages({
  ja: {
    codes: {
      offline: 'オフラインです。接続してからお試しください。',
      network_error: 'サーバーに接続できませんでした。',
      timeout: 'サーバーから応答がありませんでした。',
      cancelled: '通信が中断されました。',
      unauthorized: '連携の有効期限が切れました。もう一度連携してください。',
      rate_limited: '混み合っています。しばらくしてからお試しください。',
      server_error: 'サーバーで問題が発生しました。',
      request_rejected: 'サーバーが内容を受け付けませんでした。',
      upload_refused: 'サーバーが画像を受け付けませんでした。',
      image_not_found: 'サーバーに画像が見つかりませんでした。',
      image_missing: 'この端末に画像が見つかりません。撮影し直してください。',
      storage_full: '端末の空き容量が足りません。空きを増やしてからお試しください。',
      revision_conflict: '別の端末で内容が変更されています。',
      receipt_imported: '政務活動費サービスに取り込み済みのため、変更できません。',
      receipt_deleted: '別の端末で削除されています。',
      invalid_status: '領収書の状態が変わりました。もう一度ご確認ください。',
      unknown: '問題が発生しました。もう一度お試しください。',
    },
    form: {
      required: '%{label}を入力してください。',
      tooLong: '%{limit}文字以内で入力してください（現在%{length}文字）。',
    },
  },
  en: {
    codes: {
      offline: 'You are offline. Connect and try again.',
      network_error: 'Could not reach the server.',
      timeout: 'The server did not respond.',
      cancelled: 'The connection was interrupted.',
      unauthorized: 'Your session has expired. Link your account again.',
      rate_limited: 'The server is busy. Try again in a while.',
      server_error: 'The server had a problem.',
      request_rejected: 'The server did not accept the details.',
      upload_refused: 'The server did not accept the image.',
      image_not_found: 'The image was not found on the server.',
      image_missing: 'The image is missing from this device. Please photograph the receipt again.',
      storage_full: 'This device is out of storage. Free some space and try again.',
      revision_conflict: 'This receipt was changed on another device.',
      receipt_imported: 'The expense service has imported this receipt, so it cannot be changed.',
      receipt_deleted: 'This receipt was deleted on another device.',
      invalid_status: 'The status of this receipt has changed. Please check it again.',
      unknown: 'Something went wrong. Please try again.',
    },
    form: {
      required: '%{label} is required.',
      tooLong: 'Use at most %{limit} characters (now %{length}).',
    },
  },
});
