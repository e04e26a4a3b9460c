export const memberProfileScreens = [];
