import type { ComponentType } from 'react';

import type { ShareCardTheme } from '@/schemas/shareCard.schema';

import type { CardContent } from '../card.types';
import { CREAM_COLORS, CreamCard } from './CreamCard';
import { MINT_COLORS, MintCard } from './MintCard';
import { RECEIPT_COLORS, ReceiptCard } from './ReceiptCard';
import { ROAST_COLORS, RoastCard } from './RoastCard';

interface CardTheme {
  Card: ComponentType<{ content: CardContent }>;
  colors: { background: string; text: string };
}

export const CARD_THEMES: Record<ShareCardTheme, CardTheme> = {
  cream: { Card: CreamCard, colors: CREAM_COLORS },
  roast: { Card: RoastCard, colors: ROAST_COLORS },
  receipt: { Card: ReceiptCard, colors: RECEIPT_COLORS },
  mint: { Card: MintCard, colors: MINT_COLORS },
};
