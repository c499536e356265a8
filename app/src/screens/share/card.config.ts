/**
 * Every phone lays the card out at this size in points, so its lines wrap alike. iOS rasterizes text at the
 * screen's scale, which is at least 2, so the text has no fewer pixels than the capture.
 */
export const CARD_WIDTH = 540;
export const CARD_HEIGHT = 675;
