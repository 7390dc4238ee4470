export const time = {
  today: '今天',
  yesterday: '昨天',
  tomorrow: '明天',
  datePattern: 'M月D日',
  dateWithYearPattern: 'YYYY年M月D日',
};
