import type {transfer as english} from '../en/transfer';
import type {Japanese} from '../japanese';

export const transfer: Japanese<typeof english> = {
  entries_other: '{{count, number}}件',
  rows_other: '{{count, number}}行',
  more: 'さらに表示（残り{{left, number}}）',
  import: {
    title: 'データの取り込み',
    lead: '明細や家計簿を取り込む',
    about: 'CSVファイルを選んでください。\n取り込む前に内容を確認できます。',
    choose: 'ファイルを選ぶ',
    another: '別のファイルを選ぶ',
    where: 'ファイルの入手方法',
    cards: 'クレジットカードの明細',
    sources: {
      cards:
        '楽天カード、三井住友カード（Vpass）、JCB、イオンカード、エポスカード、ビューカード、PayPayカード。会員サイトで利用明細のCSVをダウンロードします。',
      payPay: 'PayPayアプリの「取引履歴」からダウンロードします。',
      zaim: 'Web版の設定にある「ファイル入出力」から、記録データをダウンロードします。',
      moneyForward:
        'Web版の「家計簿」からCSVをダウンロードします。有料プランが必要な場合があります。',
      tsumoreshi: '設定の「データの書き出し」で保存します。',
    },
    reading: 'ファイルを読み込んでいます…',
    faults: {
      too_large:
        'ファイルが{{megabytes}}MBを超えています。期間を分けて書き出し、1つずつ取り込んでください。',
      too_many_rows:
        'ファイルが{{rows, number}}行を超えています。期間を分けて書き出し、1つずつ取り込んでください。',
      no_rows: 'このファイルには取り込める行がありません。',
      unknown_layout:
        '対応しているサービスのCSVファイルではないか、ファイルが壊れています。Excelのブックは、CSV形式で保存してから選んでください。',
      refused_layout:
        '{{app}}の明細のようですが、この形式には対応していません。対応しているサービスは下の一覧をご覧ください。',
      missing_columns:
        '「{{column}}」の列がありません。{{app}}のファイルの場合は、書き出したときの列がそろったものを選んでください。',
      repeated_column:
        '「{{column}}」の列が2つあります。片方を削除してから選んでください。',
      broken_quotes:
        '{{row}}行目の終わりが見つかりません。引用符（"）が閉じていない可能性があります。修正するか、書き出し直してください。',
      ambiguous_dates:
        '「{{value}}」の年・月・日の順番を判断できません。日付を 2026/03/24 の形式にして保存してください。',
    },
    from: '{{app}}の記録',
    nothingNew: '追加する記録はありません',
    noNewEntries: '新しい記録はありません',
    allKnown: 'このファイルの内容は、すでに家計簿にあります。',
    noneUsable: 'このファイルには取り込める行がありません。',
    noPoints:
      '取り込んだ記録はポイントの対象外で、外部にも共有されません。名義・カード番号・口座の情報は、この端末の外に送りません。',
    excluded_other:
      'うち{{count, number}}件は「集計しない」記録で、金額に含みません。',
    unsent_other: '未送信の変更{{count}}件とは、重複を確認できていません。',
    leftOut: {
      twin: {
        title: '記録済みと思われるもの（{{entries, number}}件）',
        about:
          '二重にならないよう、取り込みません。別の買い物の場合はオンにしてください。',
      },
      deleted: {
        title: '取り込み後に削除したもの（{{entries, number}}件）',
        about:
          '以前に取り込み、その後削除された記録です。戻したいものをオンにしてください。',
      },
      missing: {
        title: '取り込み後に削除・変更したもの（{{entries, number}}件）',
        about:
          '以前に取り込みましたが、同じ内容の記録が見つかりません。戻したいものをオンにしてください。',
      },
    },
    twinIs: {
      receipt: 'レシート：{{entry}}',
      recurring: '毎月の記録：{{entry}}',
      manual: '家計簿の記録：{{entry}}',
    },
    addAll: 'すべてオンにする',
    addNone: 'すべてオフにする',
    confirmTwins: '記録済みとして完了',
    takesCategories:
      'カテゴリの名前・並び順・表示を、ファイルに合わせます。取り込みを元に戻しても、この変更は残ります。',
    start_other: '{{count, number}}件を取り込む',
    skippedTitle: '取り込まない行',
    skipped: {
      known: '取り込み済み',
      transfer: '口座間の振替',
      balance: '残高調整',
      top_up: 'チャージ',
      points: 'ポイント・キャッシュバック',
      borrowing: 'キャッシング',
      note: '合計・注記',
      zero: '金額が0円',
      repeated: 'ファイル内で重複',
    },
    unreadable_other:
      '読み取れない{{count, number}}行は取り込みません。修正して同じファイルを取り込み直しても、二重には登録されません。',
    unreadableTitle: '読み取れない行',
    row: '{{row}}行目',
    rowFaults: {
      cell_count: '列の数が見出しと合いません。',
      date: '日付を読み取れません。',
      date_range: '日付が{{first}}年〜{{last}}年の範囲外です。',
      amount: '金額を円単位の整数として読み取れません。',
      amount_too_large: '金額が{{yen}}を超えています。',
      amount_misplaced: '金額の列が、支出・収入の種類と合いません。',
      foreign_currency: '円に換算した金額がありません。',
      unknown_value: '空欄か、この列には使えない値です。',
      rows_disagree: '同じIDの行を、1つの記録にまとめられません。',
      total_mismatch: '金額の合計が、数量×単価と合いません。',
      entry_incomplete: '同じ記録のほかの行を読み取れません。',
    },
    adjustedTitle: '調整して取り込む行',
    adjusted: {
      shortened: '長すぎる文字列を短縮',
      converted: '外貨を円換算額で記録',
      negative_income: 'マイナスの収入を支出に',
      barcode_dropped: '読めないバーコードを除外',
    },
    categories: 'カテゴリの振り分け',
    mapHint: 'タップすると振り分け先を変更できます。',
    shopHint:
      'タップするとお店のカテゴリを変更できます。次回の明細にも引き継ぎます。',
    newCategories_other: '新しいカテゴリを{{count}}個作成します。',
    noCategory: 'カテゴリなし',
    mapping: '{{from}}、{{detail}}、振り分け先は{{to}}',
    mapTitle: '「{{name}}」の振り分け先',
    isNew: '新規',
    asNew: '新しく作る',
    asOwn: '既存のカテゴリ',
    sending: '取り込んでいます…',
    progress: '{{arrived, number}} / {{all, number}}件',
    keepOpen: '終わるまでアプリを開いたままにしてください。',
    stop: '中断する',
    interrupted: '取り込みが終わっていません',
    resumable:
      '続きから再開できます。あとで同じファイルを選んでも、二重には登録されません。',
    resume: '再開する',
    later: 'あとで',
    done: '取り込みが完了しました',
    openHistory: '履歴を見る',
    next: '続けて取り込む',
    past: 'これまでの取り込み',
    undo: {
      action: '取り込みを元に戻す',
      of: '{{name}}の取り込みを元に戻す',
      title: '取り込みを元に戻しますか？',
      message:
        'このファイルから取り込んだ記録を、あとで編集したものも含めてすべて削除します。同じファイルはもう一度取り込めます。',
      done: '取り込みを元に戻しました',
    },
  },
  export: {
    title: 'データの書き出し',
    lead: '家計簿をファイルに保存',
    about: 'Excelで開けるCSVファイルです。\nあとで取り込み直すこともできます。',
    holds: '含まれるもの',
    held: '記録と明細、支払い方法、支払った人、集計の設定、医療費の情報、カテゴリ',
    leavesOut: '含まれないもの',
    leftOut:
      'レシートの写真、予算、毎月の記録の設定、月の開始日、読み取りの学習内容、取り込みの履歴、カテゴリの色、ポイント、アプリの設定',
    scope: '書き出す範囲',
    whole: 'すべて',
    range: '期間を指定',
    presets: {
      thisMonth: '今月',
      lastMonth: '先月',
      thisYear: '今年',
      lastYear: '昨年',
    },
    unsent_other: '未送信の変更{{count}}件は、ファイルに含まれません。',
    seeUnsent: '未送信の変更を見る',
    start: 'CSVで書き出す',
    progress: '書き出し中… {{entries, number}}件',
    empty: '書き出す記録がありません。',
    done_other: '{{count, number}}件を書き出しました。',
    tooLarge:
      'すべて書き出しましたが、一度に取り込める大きさを超えています。引っ越しに使うときは、数年ずつに分けて書き出してください。',
  },
  recurring: {
    title: '毎月の記録',
    lead: '家賃の入力は、もういりません',
    about: '家賃・給与・サブスクなどを、毎月決まった日に自動で記録します。',
    add: '毎月の記録を追加',
    addTitle: '毎月の記録を追加',
    editTitle: '毎月の記録を編集',
    monthly: '1か月あたり',
    name: '名前・お店',
    examples: {expense: '例：家賃', income: '例：給与'},
    day: '毎月の記録日',
    onDay: '{{day}}日',
    monthEnd: '月末',
    onHoliday: '土日・祝日・年末年始のとき',
    holidayMoves: {
      keep: '日付を変えない',
      before: '前の営業日',
      after: '次の営業日',
    },
    crossesPeriods:
      '{{due}}の分は{{date}}にずれて、{{month}}の集計に入ります。毎月1回ずつ集計するには「日付を変えない」を選んでください。',
    shortMonths: 'この日がない月は、末日に記録します。',
    start: '開始月',
    end: '終了月',
    noEnd: '終了なし',
    next: '次回 {{date}}',
    ended: '終了',
    nextIs: '次回は{{date}}に記録します。',
    noMore: '今後の記録はありません。',
    dueOne: '保存すると、{{date}}の分をすぐに記録します。',
    dueMany: '保存すると、{{range}}の{{entries}}件をすぐに記録します。',
    pastStay: 'すでに記録された分は、そのまま残ります。',
    remove: 'この毎月の記録を削除',
    removeTitle: '毎月の記録を削除しますか？',
    removed: '毎月の記録を削除しました',
  },
};
