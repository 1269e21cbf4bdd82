// Words that many screens share.
export const common = {
  appName: '写譜パッド',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  ok: '決定',
  clearSearch: '検索をクリア',
  settingsNotSaved: '設定を保存できませんでした',
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容は失われます。',
    confirmLabel: '破棄する',
    cancelLabel: '入力に戻る',
  },
  crash: {
    title: '問題が発生しました',
    saving: '編集中の内容を下書きに保存しています…',
    saved: '編集中の内容は、下書きに残っています。',
    notSaved:
      '下書きを保存できませんでした。アプリを終了せずにライブラリへ戻り、「下書きを再開」で内容を確かめてください。',
    restart: 'ライブラリに戻る',
  },
};
