export const TEACHER_LOGIN = { phone: '13800000001', label: '李老师 · teacher' };
export const PARENT_LOGIN = { phone: '13800000002', label: '林小满的家长 · parent' };
export const TWO_CHILD_PARENT_LOGIN = { phone: '13800000003', label: '周安安、周乐乐的家长 · parent of two' };

export const DEMO_LOGINS = [TEACHER_LOGIN, PARENT_LOGIN, TWO_CHILD_PARENT_LOGIN];
