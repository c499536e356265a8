import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';

interface MainLayoutProps {
  title: string;
  /** `tab` has no back button, `stack` has a chevron and `editor` has a cross. */
  kind?: 'tab' | 'stack' | 'editor';
  headerAction?: ReactNode;
  /** Stays below the content, above the home indicator. */
  footer?: ReactNode;
  /** When false the children fill the screen without padding, and add the bottom inset themselves. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function MainLayout({
  title,
  kind = 'stack',
  headerAction,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: MainLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const contentInset = kind === 'tab' || footer ? 0 : insets.bottom;
  // Android scrolls to the focused field when a scroll view shrinks. iOS does so when it adjusts its insets.
  const usesKeyboardInsets = kind !== 'tab' && isScrollable && Platform.OS === 'ios';
  const usesKeyboardPadding = kind !== 'tab' && !usesKeyboardInsets;
  const backButton = kind !== 'tab' && (
    <IconButton
      icon={kind === 'editor' ? X : ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" enabled={usesKeyboardPadding} className="flex-1 bg-background">
      <Header title={title} leading={backButton} trailing={headerAction} />
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          automaticallyAdjustKeyboardInsets={usesKeyboardInsets}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          className="flex-1"
        >
          <View
            className="w-full max-w-content gap-3 self-center px-4 pt-3"
            style={{ paddingBottom: contentInset + 20 }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="w-full max-w-content flex-1 self-center">{children}</View>
      )}
      {footer && (
        <View
          className="w-full max-w-content gap-2 self-center px-4 pt-2"
          style={{ paddingBottom: Math.max(insets.bottom, 8) + 8 }}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
