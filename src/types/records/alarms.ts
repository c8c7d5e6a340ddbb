export const alarmKinds = {};
