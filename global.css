@import 'tailwindcss';
@import 'uniwind';

@source not './dev';
@source not './docs';
@source not './scripts';
@source not './test';

@theme static {
  --font-regular: 'Inter_400Regular';
  --font-meta: 'Inter_500Medium';
  --font-row: 'Inter_600SemiBold';
  --font-heavy: 'Inter_800ExtraBold';

  --radius-slab: 30px;
  --radius-sheet: 28px;
  --radius-card: 20px;
  --radius-field: 14px;

  --shadow-soft: 0 2px 10px rgb(14 17 22 / 0.1);

  --color-ink: #0e1116;
  --color-snow: #ffffff;
  --color-teal: #00c2cb;
  --color-teal-end: #5bd4d9;
  --color-reach: #00c2cb29;
  --color-visited: #b4bac2;
  --color-scrim: #0e111699;

  --color-night: #05080c;
  --color-night-teal: #06393f;
  --color-night-violet: #28164f;
  --color-night-green: #0a3a22;
  --color-violet: #a97bff;
  --color-green: #2ecc71;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #eef1f4;
      --color-card: #ffffff;
      --color-hairline: #ffffff00;
      --color-line: #dde2e8;
      --color-track: #8792a0;
      --color-strong: #0e1116;
      --color-body: #3d4552;
      --color-muted: #5b6573;
      --color-accent: #00747c;
      --color-tint: #e6fbfc;
      --color-danger: #c62828;
      --color-danger-tint: #fdecec;
      --color-warning: #8a5300;
      --color-warning-tint: #fff4e0;
      --color-sky-1: #4c97d9;
      --color-sky-2: #7dbbe8;
      --color-sky-3: #b7dcef;
      --color-sky-4: #f3e3c4;
    }

    @variant dark {
      --color-page: #121212;
      --color-card: #1e1e1e;
      --color-hairline: #ffffff14;
      --color-line: #333333;
      --color-track: #6f6f6f;
      --color-strong: #f2f2f2;
      --color-body: #d0d0d0;
      --color-muted: #aaaaaa;
      --color-accent: #00c2cb;
      --color-tint: #083638;
      --color-danger: #ff6b66;
      --color-danger-tint: #3a1c1c;
      --color-warning: #ffb74d;
      --color-warning-tint: #33270f;
      --color-sky-1: #0b1026;
      --color-sky-2: #10182b;
      --color-sky-3: #161f30;
      --color-sky-4: #1b2735;
    }
  }
}
