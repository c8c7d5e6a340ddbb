export const savingsKinds = {};
