import { t } from 'i18next';

/** "三年级" or "Grade 3". */
export function formatGrade(grade: number): string {
  return t('common.grade', { grade, numeral: '一二三四五六'.charAt(grade - 1) });
}
