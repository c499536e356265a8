import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RecordRow } from '@/components/RecordRow';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { type RecordAction, useRecordActions } from '../hooks/useRecordActions';
import { SWIPE_ACTION_WIDTH, SwipeAction } from './SwipeAction';

interface SwipeableRecordRowProps {
  record: CoffeeRecord;
  /** The row closes when this becomes false, so that only one row is open at a time. */
  isLastSwiped: boolean;
  onSwipeStart: (recordId: string) => void;
}

/** The buttons are mounted only while the row is swiped. A screen reader gets them as actions of the row. */
export function SwipeableRecordRow({
  record,
  isLastSwiped,
  onSwipeStart,
}: SwipeableRecordRowProps): ReactNode {
  const navigation = useNavigation();
  const actions = useRecordActions(record);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  useEffect(() => {
    if (isSwiped && !isLastSwiped) swipeableRef.current?.close();
  }, [isSwiped, isLastSwiped]);

  function handleSwipeStart(): void {
    setIsSwiped(true);
    onSwipeStart(record.id);
  }

  function handleRowPress(): void {
    if (!isSwiped) navigation.navigate('Record', { mode: 'edit', record });
  }

  function runAction(action: RecordAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  function renderActions(): ReactNode {
    return (
      <View className="flex-row" style={{ width: actions.length * SWIPE_ACTION_WIDTH }}>
        {isSwiped &&
          actions.map((action) => (
            <SwipeAction key={action.name} action={action} onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderActions}
      rightThreshold={40}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <RecordRow
        record={record}
        onPress={handleRowPress}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
      />
    </Swipeable>
  );
}
