@tailwind base;
@tailwind components;
@tailwind utilities;

/* The kit's defaults sit in this layer, so a utility class passed to a component always wins. */
@layer components {
  .type-display {
    @apply text-[32px] font-bold leading-[38px] tracking-[-0.6px] text-ink;
  }
  .type-title {
    @apply text-[24px] font-bold leading-[30px] tracking-[-0.4px] text-ink;
  }
  .type-heading {
    @apply text-[18px] font-bold leading-[24px] tracking-[-0.2px] text-ink;
  }
  .type-body {
    @apply text-[16px] font-normal leading-[22px] text-ink;
  }
  .type-strong {
    @apply text-[16px] font-semibold leading-[22px] text-ink;
  }
  .type-label {
    @apply text-[14px] font-semibold leading-[20px] text-ink;
  }
  .type-caption {
    @apply text-[14px] font-normal leading-[20px] text-ink;
  }
  .type-fine {
    @apply text-[12px] font-semibold leading-[16px] text-ink;
  }
  .surface {
    @apply rounded-card border border-line bg-card p-4;
  }
  .field-box {
    @apply min-h-[52px] flex-row items-center gap-2 rounded-2xl border border-edge bg-card px-4;
  }
  .field-input {
    @apply min-w-0 flex-1 px-0 py-3.5 text-[16px] text-ink;
  }
  .row-box {
    @apply min-h-14 flex-row items-center gap-3 rounded-card px-4 py-3;
  }
  .page-column {
    @apply w-full max-w-[600px] self-center px-4;
  }
}
