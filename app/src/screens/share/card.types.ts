import type { CroppablePhoto } from '@/lib/layout/photoCrop';
import type { ShareCardField } from '@/schemas/shareCard.schema';

export interface CardPhoto extends CroppablePhoto {
  fileName: string;
}

export interface CardMetric {
  field: ShareCardField;
  label: string;
  value: string;
}

/** What a theme lays out. A hidden field is null, or is absent from `metrics`. */
export interface CardContent {
  photo: CardPhoto | null;
  stickerSource: string | number;
  name: string | null;
  time: { date: string; timeOfDay: string } | null;
  metrics: CardMetric[];
}
