export const syncKinds = {};
