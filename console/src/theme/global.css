@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-label text-ink antialiased;
    @apply break-words max-sm:[overflow-wrap:anywhere];
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
  textarea {
    field-sizing: content;
  }
  /* Icons grow with the text beside them. */
  svg[class~='lucide'] {
    @apply size-[1.286em] shrink-0;
  }
}

@layer components {
  .link {
    @apply font-medium text-brand underline underline-offset-2;
  }
}
