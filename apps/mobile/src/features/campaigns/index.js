export const campaignsScreens = [];
