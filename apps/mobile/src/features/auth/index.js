export const authScreens = [{ name: 'Welcome', component: () => null }];
