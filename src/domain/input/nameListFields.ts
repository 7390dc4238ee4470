import { normalizeName, parseChildName } from './names';

const COMPOUND_SURNAMES = '欧阳|司马|上官|诸葛|东方|皇甫|尉迟|公孙|慕容|令狐|司徒|夏侯|宇文|长孙|端木|南宫';

const COMMON_SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗郑梁谢宋唐许邓韩冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖' +
  '石金韦贾夏付方邹熊白孟秦邱侯江尹薛闫雷龙黎史陶贺毛段郝顾龚邵万覃武钱戴严莫孔常汤康易乔赖文施洪辛柯庄温牛樊葛邢安齐伍庞' +
  '颜倪聂章鲁岳翟殷詹申耿关兰焦俞左柳甘祝包宁尚符舒阮纪梅童凌毕单季裴霍涂成苗谷盛曲翁冉骆蓝路游靳管柴蒙鲍华喻祁蒲房滕屈饶' +
  '解牟艾尤穆农司卓古吉缪简车项连芦麦褚娄窦戚岑景党宫费卜冷晏席卫米柏宗瞿桂佟臧闵苟邬边卞姬仇栾隋刁沙荣巫寇桑郎甄丛仲虞敖' +
  '巩佘池查麻苑迟邝傅萧阎欧向';

const SURNAME = `(?:${COMPOUND_SURNAMES}|[${COMMON_SURNAMES}])`;
const HAN = '\\p{Script=Han}';

/** A doubled character, as in "安安", is usually a nickname. */
const TYPICAL_NAME = new RegExp(`^(?!(.)\\1$)${SURNAME}${HAN}{1,2}(?:\\(.+\\))?$|·`, 'u');
/** A two-character name padded to the width of three: "张 三". */
const PADDED_NAME = new RegExp(`(?<![\\p{L}\\d·])(?![男女])(${HAN}) +(${HAN})(?!\\p{L})`, 'gu');
/** A surname and a given name with a space between them: "王 小五", "欧阳 修". */
const SPLIT_NAME = new RegExp(`(?<![\\p{L}·])(${SURNAME}) +(${HAN}{1,2})(?!\\p{L})`, 'gu');

/** "(一)", "一." or "A." before a Chinese name. */
const NON_DIGIT_ORDINALS = new RegExp(
  `(?<!\\S)(?:\\([一二三四五六七八九十]+\\)|(?:[一二三四五六七八九十]+|[A-Za-z])\\.)(?= *${HAN})`,
  'gu',
);

/** "张三.李四.王小五". Two dotted parts are one transliterated name. */
const DOT_SEPARATED_NAMES = new RegExp(`(?<![\\p{L}.])${HAN}{2,3}(?:\\.${HAN}{2,3}){2,}`, 'gu');

/** "张三和李四". */
const CONJOINED_NAMES = new RegExp(`(?<!\\p{L})(${SURNAME}${HAN}{1,2})[和与及](?=${SURNAME}${HAN})`, 'gu');

/** A single space or hyphen between Latin letters is part of a name. "、" and "/" join names within a field. */
const FIELD_SEPARATOR = /[^\p{L}\p{M}\p{N}·()'、/ -]|(?<!\p{Script=Latin})[ -]|[ -](?!\p{Script=Latin})/u;

const RELATIVE =
  '[爸妈]|麻麻|粑粑|爷爷|奶奶|外公|外婆|姥姥|姥爷|[父母][亲子女]|家长|姑姑|[阿小]姨|叔叔|舅舅|哥哥|姐姐';
const RELATION_SUFFIX = new RegExp(`的?(?:${RELATIVE}|(?:[两三四五六七八九十]位)?同学|小朋友).*$`);
const NAME_WITH_RELATIVE = new RegExp(`[${HAN}·、]{2,}?(?:${RELATIVE})`, 'u');
const INTRODUCTION_PREFIX = /^(?:我是|[学座]号\d+)/;
const STATUS_SUFFIX = /(?:已|收到|请假|不?参加|报名|\d+[号份本套分元]|等\d+[人位名]).*$/;
/** A parenthesized note. A mark that distinguishes namesakes, such as "(大)", does not match. */
const ANNOTATION =
  /\((?:[男女]|\d+号|\d{2,}|[^)]*(?:长|委员|代表|[爸妈已]|请假|转|住校|[走借]读|插班)[^)]*)?\)/g;

const LABEL_WORD = new RegExp(
  '^(?:[序学编座]号|性别|年龄|民族|班级|备注|电话|手机号?|[男女]生|学生|孩子|名字|成绩|关系|日期|[合总小]计|人数|' +
    '示?例|例如|格式|好的|完成|同意|确认|暂无|未知|讲台|[走住]读|未(?:交|到|完成|提交|打卡)|缺[席勤考]|.{1,4}族|' +
    '优秀|良好|不?[及合]格|[一二三四五六七八九十]+|' +
    '[a-z]\\d+|no|id|ok|null|none|(?:full |student |pupil )?names?|gender|sex|(?:fe)?male|total)$',
  'i',
);
const HEADING_FRAGMENT =
  /姓名|名单|名册|年级|学[年期校]|小学|接龙|老师|班主任|谢谢|各位|请|[\d一二三四五六七八九十)][班组排]|\d[人名位年月日岁页]|[记计位息到]表|\b(?:class|list|roster|grade)\b/i;

/** Splits `line` at whitespace, punctuation and emoji, keeping padded, dotted and Latin names intact. */
export function splitFields(line: string): string[] {
  return line
    .replace(NON_DIGIT_ORDINALS, '')
    .replace(DOT_SEPARATED_NAMES, (names) => names.replaceAll('.', '、'))
    .replace(CONJOINED_NAMES, '$1、')
    .replace(/(?<=\p{L}) *[·•‧∙⋅・●▪.] *(?=\p{L})/gu, '·')
    .replace(/ +\(/g, '(')
    .replace(PADDED_NAME, '$1$2')
    .replace(SPLIT_NAME, '$1$2')
    .split(FIELD_SEPARATOR)
    .filter((field) => field !== '');
}

/** Returns the student name in `field` without its affixes ("01张三妈妈" is "张三"), or null if it has none. */
export function extractName(field: string): string | null {
  const normalized = normalizeName(field).replace(ANNOTATION, '').replace(STATUS_SUFFIX, '');
  if (HEADING_FRAGMENT.test(normalized)) return null;
  const candidate = normalized
    .replace(/^\P{L}+|[^\p{L}\p{N})]+$/gu, '')
    .replace(INTRODUCTION_PREFIX, '')
    .replace(RELATION_SUFFIX, '');
  const result = parseChildName(candidate);
  return result.ok && !LABEL_WORD.test(result.value) ? result.value : null;
}

/** Returns the part of `record` that names a child by a relative: "张三妈" in "李梅(张三妈妈)". May be empty. */
export function findRelativePhrase(record: string): string {
  return NAME_WITH_RELATIVE.exec(record)?.[0] ?? '';
}

/** Only resolves ambiguous input: a name without a common surname is still valid. */
export function isTypicalName(name: string): boolean {
  return TYPICAL_NAME.test(name) && !LABEL_WORD.test(name);
}

const METADATA_PREFIX =
  /^\P{L}*(?:[合总小]计|班主任|\p{L}{0,4}[老教]师|[制填]表|审核|备注|说明|注\s*:|日期|时间|地点|示?例如?[\s:]|total\b|source\b|notes?\b)/iu;

/** Tests for a line of totals, staff or notes, any name in which is not a student's. */
export function isMetadataLine(line: string): boolean {
  return METADATA_PREFIX.test(line);
}

/** A line or table cell of the input, with the student names found in it. */
export interface NameListEntry {
  source: string;
  names: string[];
}
