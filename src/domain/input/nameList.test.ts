import { analyzeNameList, parseNameList, validateNameList } from './nameList';

const EXPECTED_NAMES = ['张三', '李四', '王小五'];

describe('parseNameList', () => {
  test.each([
    ['CRLF and blank lines', '张三\r\n李四\r\n\r\n王小五\r\n'],
    ['CR line endings', '张三\r李四\r王小五'],
    ['Word soft line breaks', '张三\v李四\u2028王小五'],
    ['a byte-order mark and zero-width spaces', '\uFEFF张三\u200B\n李\u200B四\n王小五'],
    ['spaces', '张三 李四 王小五'],
    ['ideographic spaces', '张三　李四　王小五'],
    ['slashes', '张三/李四/王小五'],
    ['a final full stop', '张三，李四，王小五。'],
    ['padded names on separate lines', '张　三\n李  四\n王小五'],
    ['padded names on one line', '张　三　李　四　王小五'],
    ['a space after each surname', '张 三\n李 四\n王 小五'],
    ['bullets', '• 张三\n- 李四\n* 王小五'],
    ['mentions', '@张三妈妈\u2005@李四爸爸\u2005@王小五家长'],
    ['quoted names', '"张三","李四",“王小五”'],
    ['a title line', '三（2）班花名册\n张三\n李四\n王小五'],
    ['a label before the names', '三年级2班名单：张三、李四、王小五'],
    ['a sentence before the names', '请以下同学明天带书：张三、李四、王小五'],
    ['an instruction that mentions names', '请填写姓名，谢谢\n张三、李四、王小五'],
    ['a greeting', '各位家长，晚上好\n张三\n李四\n王小五'],
    ['group labels', '第一组：张三 李四\n2组：王小五'],
    ['gender labels', '男：张三 李四\n女生：王小五'],
    ['a label on each line', '姓名：张三\n姓名：李四\n姓名：王小五'],
    ['parenthesized notes', '张三（男）、李四(班长)、王小五（12号）'],
    ['a total and a signature', '张三 李四 王小五 共3人\n班主任：陈静\n2027年3月1日'],
    ['a phone number after each name', '张三13800138000 李四 139 0013 9000 王小五：13700137000'],
    ['dots', '张三.李四.王小五'],
    ['dot strokes', '张三丶李四丶王小五'],
    ['a conjunction', '张三、李四和王小五'],
    ['a count in digits', '张三、李四、王小五等3人'],
    ['a count in words', '张三、李四、王小五三位同学'],
    ['boarding notes', '张三（住校）\n李四（走读）\n王小五'],
    ['forwarded messages', '张三妈妈 20:15\n收到\n李四爸爸 20:16\n[图片]\n王小五妈妈 20:17\n[语音]'],
  ])('reads a plain list with %s', (_, text) => {
    expect(parseNameList(text)).toEqual(EXPECTED_NAMES);
  });

  test('reads mixed Chinese separators', () => {
    expect(parseNameList('张三、李四，王小五；赵六')).toEqual(['张三', '李四', '王小五', '赵六']);
  });

  test.each([
    ['numbers on one line', '1.张三 2.李四 3.王小五'],
    ['no whitespace', '1.张三2、李四3.王小五'],
    ['Chinese numerals', '十、张三\n十一、李四\n十二、王小五'],
    ['circled numbers', '①张三\n②李四\n③王小五'],
    ['parenthesized numbers', '（1）张三\n(2) 李四\n3) 王小五'],
    ['full-width numbers', '１．张三\n２．李四\n３．王小五'],
    ['seat numbers', '1号 张三\n2号李四\n03王小五'],
    ['padded names', '1. 张　三\n2. 李 四\n3. 王小五'],
    ['a title', '春游\n1. 张三\n2. 李四\n3. 王小五'],
    ['an unnumbered last entry', '1. 张三\n2. 李四\n王小五'],
    ['circled numbers on one line', '①张三②李四③王小五'],
    ['no separators', '1张三2李四3王小五'],
    ['bracketed and dotted Chinese numerals', '（一）张三\n二.李四\n三. 王小五'],
    ['letters', 'A. 张三\nB. 李四\nc.王小五'],
    ['labelled student numbers', '学号1张三\n学号2李四\n学号3王小五'],
    ["the parents' nicknames first", '1. 张三妈妈\n2. 李梅（李四妈妈）\n3. 小五爸爸 王小五'],
  ])('reads a numbered list with %s', (_, text) => {
    expect(parseNameList(text)).toEqual(EXPECTED_NAMES);
  });

  test.each([
    ['mixed numbering', '#接龙\n请填写孩子姓名\n\n1. 张三\n2、李四\n3.王小五'],
    ['an example line', '#接龙\n春游\n例 赵六\n\n1. 张三\n2. 李四\n3. 王小五'],
    ['numbered instructions', '#接龙\n1. 带水杯\n2. 穿校服\n\n1. 张三\n2. 李四\n3. 王小五'],
    ['an empty entry and a footer', '#接龙\n1. 张三\n2. 李四\n3. 王小五\n4. \n\n周五截止'],
    ['relations', '#接龙\n1. 张三妈妈\n2. 李四的爸爸\n3. 王小五 家长'],
    ['remarks', '#接龙\n1. 张三 已完成\n2. 李四收到，谢谢老师\n3. 王小五🌹🌹'],
    ['phone numbers', '#接龙\n1. 张三 13800138000\n2. 李四-13900139000\n3. 王小五+13700137000'],
    ['nicknames before the names', '#接龙\n1. 幸福一生 张三\n2. Lily 李四\n3. 王小五妈妈 王小五'],
    ['class and seat numbers', '#接龙\n1. 三2班 张三\n2. 15号 李四\n3. 王小五16号'],
    ['a format line that resembles a header', '#接龙\n学号 姓名\n1. 01 张三\n2. 02 李四\n3. 王小五'],
    ['other relatives', '#接龙\n1. 张三麻麻\n2. 李四姑姑\n3. 我是王小五姐姐'],
    ["the parents' own names", '#接龙\n1. 李梅（张三妈妈）\n2. 王强 李四爸爸\n3. 王小五妈妈 陈静'],
    ["a child's nickname", '#接龙\n1. 安安妈妈 张三\n2. 李四\n3. 小五爸 王小五'],
    ["the teacher's entry", '#接龙\n1. 语文老师 陈静\n2. 张三\n3. 李四\n4. 王小五'],
    ['the class joined to the name', '#接龙\n1. 三2班张三\n2. 三（2）李四妈妈\n3. 三年级二班王小五'],
    ['emoji names', '#接龙\n1. 张三[玫瑰]\n2. [太阳]李四\n3. 王小五[OK]'],
    ['quantities', '#接龙\n1. 张三1份\n2. 李四2本\n3. 王小五 1套'],
    ['siblings in one entry', '#接龙\n1. 张三和李四妈妈\n2. 王小五'],
  ])('reads a WeChat chain with %s', (_, text) => {
    expect(parseNameList(text)).toEqual(EXPECTED_NAMES);
  });

  test('reads the name column of a spreadsheet with a title row', () => {
    const text = '三年级2班学生名单\n学号\t姓名\t性别\n01\t张三\t男\n02\t李四\t女';
    expect(parseNameList(text)).toEqual(['张三', '李四']);
  });

  test.each([
    ['a single column', '姓名\n张三\n李四\n王小五'],
    ['a single column under a title', '向日葵中队\n姓名\n张三\n李四\n王小五'],
    ['commas and quotes', '"备注","姓名"\n"好,很好","张三"\n"两\n行","李四"\n,王小五'],
    ['a score column', '姓名\t成绩\n张三\t优秀\n李四\t良好\n王小五\t及格'],
    ['a header that resembles a name', '姓名\t金额\n张三\t5\n李四\t6\n王小五\t7'],
    ['no header and lettered numbers', 'A01\t张三\t优秀\nA02\t李四\t良好\nA03\t王小五\t合格'],
    ['semicolons', 'sep=;\n学号;姓名\n1;张三\n2;李四\n3;王小五'],
    ['Markdown pipes', '| 学号 | 姓名 |\n|---|---|\n| 1 | 张三 |\n| 2 | 李四 |\n| 3 | 王小五 |'],
    ['aligned spaces', '学号  姓 名  籍贯\n01  张 三  杭州\n02  李 四  宁波\n03  王小五  温州'],
    ['a parent column first', '家长姓名\t学生姓名\n张建国\t张三\n李梅\t李四\n王强\t王小五'],
    ['a teacher column', '序号\t姓名\t班主任\n1\t张三\t陈老师\n2\t李四\t陈老师\n3\t王小五\t陈老师'],
    ['an empty first header cell', '\t姓名\n1\t张三\n2\t李四\n3\t王小五'],
    ['an annotated header', '*姓名（必填）\t籍贯\n张三\t杭州\n李四\t宁波\n王小五\t温州'],
    ['an English header', 'No,Student Name,City\n1,张三,杭州\n2,李四,宁波\n3,王小五,温州'],
    ['blocks side by side', '学号\t姓名\t学号\t姓名\n1\t张三\t3\t王小五\n2\t李四\t\t'],
    ['a repeated header', '学号\t姓名\n1\t张三\n2\t李四\n学号\t姓名\n3\t王小五'],
    ['footer rows', '学号\t姓名\n1\t张三\n2\t李四\n3\t王小五\n合计\t3人\n班主任\t陈静'],
    ['a transposed layout', '姓名\t张三\t李四\t王小五\n性别\t男\t女\t男'],
    ['no header', '01\t张三\t男\t汉族\n02\t李四\t女\t回族\n03\t王小五\t男\t汉族'],
    [
      'no header and parent columns',
      '20240101\t张三\t2018-03-01\t张建国\n20240102\t李四\t2018/4/2\t李梅\n20240103\t王小五\t13800138000\t王强',
    ],
    ['no header and no numbers', '张三\t男\t张建国\n李四\t女\t李梅\n王小五\t男\t王强'],
    ['a seating grid', '讲台\n张三\t李四\n王小五\t'],
    ['child and parent columns', '孩子\t家长\n张三\t张建国\n李四\t李梅\n王小五\t王强'],
    ['no header and a status column', '张三\t已交\n李四\t未交\n王小五\t缺席'],
    ['no header and a column of repeated values', '张三\t杭州\n李四\t绍兴\n王小五\t杭州'],
    ['no header and a pinyin column', '张三\tzhangsan\n李四\tli si\n王小五\twangxiaowu'],
    ['no header and only a parent column', '张三\t张建国\n李四\t李梅\n王小五\t王强'],
  ])('reads a table with %s', (_, text) => {
    expect(parseNameList(text)).toEqual(EXPECTED_NAMES);
  });

  test.each([
    ['𠮷田\n小明', ['𠮷田', '小明']],
    ['阿依古丽 • 买买提、艾力.吐尔逊', ['阿依古丽·买买提', '艾力·吐尔逊']],
    ['欧阳 子轩\n乌云其木格', ['欧阳子轩', '乌云其木格']],
    ['王子涵（大） 王子涵 (小)', ['王子涵(大)', '王子涵(小)']],
    ['王子涵(1)\n王子涵(2)', ['王子涵(1)', '王子涵(2)']],
    ['王子涵1、王子涵2', ['王子涵1', '王子涵2']],
    ['Tom Lee\nMary-Jo, 张三', ['Tom Lee', 'Mary-Jo', '张三']],
    ['李亚男 班超 谢天 年小文', ['李亚男', '班超', '谢天', '年小文']],
  ])('keeps the names in %j intact', (text, expected) => {
    expect(parseNameList(text)).toEqual(expected);
  });

  test.each([
    '',
    ' \n\t\n',
    '1\n2\n3',
    '姓名\t性别\t出生日期',
    '学号,姓名,家长姓名\n1,,张建国',
    '学号,家长姓名\n1,张建国',
    '#接龙\n请填写孩子姓名',
  ])('finds no name in %j', (text) => {
    expect(parseNameList(text)).toEqual([]);
  });
});

describe('analyzeNameList', () => {
  test('counts a repeated name once and reports it', () => {
    expect(analyzeNameList('张三\n李四\n张 三')).toMatchObject({
      names: ['张三', '李四'],
      duplicateNames: ['张三'],
    });
  });

  test('reports the lines that hold no valid name', () => {
    expect(analyzeNameList('张三\n明\n阿卜杜热合曼·买买提艾力').skippedEntries).toEqual([
      '明',
      '阿卜杜热合曼·买买提艾力',
    ]);
  });

  test('reports a second name in a numbered record', () => {
    expect(analyzeNameList('1 张三 张建国\n2 李四').skippedEntries).toEqual(['张建国']);
  });

  test('reports the rest of a transliterated name that was typed with a space', () => {
    expect(analyzeNameList('1. 阿依古丽 买买提\n2. 李四').skippedEntries).toEqual(['买买提']);
  });

  test('reports the names of a column that was taken for parents', () => {
    const text = '张三\t张建国\n李四\t李梅\n王小五\t王强';
    expect(analyzeNameList(text).skippedEntries).toEqual(['张建国', '李梅', '王强']);
  });

  test('reports an invalid cell of the name column', () => {
    expect(analyzeNameList('学号\t姓名\n1\t张三\n2\t明').skippedEntries).toEqual(['明']);
  });
});

describe('validateNameList', () => {
  const createNames = (count: number) =>
    parseNameList(Array.from({ length: count }, (_, index) => `学生${index + 1}`).join('\n'));

  test('accepts 200 names', () => {
    expect(validateNameList(createNames(200))).toBeNull();
  });

  test('rejects 201 names', () => {
    expect(validateNameList(createNames(201))).toMatchObject({
      code: 'name-list-too-long',
      details: { max: 200 },
    });
  });
});
