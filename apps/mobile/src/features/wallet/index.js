export const walletScreens = [];
