import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';

import { IconButton } from '../Button';
import { CurrencyList } from '../CurrencyList';
import { Header } from '../Header';

interface CurrencyModalProps {
  currency: string;
  onSelect: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyModal({ currency, onSelect, onClose }: CurrencyModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={t('common.currency')}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
        <Header
          title={t('common.currency')}
          leading={<IconButton icon={X} label={t('common.cancel')} onPress={onClose} />}
        />
        <View className="w-full max-w-content flex-1 self-center">
          <CurrencyList currency={currency} onSelect={onSelect} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
