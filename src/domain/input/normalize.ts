const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Cf}]|(?![\t\n\r])\p{Cc}/gu;

/** Text copied from a PDF has these code points in place of the ideographs that they resemble. */
const RADICALS_AND_COMPATIBILITY_IDEOGRAPHS = /[\u2E80-\u2FDF\uF900-\uFAFF\u{2F800}-\u{2FA1F}]/gu;

/** NFKC does not map the CJK Radicals Supplement block. The two strings correspond by index. */
const SUPPLEMENT_RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳';
const SUPPLEMENT_RADICAL_IDEOGRAPHS = '民虎西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟';

/** WeChat copies an emoji or an attachment as its name in brackets. Other brackets, as in "[唐]", are content. */
const WECHAT_PLACEHOLDERS =
  /\[(?:玫瑰|微笑|愉快|呲牙|偷笑|捂脸|强|抱拳|握手|鼓掌|合十|胜利|加油|拥抱|爱心|太阳|庆祝|烟花|OK|(?:动画)?表情|图片|语音|视频|文件|链接)\]/g;

export function unifyIdeographs(text: string): string {
  return text.replace(
    RADICALS_AND_COMPATIBILITY_IDEOGRAPHS,
    (char) => SUPPLEMENT_RADICAL_IDEOGRAPHS[SUPPLEMENT_RADICALS.indexOf(char)] ?? char.normalize('NFKC'),
  );
}

export function removeWeChatPlaceholders(text: string): string {
  return text.replace(WECHAT_PLACEHOLDERS, ' ');
}

/** Removes the control, zero-width and bidirectional characters that pasted text often contains. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Folds full-width forms to ASCII (NFKC), removes invisible characters and trims. */
export function normalizeTypedText(text: string): string {
  return removeInvisibleCharacters(unifyIdeographs(text).normalize('NFKC')).trim();
}
