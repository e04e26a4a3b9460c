export const directoryScreens = [];
