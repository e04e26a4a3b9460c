export const accountScreens = [];
