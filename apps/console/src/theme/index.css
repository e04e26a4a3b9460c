@import 'tailwindcss';

/* theme.js sets these variables from the shared colour tokens. */
@theme inline {
  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --color-body: var(--text);
  --color-page: var(--page);
  --color-card: var(--card);
  --color-muted: var(--muted);
  --color-divider: var(--divider);
  --color-field-border: var(--field-border);
  --color-button-border: var(--button-border);
  --color-primary: var(--primary);
  --color-on-primary: var(--on-primary);
  --color-link: var(--link);
  --color-danger: var(--danger);
  --color-on-danger: var(--on-danger);
  --color-gradient-start: var(--gradient-start);
  --color-gradient-end: var(--gradient-end);
  --color-green: var(--green);
  --color-green-tint: var(--green-tint);
  --color-blue: var(--blue);
  --color-blue-tint: var(--blue-tint);
  --color-violet: var(--violet);
  --color-violet-tint: var(--violet-tint);
  --color-orange: var(--orange);
  --color-orange-tint: var(--orange-tint);
  --color-rose: var(--rose);
  --color-rose-tint: var(--rose-tint);
  --color-amber: var(--amber);
  --color-amber-tint: var(--amber-tint);
  --color-neutral: var(--neutral);
  --color-neutral-tint: var(--neutral-tint);
}

@layer base {
  body {
    @apply bg-page text-body antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }

  @media (prefers-reduced-motion: reduce) {
    * {
      animation: none !important;
      transition: none !important;
    }
  }
}
