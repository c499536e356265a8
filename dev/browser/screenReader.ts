import { AccessibilityInfo } from 'react-native';

const spokenTexts: string[] = [];

/** Returns what the app has made a screen reader say since it started. */
export function listSpokenTexts(): string[] {
  return spokenTexts;
}

function recordSpokenText(text: string): void {
  spokenTexts.push(text);
}

/** Records announcements and focus moves. react-native-web ignores or lacks these functions. */
export function installScreenReader(): void {
  AccessibilityInfo.announceForAccessibility = recordSpokenText;
  AccessibilityInfo.announceForAccessibilityWithOptions = recordSpokenText;
  AccessibilityInfo.sendAccessibilityEvent = (element) => recordSpokenText(element.textContent ?? '');
}
