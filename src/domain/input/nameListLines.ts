import {
  extractName,
  findRelativePhrase,
  isMetadataLine,
  isTypicalName,
  splitFields,
  type NameListEntry,
} from './nameListFields';
import { isNameHeader } from './nameListTable';

/** A list index or student number. A number with a unit, as in "3年级" or "2班", is not one. */
const ORDINAL = '\\(?\\d+(?![\\d年月日班组排点人名位岁])[号).、:]*';
const LEADING_ORDINAL = new RegExp(`^[\\s"|]*${ORDINAL}`);
const RECORD_SEPARATOR = new RegExp(`(?:^|[\\s"|,;、])${ORDINAL}|\\d+[.)、](?=\\D)`);

/** "1张三2李四", with nothing between a name and the next index. */
const UNSEPARATED_RECORDS = /^\s*0?1\p{Script=Han}{2,4}0?2\p{Script=Han}{2}/u;
const DATES = /\d{4}[-/.年]\d{1,2}(?:[-/.月]\d{1,2}日?)?/g;
const PHONE_OR_IDENTITY_NUMBERS = /\d{17}[\dX]|(?<!\d)1\d{2}[ -]?\d{4}[ -]?\d{4}(?!\d)/gi;
/** "三2班", "三(2)" or "三年级二班", which parents write directly before a name. */
const CLASS_NAMES = /[一二三四五六](?:年级)?(?:\(\d+\)班?|(?:\d+|[一二三四五六七八九十]+)班)/g;
const GENDER_FIELDS = /(?<![\p{L}(])[男女](?![\p{L}:])/gu;

const LIST_LABEL = /^[^:]*(?:名单|如下|同学|学生)[^:]*:/;
const SENTENCE = /请(?!假)|各位|大家|通知|[吗呢吧啦哦]\s*(?:[。!?]|$)/;
const WECHAT_CHAIN_TAG = /#\s*(?:接龙|Group Note)/i;

/** Returns the names of each field that holds any. */
function listNameFields(record: string): string[][] {
  return splitFields(record)
    .map((field) => field.split(/[、/]/).flatMap((part) => extractName(part) ?? []))
    .filter((names) => names.length > 0);
}

function removeNumericAttributes(line: string): string {
  return line.replace(PHONE_OR_IDENTITY_NUMBERS, '').replace(DATES, '');
}

/** Returns the names of the child whose relative signs `record`, or undefined if it does not identify one. */
function findNamesByRelative(record: string, fields: string[][]): string[] | undefined {
  const [names] = listNameFields(findRelativePhrase(record));
  const shortName = names?.[0];
  if (!names || shortName === undefined) return undefined;

  // "子涵妈妈 张子涵" has the full name in another field.
  const fullNames = fields.find((field) =>
    field.some((name) => name !== shortName && name.endsWith(shortName)),
  );
  if (fullNames || !isTypicalName(shortName)) return fullNames;
  return fields.find((field) => field.includes(shortName)) ?? names;
}

/** Reads the first name field of each numbered record. Later fields hold a parent's name or a remark. */
function readNumberedLine(line: string): string[] {
  if (isMetadataLine(line)) return [];
  const separatedLine = UNSEPARATED_RECORDS.test(line) ? line.replace(/\d+/g, ' $&') : line;
  const records = removeNumericAttributes(separatedLine).replace(CLASS_NAMES, ' ').split(RECORD_SEPARATOR);
  return records.flatMap((record) => {
    const fields = listNameFields(record);
    return findNamesByRelative(record, fields) ?? fields[0] ?? [];
  });
}

/** WeChat starts each entry with the sender's nickname, so the student's name may be in any field. */
function readChainLine(line: string): string[] {
  if (isMetadataLine(line)) return [];
  const record = removeNumericAttributes(line).replace(LEADING_ORDINAL, '').replace(CLASS_NAMES, ' ');
  const fields = listNameFields(record);
  return (
    findNamesByRelative(record, fields) ??
    fields.find((names) => names.some(isTypicalName)) ??
    fields[0] ??
    []
  );
}

function readUnnumberedLine(line: string): string[] {
  const content = line.replace(LIST_LABEL, '');
  if (isMetadataLine(content) || SENTENCE.test(content)) return [];
  const fields = listNameFields(removeNumericAttributes(content));
  const genderCount = content.match(GENDER_FIELDS)?.length ?? 0;
  const phoneCount = content.match(PHONE_OR_IDENTITY_NUMBERS)?.length ?? 0;
  const isSingleRecord = genderCount === 1 || phoneCount === 1;
  return isSingleRecord ? (fields[0] ?? []) : fields.flat();
}

function isNumberedLine(line: string): boolean {
  return LEADING_ORDINAL.test(line.replace(DATES, ''));
}

/** Tests for a WeChat 接龙: a group message to which each parent appends a numbered line. */
export function isWeChatChain(lines: string[]): boolean {
  return lines.some((line) => WECHAT_CHAIN_TAG.test(line)) && lines.filter(isNumberedLine).length > 1;
}

/** A chain's instructions may be numbered too, so its entries start at the last line numbered 1. */
export function readWeChatChain(lines: string[]): NameListEntry[] {
  const firstEntryIndex = lines.findLastIndex((line) => isNumberedLine(line) && parseInt(line, 10) === 1);
  return lines.map((line, index) => ({
    source: line.trim(),
    names: index >= firstEntryIndex && isNumberedLine(line) ? readChainLine(line) : [],
  }));
}

/** Reads the non-blank `lines` of a plain list, a numbered list or a table without a header row. */
export function readNameLines(lines: string[]): NameListEntry[] {
  // The lines above a mostly numbered list, or above a "姓名" line, are a title.
  const isMostlyNumbered = lines.filter(isNumberedLine).length >= lines.length / 2;
  const bodyStartIndex = lines.findIndex(isMostlyNumbered ? isNumberedLine : isNameHeader);
  return lines.map((line, index) => {
    const readLine = isNumberedLine(line) ? readNumberedLine : readUnnumberedLine;
    return { source: line.trim(), names: index < bodyStartIndex ? [] : readLine(line) };
  });
}
