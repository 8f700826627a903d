export type GroupLine = { kind: 'founded' };
