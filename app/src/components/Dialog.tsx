import { Dialog as HeroDialog } from 'heroui-native/dialog';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useRef } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  ScrollView,
  type Text,
  useWindowDimensions,
} from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';

import { useDialogRegistration } from '@/contexts/useDialogRegistration';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

const FADE_ANIMATION = { entering: FadeIn.duration(200), exiting: FadeOut.duration(100) };

interface DialogProps {
  title: string;
  description: string;
  /** Called on a tap outside and on the system's back action. */
  onClose: () => void;
  /** The dialog's buttons, and any content above them. */
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. Its children render outside the navigation tree. */
export function Dialog({ title, description, onClose, children }: DialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const isSingleColumn = useIsSingleColumn();
  const titleRef = useRef<Text>(null);
  useDialogRegistration();

  function focusTitle(): void {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <HeroDialog isOpen onOpenChange={() => onClose()} className="absolute">
      <HeroDialog.Portal unstable_accessibilityContainerViewIsModal className={cn(isSingleColumn && 'p-2')}>
        <HeroDialog.Overlay accessible={false} tabIndex={-1} />
        <KeyboardAvoidingView behavior="padding">
          <HeroDialog.Content
            isSwipeable={false}
            animation={FADE_ANIMATION}
            onAccessibilityEscape={onClose}
            className="w-full max-w-100 self-center p-0"
          >
            <ScrollView
              style={{ maxHeight: height * 0.8 }}
              contentContainerClassName={cn('gap-2', isSingleColumn ? 'px-3.5 py-4' : 'p-5')}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              <HeroDialog.Title
                ref={titleRef}
                aria-level={1}
                onLayout={focusTitle}
                className={cn('font-bold', isSingleColumn && 'text-base')}
              >
                {title}
              </HeroDialog.Title>
              <HeroDialog.Description className="mb-3">{description}</HeroDialog.Description>
              {children}
            </ScrollView>
          </HeroDialog.Content>
        </KeyboardAvoidingView>
      </HeroDialog.Portal>
    </HeroDialog>
  );
}
