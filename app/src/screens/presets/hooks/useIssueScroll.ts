import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { PresetIssues } from '@/lib/presetDraft';

interface IssueScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the section above the amount fields, whose height is their offset. */
  handleTopSectionLayout: (event: LayoutChangeEvent) => void;
  scrollToIssue: (issues: PresetIssues) => void;
}

/** Brings the editor's first invalid field into view. */
export function useIssueScroll(): IssueScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const amountsOffsetRef = useRef(0);

  function handleTopSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    amountsOffsetRef.current = nativeEvent.layout.height;
  }

  function scrollToIssue(issues: PresetIssues): void {
    scrollViewRef.current?.scrollTo({ y: issues.name ? 0 : amountsOffsetRef.current });
  }

  return { scrollViewRef, handleTopSectionLayout, scrollToIssue };
}
