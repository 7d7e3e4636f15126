import { defineMessages } from '../defineMessages';

export const auth = defineMessages({
  ja: {
    headline: '領収書は、もらったその場で。',
    benefits: {
      crop: '撮るだけで、自動で切り抜き',
      read: '金額・日付・支払先を読み取り',
      send: '政務活動費サービスへ送信',
    },
    linkAccount: 'アカウントを連携',
    linking: '連携しています…',
    accountRequired: '政務活動費サービスのアカウントが必要です',
    cancelled: '連携をキャンセルしました',
    failed: '連携できませんでした。通信状況を確認して、もう一度お試しください。',
    sessionExpired:
      '連携の有効期限が切れました。もう一度連携してください。下書きは保存されています。',
  },
  en: {
    headline: 'Receipts, done on the spot.',
    benefits: {
      crop: 'Shoot, and it is cropped for you',
      read: 'Amount, date and payee are read',
      send: 'Sent to your expense service',
    },
    linkAccount: 'Link account',
    linking: 'Linking…',
    accountRequired: 'You need an account on the expense service',
    cancelled: 'Linking was cancelled',
    failed: 'Could not link your account. Check your connection and try again.',
    sessionExpired: 'Your session has expired. Link your account again; your drafts are kept.',
  },
});
