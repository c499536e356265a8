import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import type { CardContent, CardMetric } from '../card.types';
import { CardSticker } from '../card/CardImage';
import { CardText, type CardTextProps } from '../card/CardText';
import { CroppedPhoto } from '../card/CroppedPhoto';
import { Beans, Grid } from '../card/patterns';
import { Slot } from '../card/Slot';

export const RECEIPT_COLORS = {
  background: '#E5694F',
  text: '#26211E',
  checks: '#A32A1A47',
  paper: '#FFFDF8',
  beans: '#EFE5D3',
};

const PAPER = { width: 416, height: 624 };
const TEXT_WIDTH = 368;
const TOOTH_SIZE = 8;
const TOOTH_COUNT = PAPER.width / TOOTH_SIZE / 2;
const PAPER_PATH = [
  `M0 ${TOOTH_SIZE}`,
  `l${TOOTH_SIZE} ${-TOOTH_SIZE}l${TOOTH_SIZE} ${TOOTH_SIZE}`.repeat(TOOTH_COUNT),
  `V${PAPER.height - TOOTH_SIZE}`,
  `l${-TOOTH_SIZE} ${TOOTH_SIZE}l${-TOOTH_SIZE} ${-TOOTH_SIZE}`.repeat(TOOTH_COUNT),
].join('');
const BARCODE_DASHES = [2, 2, 2, 4, 6, 2, 2, 2, 4, 6, 2, 2, 8, 2, 4, 4, 2];

function ReceiptText(props: Omit<CardTextProps, 'color' | 'font'>): ReactNode {
  return <CardText color={RECEIPT_COLORS.text} font="monospace" {...props} />;
}

function DashedLine({
  width,
  height,
  dashes,
}: {
  width: number;
  height: number;
  dashes: number[];
}): ReactNode {
  return (
    <View className="items-center">
      <Svg width={width} height={height}>
        <Line x2={width} stroke={RECEIPT_COLORS.text} strokeWidth={height * 2} strokeDasharray={dashes} />
      </Svg>
    </View>
  );
}

/** The price stands below a rule of its own, as a receipt's total does. */
function MetricLines({ metrics }: { metrics: CardMetric[] }): ReactNode {
  return (
    <View className="gap-1">
      {metrics.map(({ field, label, value }, index) => {
        const textProps = field === 'price' ? ({ size: 22, variant: 'bold' } as const) : { size: 16 };
        return (
          <Fragment key={field}>
            {(index === 0 || field === 'price') && (
              <View className={index === 0 ? 'pb-1.5' : 'py-1.5'}>
                <DashedLine width={TEXT_WIDTH} height={1} dashes={[4, 3]} />
              </View>
            )}
            <View className="flex-row justify-between">
              <ReceiptText {...textProps} className="uppercase">
                {label}
              </ReceiptText>
              <ReceiptText {...textProps}>{value}</ReceiptText>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

/** A till receipt on a café's tablecloth. */
export function ReceiptCard({ content }: { content: CardContent }): ReactNode {
  const { photo, stickerSource, name, time, metrics } = content;
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ backgroundColor: RECEIPT_COLORS.background }}
    >
      <Grid color={RECEIPT_COLORS.checks} spacing={45} lineWidth={22.5} />
      <View className="-rotate-2 gap-3 px-6 py-7" style={PAPER}>
        <View className="absolute inset-0">
          <Svg {...PAPER}>
            <Path d={PAPER_PATH} fill={RECEIPT_COLORS.paper} />
          </Svg>
        </View>
        {(name !== null || time !== null) && (
          <View className="gap-1">
            {name !== null && (
              <ReceiptText
                size={{ maxFontSize: 32, width: TEXT_WIDTH, height: 72 }}
                variant="bold"
                className="text-center uppercase"
              >
                {name}
              </ReceiptText>
            )}
            {time !== null && (
              <ReceiptText size={{ maxFontSize: 14, width: TEXT_WIDTH }} className="text-center">
                {`${time.date} · ${time.timeOfDay}`}
              </ReceiptText>
            )}
          </View>
        )}
        <Slot>
          {(size) => (
            <>
              <Beans color={RECEIPT_COLORS.beans} {...size} />
              {photo === null ? (
                <CardSticker
                  source={stickerSource}
                  size={Math.min(size.width, size.height) * 0.9}
                  rotationDegrees={6}
                />
              ) : (
                <CroppedPhoto photo={photo} bounds={size} paperColor={RECEIPT_COLORS.paper} />
              )}
            </>
          )}
        </Slot>
        {metrics.length > 0 && <MetricLines metrics={metrics} />}
        <DashedLine width={226} height={26} dashes={BARCODE_DASHES} />
      </View>
    </View>
  );
}
