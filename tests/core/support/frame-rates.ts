export const FPS_23_976 = { numerator: 24000, denominator: 1001 };
export const FPS_25 = { numerator: 25, denominator: 1 };
export const FPS_29_97 = { numerator: 30000, denominator: 1001 };
export const FPS_59_94 = { numerator: 60000, denominator: 1001 };
