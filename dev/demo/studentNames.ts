/** Invented names, for two classes of 48. */
export const FIRST_CLASS_NAMES = `
  周安安 王子涵 李沐宸 张若汐 刘浩宇 陈一诺 杨奕辰 黄艺涵 赵宇泽 吴依诺 徐茗泽 孙苡沫
  马梓睿 朱雨桐 胡铭泽 郭欣怡 何俊熙 高语桐 罗皓轩 郑语汐 梁子墨 谢可馨 宋泽楷 唐诗琪
  许博文 韩思妍 冯锦程 邓梦瑶 曹天佑 彭若曦 曾嘉树 肖芷晴 田景行 董书瑶 袁星野 潘知夏
  于明哲 蒋心悦 蔡承恩 余清禾 杜一鸣 叶舒然 程亦凡 苏念慈 魏家豪 吕静宜 丁丁 欧阳子轩
`
  .trim()
  .split(/\s+/);

export const SECOND_CLASS_NAMES = `
  林小满 周乐乐 王宇航 李欣妍 张睿泽 刘思彤 陈嘉懿 杨雨萱 黄俊杰 赵梓萌 吴昊然 徐安琪
  孙逸飞 马伊宁 朱子谦 胡语嫣 郭沐阳 何佳音 高致远 罗曼青 郑凯文 梁晓棠 谢云帆 宋知微
  唐果 许星辰 韩墨白 冯若楠 邓启航 曹可欣 彭予安 曾柏舟 肖雅文 田润泽 董思齐 袁梦溪
  潘屹川 沈书宁 姜明轩 崔悦然 钟子期 谭晓晨 陆嘉禾 汪一凡 范清扬 金沐言 石磊 阿依古丽·买买提
`
  .trim()
  .split(/\s+/);

/** On the first class's name list, but not joined. */
export const UNJOINED_NAMES = ['夏天佑', '白露'];
