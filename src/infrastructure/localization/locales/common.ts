import { defineMessages } from '../defineMessages';

export const common = defineMessages({
  ja: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    retry: '再試行',
    fields: { amount: '金額', date: '日付', payee: '支払先' },
    image: { label: '領収書の画像', zoomIn: '拡大', zoomOut: '全体' },
    tabs: {
      receipts: '領収書',
      capture: '撮影',
      settings: '設定',
      receiptsWithFailures: '領収書、送信失敗 %{count}件',
    },
    crash: {
      title: '問題が発生しました',
      message: '保存済みの領収書は失われていません。アプリを再起動してください。',
      restart: '再起動する',
    },
  },
  en: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    retry: 'Retry',
    fields: { amount: 'Amount', date: 'Date', payee: 'Payee' },
    image: { label: 'Receipt image', zoomIn: 'Zoom', zoomOut: 'Fit' },
    tabs: {
      receipts: 'Receipts',
      capture: 'Capture',
      settings: 'Settings',
      receiptsWithFailures: 'Receipts, %{count} failed to send',
    },
    crash: {
      title: 'Something went wrong',
      message: 'Your saved receipts are safe. Please restart the app.',
      restart: 'Restart',
    },
  },
});
