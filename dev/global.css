@import '../app/global.css';
@import './mixedColors.css';

@source './panel';
@source './standIns';

/* The root font size stands in for the system font size, and `min` for `maxFontSizeMultiplier`. */
@theme {
  --text-dense-xs: min(0.75rem, 12px * 1.3);
  --text-dense-sm: min(0.875rem, 14px * 1.3);
  --text-dense-base: min(1rem, 16px * 1.3);
  --text-dense-xl: min(1.25rem, 20px * 1.3);
  --text-dense-3xl: min(1.875rem, 30px * 1.3);
  --text-dense-4xl: min(2.25rem, 36px * 1.3);
  --font-sans: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

* {
  scrollbar-width: none;
}

/* HeroUI positions the thumb with Yoga's `start` and `end`, which are not CSS properties. */
[role='switch'] .switch__thumb {
  inset-inline: 2px auto !important;
}

[role='switch'][aria-checked='true'] .switch__thumb {
  inset-inline: auto 2px !important;
}

/* Every native view is positioned. A static input would lie under its positioned siblings. */
@layer base {
  input,
  textarea {
    position: relative;
  }
}

/* A phone stops scrolling when a drag starts. A browser decides at touch start, from this property. */
[data-testid='drag-handle'] {
  touch-action: none;
}
