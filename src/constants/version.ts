/** Importing it from package.json would put that whole file in the app. */
export const VERSION = '1.1.0';
