import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

const SCALE_STEP = 1.2;
const ROTATION_STEP = Math.PI / 12;
const MOVE_STEP = 0.05;

/** The steps that the toolbar and screen readers offer in place of pinching and rotating. */
export const TRANSFORM_ADJUSTMENTS = [
  { name: 'shrink', icon: Minus, change: { scaleFactor: 1 / SCALE_STEP } },
  { name: 'enlarge', icon: Plus, change: { scaleFactor: SCALE_STEP } },
  { name: 'rotateLeft', icon: RotateCcw, change: { deltaRotation: -ROTATION_STEP } },
  { name: 'rotateRight', icon: RotateCw, change: { deltaRotation: ROTATION_STEP } },
] as const;

/** The steps that the toolbar and screen readers offer in place of dragging. */
export const MOVE_ADJUSTMENTS = [
  { name: 'moveLeft', icon: ArrowLeft, change: { deltaX: -MOVE_STEP } },
  { name: 'moveRight', icon: ArrowRight, change: { deltaX: MOVE_STEP } },
  { name: 'moveUp', icon: ArrowUp, change: { deltaY: -MOVE_STEP } },
  { name: 'moveDown', icon: ArrowDown, change: { deltaY: MOVE_STEP } },
] as const;
