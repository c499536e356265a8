import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const SCREEN_SIZE = { width: 390, height: 844 };
/** The bezel and the margin around it, above and below. */
const VERTICAL_INSET = 48;

/** An iframe gives the app a phone's window dimensions. In a short window the frame is scaled to fit. */
export function PhoneFrame({ isRunning }: { isRunning: boolean }): ReactElement {
  const { height } = useWindowDimensions();
  const scale = Math.min(1, height / (SCREEN_SIZE.height + VERTICAL_INSET));
  return (
    <div
      className="box-content shrink-0 overflow-hidden rounded-[36px] border-8 border-zinc-700 bg-background"
      style={{ ...SCREEN_SIZE, transform: `scale(${scale})` }}
    >
      {isRunning && <iframe title="Cupfolio" src="?bare" className="size-full" />}
    </div>
  );
}
