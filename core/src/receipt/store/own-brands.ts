import type {Chain} from './chains';
import {chainNamed} from './identify-shop';

// Goods and members' cards that one chain, or its group, keeps to itself.
const OWN_BRANDS: [chain: string, sign: RegExp][] = [
  [
    'セブン-イレブン',
    /セブン(プレミアム|カフェ)|ななチキ|^7(P ?[ぁ-鿿]|プレミアム)/m,
  ],
  ['ファミリーマート', /ファミ(チキ|マル|ペイ|から|コロ)|ファミマ/],
  ['ローソン', /からあげクン|Lチキ|マチカフェ|ウチカフェ/],
  ['イオン', /トップバリュ|^TV ?BP|iAEON|お客さま感謝デー/m],
  ['西友', /みなさまのお墨付/],
  ['ライフ', /スマイルライフ|ライフプレミアム/],
  ['バロー', /Lu ?Vit|ルビット/i],
  ['平和堂', /HOP ?(カード|マネー|ポイント)/],
  ['ドン・キホーテ', /情熱価格/],
  ['スギ薬局', /スギポイント/],
  ['マクドナルド', /ビッグマック|マック(フライ|シェイク|ナゲット|フルーリー)/],
  ['モスバーガー', /モス(バーガー|チーズ|チキン|シェイク)|オニポテ/],
  ['ミスタードーナツ', /ポン・?デ・?リング/],
  ['スターバックス', /フラペチーノ/],
  ['ドトールコーヒー', /ミラノサンド/],
  ['コメダ珈琲店', /シロノワール/],
  ['サイゼリヤ', /ミラノ風ドリア/],
  ['ユニクロ', /ヒートテック|エアリズム/],
];

/** The chain that a receipt gives away by what it sold, where its name was not read. */
export function chainByOwnBrand(rows: readonly string[]): Chain | undefined {
  const text = rows.join('\n');
  const [name] = OWN_BRANDS.find(([, sign]) => sign.test(text)) ?? [];
  return name ? chainNamed(name) : undefined;
}
