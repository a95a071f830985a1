import { useCSSVariable } from 'uniwind';

/** The present values of colours from global.css, for components that take no className. */
export const useColors = (...tones) => useCSSVariable(tones.map((tone) => `--color-${tone}`));
