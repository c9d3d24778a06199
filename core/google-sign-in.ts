/** The deep link by which the browser returns to the app after Google sign-in. */
export const GOOGLE_RETURN_URL = 'cuefinch://google-sign-in';
