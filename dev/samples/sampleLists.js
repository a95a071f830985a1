// The lists that the simulator serves. Positions are approximate, and the links and ids are made up.
import { inventPlaces } from '../geometry';

// No `cid`: an invented one would make Share link to some other place, where a pin links to the right spot.
const placesFrom = (rows) => rows.map(([name, address, lat, lng]) => ({ name, address, lat, lng }));

const PARIS = placesFrom([
  ['Cathédrale Notre-Dame de Paris', '6 Parvis Notre-Dame, Paris', 48.853, 2.3499],
  ['Shakespeare and Company Bookshop', '37 Rue de la Bûcherie, Paris', 48.8526, 2.3471],
  ['Sainte-Chapelle', '10 Boulevard du Palais, Paris', 48.8554, 2.345],
  ['Jardin du Luxembourg', 'Rue de Médicis, Paris', 48.8462, 2.3372],
  ['Café de Flore', '172 Boulevard Saint-Germain, Paris', 48.8541, 2.3326],
  ["Musée d'Orsay", "Esplanade Valéry Giscard d'Estaing, Paris", 48.86, 2.3266],
  ['Musée du Louvre', 'Rue de Rivoli, Paris', 48.8606, 2.3376],
  ["Harry's New York Bar", '5 Rue Daunou, Paris', 48.8692, 2.3321],
  ['Jardin des Tuileries', 'Place de la Concorde, Paris', 48.8635, 2.3275],
  ['Hôtel Ritz', '15 Place Vendôme, Paris', 48.8681, 2.3289],
]);

const TOKYO = placesFrom([
  ['一蘭 渋谷店', '東京都渋谷区神南', 35.6611, 139.7011],
  ['すきやばし次郎', '東京都中央区銀座', 35.6724, 139.7639],
  ['とんかつ まい泉 青山本店', '東京都渋谷区神宮前', 35.6676, 139.7116],
  ['Tsukiji Outer Market', 'Tsukiji, Chuo City, Tokyo', 35.6654, 139.7707],
  ["Café de l'Ambre", 'Ginza, Chuo City, Tokyo', 35.668, 139.7623],
]);

const FAR_AND_WIDE = placesFrom([
  ['حديقة ماجوريل', 'مراكش', 31.6417, -8.0033],
  ['Taumatawhakatangihangakoauauotamateaturipukakapikimaungahoronukupokaiwhenuakitanatahu', '', -40.346, 176.5402],
  ['Parque Nacional de los Picos de Europa, Lagos de Covadonga y Mirador de la Reina', 'Asturias', 43.2716, -4.9857],
  ['颐和园', '北京市海淀区', 39.9999, 116.2755],
  ['Central Park 🐿️🌳', 'New York', 40.7829, -73.9654],
  ['Wreck of the Titanic', '', 41.7325, -49.9469],
]);

const CENTRE = { latitude: 48.856, longitude: 2.338 };

/** A list with `firstCount` serves only that many places until its source is told to grow. */
const SAMPLE_LISTS = [
  { code: 'ParisWeekend', name: 'Paris weekend', places: PARIS, firstCount: 8 },
  { code: 'TokyoFood', name: '東京グルメ', emoji: '🍜', places: TOKYO },
  { code: 'FarAndWide', name: 'Gardens and wild places, far and wide', places: FAR_AND_WIDE },
  {
    code: 'DenseParis',
    name: 'Dense Paris',
    places: inventPlaces({ seed: 1, centre: CENTRE, spreadMeters: 2500, count: 300 }),
  },
  {
    code: 'TenThousand',
    name: 'Ten thousand',
    places: inventPlaces({ seed: 2, centre: CENTRE, spreadMeters: 15_000, count: 10_000 }),
  },
].map(({ code, ...list }) => ({
  ...list,
  id: `PinnearSample_${code}`,
  shortUrl: `https://maps.app.goo.gl/Sample${code}`,
}));

export const servedLists = (isGrown) =>
  SAMPLE_LISTS.map((list) => (isGrown ? list : { ...list, places: list.places.slice(0, list.firstCount) }));
