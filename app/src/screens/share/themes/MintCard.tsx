import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fitFontSize } from '@/lib/layout/fontFit';
import { fitInside } from '@/lib/layout/geometry';
import { cropPhoto } from '@/lib/layout/photoCrop';
import type { Size } from '@/types/geometry.types';

import type { CardContent, CardMetric } from '../card.types';
import { CardSticker } from '../card/CardImage';
import { CardText } from '../card/CardText';
import { CroppedPhoto } from '../card/CroppedPhoto';
import { Beans, Grid } from '../card/patterns';
import { Slot } from '../card/Slot';

export const MINT_COLORS = {
  background: '#B7E6D5',
  text: '#12332B',
  muted: '#4D6860',
  grid: '#A2DAC6',
  panel: '#FBC145',
  beans: '#F5AF36',
  tape: '#F2697FE0',
};

const BADGE_COLORS = ['#FFE08F', '#FAC3CB', '#B5D8F7', '#FFF7E8'];
const BADGE_SIZE = 112;
const PRINT_BORDER = 16;
const NAME_HEIGHT = 60;
const TIME_HEIGHT = 36;
const CORNER_STICKER_SIZE = 90;
/** The part of the caption's width that the corner sticker covers. */
const CORNER_STICKER_INSET = 56;
const MIN_CAPTION_WIDTH = 260;

function Caption({ content, width }: { content: CardContent; width: number }): ReactNode {
  const { name, time } = content;
  return (
    <View className="min-h-20 justify-center gap-0.5 py-3.5" style={{ width }}>
      {name !== null && (
        <CardText
          color={MINT_COLORS.text}
          size={{ maxFontSize: 36, width, height: NAME_HEIGHT }}
          variant="bold"
        >
          {name}
        </CardText>
      )}
      {time !== null && (
        <CardText color={MINT_COLORS.muted} size={{ maxFontSize: 15, width, height: TIME_HEIGHT }}>
          {[time.date, time.timeOfDay].join(width < MIN_CAPTION_WIDTH ? '\n' : ' · ')}
        </CardText>
      )}
    </View>
  );
}

/** The print takes the photo's shape. Its tape and corner sticker stay on the border, off the photo. */
function InstantPrint({ content, size }: { content: CardContent; size: Size }): ReactNode {
  const { photo, stickerSource } = content;
  const bounds = {
    width: size.width - 2 * PRINT_BORDER,
    height: size.height - 2 * PRINT_BORDER - NAME_HEIGHT - TIME_HEIGHT,
  };
  const pictureWidth = photo === null ? bounds.width : fitInside(cropPhoto(photo, bounds), bounds).width;
  const captionWidth = Math.max(pictureWidth, MIN_CAPTION_WIDTH);

  return (
    <View className="rotate-2 rounded-sm bg-white" style={{ padding: PRINT_BORDER, paddingBottom: 0 }}>
      <View className="items-center" style={{ width: captionWidth }}>
        {photo === null ? (
          <View
            className="items-center justify-center"
            style={{ ...bounds, backgroundColor: MINT_COLORS.panel }}
          >
            <Beans color={MINT_COLORS.beans} {...bounds} />
            <CardSticker source={stickerSource} size={310} rotationDegrees={-8} />
          </View>
        ) : (
          <CroppedPhoto photo={photo} bounds={bounds} paperColor="white" />
        )}
      </View>
      <Caption content={content} width={captionWidth - (photo === null ? 0 : CORNER_STICKER_INSET)} />
      <View className="absolute inset-x-0 -top-6 items-center">
        <View className="h-9 w-32 -rotate-3" style={{ backgroundColor: MINT_COLORS.tape }} />
      </View>
      {photo !== null && (
        <View className="absolute -right-7 -bottom-4">
          <CardSticker source={stickerSource} size={CORNER_STICKER_SIZE} rotationDegrees={8} />
        </View>
      )}
    </View>
  );
}

function MetricBadges({ metrics }: { metrics: CardMetric[] }): ReactNode {
  const valueBox = { maxFontSize: 22, width: BADGE_SIZE - 8 };
  const fontSize = Math.min(...metrics.map(({ value }) => fitFontSize(value, valueBox)));
  return (
    <View className="flex-row justify-center gap-2">
      {metrics.map(({ field, label, value }, index) => (
        <View
          key={field}
          className="items-center justify-center gap-0.5 rounded-full border-4 border-white"
          style={{
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            backgroundColor: BADGE_COLORS[index],
            transform: [{ rotate: index % 2 === 0 ? '-8deg' : '6deg' }],
          }}
        >
          <CardText color={MINT_COLORS.text} size={fontSize} variant="bold">
            {value}
          </CardText>
          <CardText color={MINT_COLORS.text} size={{ ...valueBox, maxFontSize: 14 }}>
            {label}
          </CardText>
        </View>
      ))}
    </View>
  );
}

/** A scrapbook page: an instant print taped to graph paper, with the figures as round badges. */
export function MintCard({ content }: { content: CardContent }): ReactNode {
  return (
    <View className="flex-1 gap-3 pt-10 pb-5" style={{ backgroundColor: MINT_COLORS.background }}>
      <Grid color={MINT_COLORS.grid} spacing={27} lineWidth={1.5} />
      <View className="flex-1 px-13">
        <Slot>{(size) => <InstantPrint content={content} size={size} />}</Slot>
      </View>
      {content.metrics.length > 0 && <MetricBadges metrics={content.metrics} />}
    </View>
  );
}
