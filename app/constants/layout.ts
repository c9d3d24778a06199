export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { input: 12, card: 16, button: 18, bar: 24, pill: 999 } as const;

export const CONTROL_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZE = 22;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** For a text input whose container draws the border. */
export const NO_OUTLINE_STYLE = { outlineStyle: 'solid', outlineWidth: 0 } as const;
