import type { ReactNode } from 'react';
import { View } from 'react-native';

import { fitFontSize } from '@/lib/layout/fontFit';
import type { Size } from '@/types/geometry.types';

import type { CardContent, CardMetric } from '../card.types';
import { CardSticker } from '../card/CardImage';
import { CardText } from '../card/CardText';
import { CroppedPhoto } from '../card/CroppedPhoto';
import { Beans } from '../card/patterns';
import { Slot } from '../card/Slot';

export const ROAST_COLORS = {
  background: '#1F120B',
  text: '#FFF7E8',
  gold: '#DDA15E',
  rule: '#A87843',
  beans: '#382113',
};

const RULE_WIDTH = 1;
const METRIC_WIDTH = 124;
/** The cells cover a surface in the rule's color, which shows through the gaps between them. */
const CELL_STYLE = { backgroundColor: ROAST_COLORS.background };

function Picture({ content, size }: { content: CardContent; size: Size }): ReactNode {
  return (
    <>
      <Beans color={ROAST_COLORS.beans} {...size} />
      {content.photo === null ? (
        <CardSticker
          source={content.stickerSource}
          size={Math.min(size.width * 0.82, 384)}
          rotationDegrees={0}
        />
      ) : (
        <CroppedPhoto photo={content.photo} bounds={size} />
      )}
    </>
  );
}

function MetricCells({ metrics, isRow }: { metrics: CardMetric[]; isRow: boolean }): ReactNode {
  const textBox = { maxFontSize: 24, width: METRIC_WIDTH - 8 };
  const fontSize = Math.min(...metrics.map(({ value }) => fitFontSize(value, textBox)));
  return (
    <View
      className={isRow ? 'h-22 flex-row' : undefined}
      style={{ gap: RULE_WIDTH, width: isRow ? undefined : METRIC_WIDTH }}
    >
      {metrics.map(({ field, label, value }) => (
        <View key={field} className="flex-1 items-center justify-center gap-2" style={CELL_STYLE}>
          <CardText color={ROAST_COLORS.gold} size={11} variant="overline" className="text-center">
            {label}
          </CardText>
          <CardText color={ROAST_COLORS.text} size={fontSize} font="serif" className="text-center">
            {value}
          </CardText>
        </View>
      ))}
    </View>
  );
}

/** The ruled label of a coffee bag. The figures stand beside the picture, or below a landscape photo. */
export function RoastCard({ content }: { content: CardContent }): ReactNode {
  const { photo, name, time, metrics } = content;
  const isLandscape = photo !== null && photo.width >= photo.height;
  return (
    <View className="flex-1 p-5" style={CELL_STYLE}>
      <View
        className="flex-1"
        style={{ gap: RULE_WIDTH, padding: RULE_WIDTH, backgroundColor: ROAST_COLORS.rule }}
      >
        {name !== null && (
          <View className="px-5 py-5" style={CELL_STYLE}>
            <CardText
              color={ROAST_COLORS.text}
              size={{ maxFontSize: 60, width: 456, height: 104 }}
              font="serif"
              className="text-center"
            >
              {name}
            </CardText>
          </View>
        )}
        <View className={isLandscape ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: RULE_WIDTH }}>
          <View className="flex-1" style={CELL_STYLE}>
            <Slot>{(size) => <Picture content={content} size={size} />}</Slot>
          </View>
          {metrics.length > 0 && <MetricCells metrics={metrics} isRow={isLandscape} />}
        </View>
        {time !== null && (
          <View className="flex-row justify-between gap-4 px-5 py-4" style={CELL_STYLE}>
            <CardText color={ROAST_COLORS.gold} size={13} variant="overline" className="shrink">
              {time.date}
            </CardText>
            <CardText color={ROAST_COLORS.gold} size={13} variant="overline">
              {time.timeOfDay}
            </CardText>
          </View>
        )}
      </View>
    </View>
  );
}
