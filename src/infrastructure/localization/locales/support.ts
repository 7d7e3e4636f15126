import { defineMessages } from '../defineMessages';

export const support = defineMessages({
  ja: {
    title: 'サポート',
    send: '送信',
    sendFailed: '送信できませんでした。%{reason}',
    discard: {
      title: '入力した内容を破棄しますか？',
      message: 'この内容はまだ送信されていません。',
      confirm: '破棄する',
      cancel: '入力を続ける',
    },
    contact: {
      title: 'お問い合わせ',
      subject: '件名',
      subjectPlaceholder: '例：送信できない',
      body: '内容',
      bodyPlaceholder: 'お困りの内容をご記入ください',
      note: 'お名前と議会名を添えて送信します。返信をご希望の場合は、ご連絡先もご記入ください。',
      sent: 'お問い合わせを送信しました',
    },
    feedback: {
      title: 'フィードバック',
      question: '使い心地はいかがですか？',
      star: '星%{count}つ、%{description}',
      ratings: { '1': 'とても不満', '2': '不満', '3': 'ふつう', '4': '満足', '5': 'とても満足' },
      noRating: '星をタップしてください',
      ratingRequired: '評価を選んでください。',
      comment: 'コメント（任意）',
      commentPlaceholder: 'よかった点や改善点など',
      sent: 'ご意見をありがとうございました',
    },
    faq: {
      title: 'よくある質問',
      import: {
        question: '送信した後は、何をすればよいですか？',
        answer:
          '政務活動費サービスにサインインし、「カメラから読み取り」を押してください。画像と金額・日付・支払先が取り込まれますので、残りの項目を入力します。',
      },
      offline: {
        question: '電波がなくても使えますか？',
        answer:
          '撮影、切り抜き、手入力はできます。自動の読み取りには通信が必要です。「確認して送信」を押しておけば、接続が戻ったときに自動で送信されます。',
      },
      misread: {
        question: '読み取りが間違っているときは？',
        answer:
          '直したい項目を選び、画像の正しい文字をタップするか、指で囲んでください。直接入力することもできます。うまく読めないときは、「撮影ガイド」を参考に撮り直してください。',
      },
      edit: {
        question: '送信後に直せますか？',
        answer:
          '「送信済み」の間は、領収書を開いて「編集して再送信」から直せます。二重には登録されません。「取込済み」になった後は、政務活動費サービスで編集してください。',
      },
      failed: {
        question: '「送信失敗」と表示されたら？',
        answer:
          '領収書は端末に残っています。一覧に表示される理由をご確認のうえ、電波のよい場所で「再送信」を押してください。繰り返し失敗する場合は、下のフォームからお知らせください。',
      },
      duplicate: {
        question: '同じ領収書を二度送ってしまったら？',
        answer:
          '「送信済み」であれば、片方を開いて削除してください。送信した内容も削除されます。「取込済み」の領収書は、アプリで削除しても政務活動費サービスに残りますので、サービス側で訂正してください。',
      },
      paper: {
        question: '紙の領収書は保管が必要ですか？',
        answer:
          '送信した後も、必ず保管してください。議会の規程により、原本の提出や保存を求められることがあります。詳しくは議会事務局にご確認ください。',
      },
      newDevice: {
        question: '機種変更をしたら？',
        answer:
          '新しい端末で同じアカウントを連携すると、送信済みと取込済みの領収書が表示されます。未送信の領収書は引き継がれませんので、機種変更の前に送信してください。',
      },
      session: {
        question: 'もう一度連携するよう求められたら？',
        answer:
          '30日間ご利用がないと、連携の有効期限が切れます。下書きや送信待ちの領収書は端末に残っていますので、同じアカウントで連携し直してください。',
      },
    },
  },
  en: {
    title: 'Support',
    send: 'Send',
    sendFailed: 'Could not send. %{reason}',
    discard: {
      title: 'Discard what you entered?',
      message: 'It has not been sent yet.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    contact: {
      title: 'Contact us',
      subject: 'Subject',
      subjectPlaceholder: 'e.g. Cannot send',
      body: 'Message',
      bodyPlaceholder: 'Tell us what you need help with',
      note: 'Your name and assembly are sent with the message. Add your contact details if you would like a reply.',
      sent: 'Your message has been sent',
    },
    feedback: {
      title: 'Feedback',
      question: 'How do you like Reshipa?',
      star: { one: '1 star, %{description}', other: '%{count} stars, %{description}' },
      ratings: {
        '1': 'Very dissatisfied',
        '2': 'Dissatisfied',
        '3': 'Neutral',
        '4': 'Satisfied',
        '5': 'Very satisfied',
      },
      noRating: 'Tap a star',
      ratingRequired: 'Choose a rating.',
      comment: 'Comment (optional)',
      commentPlaceholder: 'What could be better?',
      sent: 'Thank you for your feedback',
    },
    faq: {
      title: 'Frequently asked questions',
      import: {
        question: 'What do I do after sending?',
        answer:
          'Sign in to the expense service and choose “read from camera”. It imports the image, amount, date and payee, and you fill in the remaining fields.',
      },
      offline: {
        question: 'Can I use the app without a signal?',
        answer:
          'You can capture, crop and type in the values. Automatic reading needs a connection. After “Confirm and send”, the receipt is sent as soon as you are back online.',
      },
      misread: {
        question: 'What if a value is read wrongly?',
        answer:
          'Select its row, then tap the correct text on the image or draw a box around it. You can also type the value. If reading keeps failing, take the photo again with the help of Guidelines.',
      },
      edit: {
        question: 'Can I correct a receipt after sending?',
        answer:
          'While it is marked Sent, open it and choose “Edit and resend”. This does not create a second receipt. Once it is marked Imported, edit it on the expense service.',
      },
      failed: {
        question: 'What if a receipt is marked Failed?',
        answer:
          'The receipt is still on your device. Check the reason shown in the list, and tap Retry where the signal is good. If it keeps failing, tell us with the form below.',
      },
      duplicate: {
        question: 'What if I sent the same receipt twice?',
        answer:
          'If one of them is still marked Sent, open it and delete it. That also deletes what was sent. An imported receipt stays on the expense service even if you delete it in the app, so correct it there.',
      },
      paper: {
        question: 'Do I need to keep the paper receipt?',
        answer:
          'Yes, keep it after sending. Your assembly may require you to submit or store the original. Ask your assembly secretariat for its rules.',
      },
      newDevice: {
        question: 'What happens when I change phones?',
        answer:
          'Link the same account on the new device, and your sent and imported receipts appear. Unsent receipts do not move, so send them first.',
      },
      session: {
        question: 'Why am I asked to link my account again?',
        answer:
          'The link expires after 30 days without use. Drafts and queued receipts stay on the device, so link the same account to continue.',
      },
    },
  },
});
