export const referralsScreens = [];
