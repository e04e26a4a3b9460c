export const googleSignIn = {};
