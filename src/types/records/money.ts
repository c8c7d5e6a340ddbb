export const moneyKinds = {};
