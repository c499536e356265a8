import * as z from 'zod/mini';

export const SHARE_CARD_THEMES = ['cream', 'roast', 'receipt', 'mint'] as const;
export const SHARE_CARD_FIELDS = ['photo', 'name', 'time', 'size', 'caffeine', 'sugar', 'price'] as const;

export const shareCardOptionsSchema = z.object({
  theme: z.enum(SHARE_CARD_THEMES),
  hiddenFields: z.array(z.enum(SHARE_CARD_FIELDS)),
});

export type ShareCardOptions = z.infer<typeof shareCardOptionsSchema>;
export type ShareCardTheme = ShareCardOptions['theme'];
export type ShareCardField = ShareCardOptions['hiddenFields'][number];

export const DEFAULT_SHARE_CARD_OPTIONS: ShareCardOptions = { theme: 'cream', hiddenFields: [] };
