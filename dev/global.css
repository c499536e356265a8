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

/* A phone's scroll indicators take no space. */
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

/* In Yoga a text can be narrower than its longest word, and an icon keeps its size. */
@layer base {
  [dir='auto'] {
    min-width: 0;
  }

  svg {
    flex-shrink: 0;
  }
}

/* A phone stops scrolling when a drag starts. A browser decides at touch start, from this property. */
[data-testid='drag-handle'] {
  touch-action: none;
}

/* HeroUI's toast host uses the native value `box-none`, which CSS lacks. Each toast sets its own value. */
.pointer-events-box-none {
  pointer-events: none;
}

/* A native text input has neither a focus outline nor a resize handle. The field's box shows the focus. */
.input__input {
  outline: none;
  resize: none;
}

/* On a phone a covered screen keeps its layout. Without one, a list would lose its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
