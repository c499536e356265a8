import type { ReactNode, Ref } from 'react';
import { PixelRatio, View } from 'react-native';

interface ScaledViewProps {
  width: number;
  contentWidth: number;
  aspectRatio: number;
  children: ReactNode;
}

/** Lays `children` out `contentWidth` points wide and draws them `width` points wide. */
function ScaledView({ width, contentWidth, aspectRatio, children }: ScaledViewProps): ReactNode {
  return (
    <View className="overflow-hidden" style={{ width, height: width / aspectRatio }}>
      <View
        style={{
          width: contentWidth,
          height: contentWidth / aspectRatio,
          transformOrigin: 'top left',
          transform: [{ scale: width / contentWidth }],
        }}
      >
        {children}
      </View>
    </View>
  );
}

interface CaptureFrameProps {
  /** Receives the view to pass to `captureView`. */
  ref: Ref<View>;
  widthPx: number;
  heightPx: number;
  /** The frame's width on screen, in points. */
  displayWidth: number;
  /** The width in points at which `children` are laid out. The default is `widthPx` physical pixels. */
  contentWidth?: number;
  children: ReactNode;
}

/**
 * A view that measures exactly `widthPx` by `heightPx` physical pixels at any `displayWidth`. A capture
 * draws a view at its layout size and then resizes the bitmap, so a smaller view would come out blurred.
 */
export function CaptureFrame({
  ref,
  widthPx,
  heightPx,
  displayWidth,
  contentWidth,
  children,
}: CaptureFrameProps): ReactNode {
  const captureWidth = widthPx / PixelRatio.get();
  const aspectRatio = widthPx / heightPx;
  return (
    <ScaledView width={displayWidth} contentWidth={captureWidth} aspectRatio={aspectRatio}>
      <View ref={ref} collapsable={false}>
        <ScaledView
          width={captureWidth}
          contentWidth={contentWidth ?? captureWidth}
          aspectRatio={aspectRatio}
        >
          {children}
        </ScaledView>
      </View>
    </ScaledView>
  );
}
