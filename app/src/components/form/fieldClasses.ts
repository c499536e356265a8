import { tv } from 'tailwind-variants';

/** The filled box of a field. */
export const getFieldBoxClasses = tv({
  base: 'min-h-12 flex-row items-center rounded-2xl border-[1.5px] border-transparent bg-field',
  variants: { isFocused: { true: 'border-accent' }, isInvalid: { true: 'border-danger' } },
});

/** Removes HeroUI's own fill and focus ring from an input inside a field box. */
export const BARE_INPUT_CLASSES =
  'min-h-11.5 min-w-0 flex-1 bg-transparent text-[1rem] ios:focus:outline-transparent android:border-0';
