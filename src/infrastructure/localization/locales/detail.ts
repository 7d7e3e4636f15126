import { defineMessages } from '../defineMessages';

export const detail = defineMessages({
  ja: {
    title: '領収書の詳細',
    editAndResend: '編集して再送信',
    queued: 'まもなく自動で送信します。',
    sending: '政務活動費サービスへ送信しています。',
    locked: {
      title: '編集は政務活動費サービスで',
      message: '取込済みのため、アプリでは直せません。',
    },
    notFound: {
      title: 'この領収書は削除されました',
      message: 'ほかの領収書は一覧からご覧いただけます。',
    },
    image: {
      zoom: '画像を拡大',
      downloading: '画像を読み込んでいます',
      unavailable: '画像を表示できません',
    },
    timeline: {
      captured: '撮影',
      sent: '送信',
      imported: '取り込み',
      notSent: '未送信',
      notImported: '未取込',
      done: '完了',
    },
    delete: {
      title: 'この領収書を削除しますか？',
      unsentMessage: 'この領収書はまだ送信されていません。削除すると元に戻せません。',
      sentMessage:
        'この端末の領収書と、政務活動費サービスへ送信した内容の両方を削除します。元に戻せません。',
      importedTitle: 'この端末から削除しますか？',
      importedMessage:
        'この端末の控えだけを削除します。政務活動費サービスに取り込まれた領収書は残ります。',
      importedAction: 'この端末から削除',
      done: '領収書を削除しました',
      failed: '削除できませんでした。%{reason}',
    },
  },
  en: {
    title: 'Receipt details',
    editAndResend: 'Edit and resend',
    queued: 'This receipt will be sent automatically.',
    sending: 'Sending to the expense service.',
    locked: {
      title: 'Edit on the expense service',
      message: 'This receipt has been imported, so it is locked in the app.',
    },
    notFound: {
      title: 'This receipt was deleted',
      message: 'Your other receipts are in the list.',
    },
    image: {
      zoom: 'Enlarge image',
      downloading: 'Loading the image',
      unavailable: 'Image unavailable',
    },
    timeline: {
      captured: 'Photo',
      sent: 'Upload',
      imported: 'Import',
      notSent: 'Not yet',
      notImported: 'Not yet',
      done: 'Done',
    },
    delete: {
      title: 'Delete this receipt?',
      unsentMessage: 'This receipt has not been sent. Deleting it cannot be undone.',
      sentMessage:
        'This deletes both the receipt on this device and what was sent to the expense service. It cannot be undone.',
      importedTitle: 'Delete from this device?',
      importedMessage:
        'Only the copy on this device is deleted. The imported receipt stays on the expense service.',
      importedAction: 'Delete from this device',
      done: 'Receipt deleted',
      failed: 'Could not delete. %{reason}',
    },
  },
});
