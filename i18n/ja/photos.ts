import type { Translation } from "../translation"

export const photos: Translation<"photos"> = {
  add: "写真を追加",
  adding: "追加中…",
  remove: "{{number}}枚目の写真を外す",
  take: "写真を撮る",
  choose: "ライブラリから選ぶ",
  limit: "写真は{{count}}枚までです。",
  position: "{{number}} / {{total}}",
  photo: "写真（{{total}}枚中{{number}}枚目）",
  previous: "前の写真",
  next: "次の写真",
  unavailable: "この写真はまだ端末にありません。同期が終わり、オンラインになると表示されます。",
  camera: {
    title: "カメラ",
    shutter: "撮影する",
    flashOn: "フラッシュをオンにする",
    flashOff: "フラッシュをオフにする",
    flip: "カメラを切り替える",
  },
  problems: {
    cameraDenied:
      "カメラの使用が許可されていません。設定で許可するか、ライブラリから写真を選んでください。",
    libraryDenied:
      "写真を開けませんでした。設定で写真へのアクセスが許可されているか確認してください。",
    cameraFailed: "撮影できませんでした。もう一度試すか、ライブラリから選んでください。",
    unreadable: "画像として読み込めないファイルがあったため、追加しませんでした。",
    storageFull: "写真を保存できませんでした。端末の空き容量を増やして、もう一度お試しください。",
  },
}
