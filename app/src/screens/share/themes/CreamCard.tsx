import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fitFontSize } from '@/lib/layout/fontFit';
import { cropPhoto } from '@/lib/layout/photoCrop';
import type { Size } from '@/types/geometry.types';

import type { CardContent, CardMetric } from '../card.types';
import { CardSticker } from '../card/CardImage';
import { CardText } from '../card/CardText';
import { CroppedPhoto } from '../card/CroppedPhoto';
import { Beans } from '../card/patterns';
import { Slot } from '../card/Slot';

export const CREAM_COLORS = {
  background: '#F6ECDA',
  text: '#2E190F',
  muted: '#73573F',
  panel: '#E4C291',
  beans: '#D5AB73',
};

const TEXT_WIDTH = 476;
const PANEL_RADIUS = 22;
/** What a tilted print leaves free of the panel's width and height, its white border included. */
const PRINT_INSET = 56;

function Picture({ content, size }: { content: CardContent; size: Size }): ReactNode {
  const { photo, stickerSource } = content;
  if (photo !== null && cropPhoto(photo, size).fillsSlot) {
    return <CroppedPhoto photo={photo} bounds={size} borderRadius={PANEL_RADIUS} />;
  }
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{ ...size, borderRadius: PANEL_RADIUS, backgroundColor: CREAM_COLORS.panel }}
    >
      <Beans color={CREAM_COLORS.beans} {...size} />
      {photo === null ? (
        <CardSticker source={stickerSource} size={Math.min(size.height * 0.8, 384)} rotationDegrees={-6} />
      ) : (
        <View className="-rotate-2 rounded-lg bg-white p-2">
          <CroppedPhoto
            photo={photo}
            bounds={{ width: size.width - PRINT_INSET, height: size.height - PRINT_INSET }}
            paperColor="white"
          />
        </View>
      )}
    </View>
  );
}

function MetricRow({ metrics }: { metrics: CardMetric[] }): ReactNode {
  const rowText = metrics.map(({ value }) => value).join('  ');
  const fontSize = fitFontSize(rowText, { maxFontSize: 24, width: TEXT_WIDTH });
  return (
    <View className={metrics.length > 3 ? 'flex-row justify-between px-3 pb-2' : 'flex-row gap-10 px-3 pb-2'}>
      {metrics.map(({ field, label, value }) => (
        <View key={field} className="shrink gap-0.5">
          <CardText color={CREAM_COLORS.text} size={fontSize} variant="bold">
            {value}
          </CardText>
          <CardText color={CREAM_COLORS.muted} size={12} variant="overline">
            {label}
          </CardText>
        </View>
      ))}
    </View>
  );
}

/** A large picture over a caption and a row of figures. */
export function CreamCard({ content }: { content: CardContent }): ReactNode {
  const { name, time, metrics } = content;
  return (
    <View className="flex-1 gap-4 p-5" style={{ backgroundColor: CREAM_COLORS.background }}>
      <Slot>{(size) => <Picture content={content} size={size} />}</Slot>
      {(name !== null || time !== null) && (
        <View className="gap-0.5 px-3">
          {name !== null && (
            <CardText
              color={CREAM_COLORS.text}
              size={{ maxFontSize: 42, width: TEXT_WIDTH, height: 96 }}
              variant="bold"
            >
              {name}
            </CardText>
          )}
          {time !== null && (
            <CardText color={CREAM_COLORS.muted} size={17}>{`${time.date} · ${time.timeOfDay}`}</CardText>
          )}
        </View>
      )}
      {metrics.length > 0 && <MetricRow metrics={metrics} />}
    </View>
  );
}
