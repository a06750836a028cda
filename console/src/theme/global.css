@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-label text-ink antialiased;
    overflow-wrap: break-word;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
  textarea {
    field-sizing: content;
  }
  .lucide {
    @apply shrink-0;
  }
}

@layer components {
  .link {
    @apply font-medium text-brand underline underline-offset-2;
  }
}
