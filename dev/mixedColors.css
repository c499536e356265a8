/*
 * HeroUI reads these `color-mix()` tokens from JavaScript. A browser resolves a custom property to a color only
 * when it is registered as one.
 */
@property --color-accent-hover {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-accent-soft-foreground {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-danger-hover {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-danger-soft-foreground {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-danger-soft-hover {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-default-hover {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}

@property --color-warning-soft-foreground {
  syntax: '<color>';
  inherits: true;
  initial-value: transparent;
}
