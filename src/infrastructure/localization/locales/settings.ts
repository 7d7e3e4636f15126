import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  ja: {
    roles: { member: '議員', staff: '事務局職員' },
    display: '表示',
    help: 'ヘルプ',
    language: { title: '言語', system: '端末に合わせる', ja: '日本語', en: 'English' },
    appearance: { title: '外観', system: '端末に合わせる', light: 'ライト', dark: 'ダーク' },
    version: 'Reshipa %{version}',
    signOut: {
      action: 'サインアウト',
      withoutUnsent: {
        title: 'サインアウトしますか？',
        message: '送信済みの領収書は、もう一度連携すると表示されます。',
        confirm: 'サインアウト',
      },
      withUnsent: {
        title: '未送信の領収書が%{count}件あります',
        message:
          'サインアウトすると、未送信の領収書と未送信の変更はこの端末から削除され、元に戻せません。送信済みの内容は残ります。',
        confirm: '破棄してサインアウト',
      },
      failed: 'サインアウトできませんでした。%{reason}',
    },
    licenses: {
      link: 'ライセンス',
      title: 'オープンソースライセンス',
      introduction: 'Reshipaは、次のオープンソースソフトウェアを利用して作られています。',
      noText: 'このソフトウェアには、ライセンスの全文が同梱されていません。',
    },
  },
  en: {
    roles: { member: 'Assembly member', staff: 'Secretariat staff' },
    display: 'Display',
    help: 'Help',
    language: { title: 'Language', system: 'System', ja: '日本語', en: 'English' },
    appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
    version: 'Reshipa %{version}',
    signOut: {
      action: 'Sign out',
      withoutUnsent: {
        title: 'Sign out?',
        message: 'Your sent receipts appear again when you link your account.',
        confirm: 'Sign out',
      },
      withUnsent: {
        title: { one: 'You have 1 unsent receipt', other: 'You have %{count} unsent receipts' },
        message:
          'Signing out discards unsent receipts and unsent edits from this device, and cannot be undone. What you have already sent is kept.',
        confirm: 'Discard and sign out',
      },
      failed: 'Could not sign out. %{reason}',
    },
    licenses: {
      link: 'Licences',
      title: 'Open-source licences',
      introduction: 'Reshipa is built with the following open-source software.',
      noText: 'This package does not include the full text of its licence.',
    },
  },
});
