const LAST_GRADE_WITH_PINYIN = 2;

export function isPinyinShownByDefault(grade: number): boolean {
  return grade <= LAST_GRADE_WITH_PINYIN;
}
