import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureFrame } from '@/components/CaptureFrame';
import { fitInside } from '@/lib/layout/geometry';
import type { ShareCardTheme } from '@/schemas/shareCard.schema';
import { CARD_CAPTURE_OPTIONS } from '@/services/sharing/shareCard.service';

import { CARD_HEIGHT, CARD_WIDTH } from '../card.config';
import type { CardContent } from '../card.types';
import { usePendingLoad } from '../hooks/usePendingLoad';
import { CARD_THEMES } from '../themes/cardThemes';

/** The height of the header, the options and the footer at the default font size. */
const CONTROLS_HEIGHT = 356;
const MIN_PREVIEW_HEIGHT = 320;
const GUTTERS_WIDTH = 34;

interface CardPreviewProps {
  ref: Ref<View>;
  theme: ShareCardTheme;
  content: CardContent;
  isLoading: boolean;
}

/** Shows the view that is captured, as large as leaves the options on screen. */
export function CardPreview({ ref, theme, content, isLoading }: CardPreviewProps): ReactNode {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  usePendingLoad(isLoading);

  const freeHeight = windowSize.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const { width } = fitInside(
    { width: CARD_WIDTH, height: CARD_HEIGHT },
    {
      width: Math.min(windowSize.width - GUTTERS_WIDTH, CARD_WIDTH),
      height: Math.max(freeHeight, MIN_PREVIEW_HEIGHT),
    },
  );
  const { Card, colors } = CARD_THEMES[theme];
  const { name, time, metrics } = content;
  const labelParts = [t('share.preview'), name, time?.date, time?.timeOfDay];
  const metricParts = metrics.flatMap(({ label, value }) => [label, value]);

  return (
    <View
      accessible
      role="img"
      aria-label={[...labelParts, ...metricParts].filter(Boolean).join(', ')}
      className="self-center overflow-hidden rounded-2xl border border-border"
      style={{ backgroundColor: colors.background }}
    >
      <CaptureFrame
        ref={ref}
        widthPx={CARD_CAPTURE_OPTIONS.widthPx}
        heightPx={CARD_CAPTURE_OPTIONS.heightPx}
        contentWidth={CARD_WIDTH}
        displayWidth={width}
      >
        {!isLoading && <Card content={content} />}
      </CaptureFrame>
    </View>
  );
}
