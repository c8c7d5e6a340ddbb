export const premiumKinds = {};
