/** A little longer than the pause that phones allow inside a double tap. */
export const SHIELD_MS = 350;
