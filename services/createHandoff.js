// Hands a place to another app: a navigator, or the share sheet.
import { failWith } from '../utils/errors';
import { NAVIGATORS } from '../utils/navigators';

export function createHandoff({ linker, platform }) {
  return {
    /** @returns {Promise<{name: string, url: string}[]>} the choices for "Open in…" */
    async listNavigators(place) {
      const choices = await Promise.all(
        NAVIGATORS[platform].map(async ({ name, scheme, appUrl, webUrl }) => {
          const urlOf = scheme && (await linker.canOpen(scheme)) ? appUrl : webUrl;
          return urlOf && { name, url: urlOf(place) };
        }),
      );
      return choices.filter(Boolean);
    },

    openNavigator: ({ url }) => linker.open(url).catch(failWith('open-failed')),

    share: ({ name, mapsUrl }) =>
      linker.share({ title: name, message: `${name}\n${mapsUrl}` }).catch(failWith('share-failed')),
  };
}
