export interface TextBox {
  maxFontSize: number;
  width: number;
  /** Omitted for a single line. */
  height?: number;
}

export const LINE_HEIGHT_RATIO = 1.2;

const MIN_FONT_SIZE = 10;

/** The first code point of the scripts and emoji that are a full em wide. */
const FIRST_WIDE_CODE_POINT = 0x2600;

/** An unbreakable run: a Chinese or Japanese character, or up to 32 other characters. */
const WORD_PATTERN = /([\u3000-\u9fff]|[^\s\u3000-\u9fff]{1,32})\s*/g;

function estimateCharacterWidthEm(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT) return 1.05;
  if (/[mwжмшщюы]/i.test(character)) return 1;
  return character === character.toLowerCase() ? 0.62 : 0.78;
}

/** Returns an upper estimate for the bold system fonts. */
function estimateWidthEm(text: string): number {
  return Array.from(text, estimateCharacterWidthEm).reduce((sum, width) => sum + width, 0);
}

/** Returns Infinity when a word would have to be broken. */
function countLines(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let line = '';
  for (const word of text.match(WORD_PATTERN) ?? []) {
    if (estimateWidthEm(word.trim()) > lineWidthEm) return Infinity;
    const isOverflowing = estimateWidthEm((line + word).trim()) > lineWidthEm;
    if (isOverflowing) lineCount += 1;
    line = isOverflowing ? word : line + word;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits. Unlike `adjustsFontSizeToFit`, it is the same on every phone. */
export function fitFontSize(text: string, { maxFontSize, width, height = 0 }: TextBox): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize--) {
    const maxLineCount = Math.max(height / (fontSize * LINE_HEIGHT_RATIO), 1);
    if (countLines(text, width / fontSize) <= maxLineCount) return fontSize;
  }
  return MIN_FONT_SIZE;
}
