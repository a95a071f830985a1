import { readFileSync } from 'node:fs';

import { Uniwind } from 'uniwind';

/** Jest compiles no CSS, so this hands uniwind the colour variables of global.css. Class names still do nothing. */
export function loadThemeColors() {
  const [shared, light, dark] = readFileSync(`${__dirname}/../../global.css`, 'utf8').split(/@variant \w+/);
  for (const [theme, css] of Object.entries({ light, dark })) {
    const colors = [...(shared + css).matchAll(/(--color-[\w-]+): (#\w+)/g)].map(([, name, value]) => [name, value]);
    Uniwind.updateCSSVariables(theme, Object.fromEntries(colors));
  }
}
