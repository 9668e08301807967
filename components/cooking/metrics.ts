/** The smallest control in cooking mode, sized for a knuckle. */
export const COOKING_TOUCH_SIZE = 56
