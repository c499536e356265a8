import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from '@/components/settings/OptionList';

import { MainLayout } from './Main.layout';

/** A screen that is one list of options. A choice applies at once. */
export function OptionsLayout<Value>(props: OptionListProps<Value>): ReactNode {
  return (
    <MainLayout title={props.label}>
      <OptionList {...props} />
    </MainLayout>
  );
}
