export const helpTitle = 'ヘルプ';
