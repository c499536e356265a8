import type { ReactNode } from 'react';

import type { RecordDraft } from '@/schemas/draft.schema';

export function CaffeineImpact(_props: { draft: RecordDraft }): ReactNode {
  return null;
}
