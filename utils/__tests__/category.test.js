import { categoryOfList, categoryOfPlace } from '../category';

const NAMES = {
  food: [
    'Museum Café',
    'Sushi Bar',
    'Boulangerie Dupont',
    'Stadtbäckerei',
    'Taquería Sol',
    'Pastelaria Lua',
    'Osteria Blu',
    'らーめん太郎',
    '老王火锅',
    '명동식당',
  ],
  drink: [
    "Joe's Pub",
    'Beer Garden',
    'Bar at the Grand Hotel',
    'Eckkneipe',
    'Cervecería Sur',
    'Enoteca Rossa',
    'バー 月',
    '蓝色酒吧',
    '한잔 포차',
  ],
  shop: ['Wine Shop', 'Librairie du Port', 'Mercado Central', 'Livraria Nova', '青山書店', '华联超市', '광장시장'],
  sight: [
    'Wine Museum',
    'Hôtel de Ville',
    'Marienkirche',
    'Brandenburger Tor',
    'Iglesia del Mar',
    'Chiesa Nuova',
    '浅草寺',
    '国家博物馆',
    '경복궁',
  ],
  lodging: [
    'Park Hotel',
    'Rose Bed & Breakfast',
    'Pousada do Rio',
    'Albergo Sole',
    'ﾎﾃﾙさくら',
    '和平宾馆',
    '서울호텔',
  ],
  nature: ['Hyde Park', 'Stadtpark', 'Jardim da Igreja', 'Playa Blanca', '上野公園', '北海公园', '한강공원'],
  null: [
    'Barbican',
    'Publix',
    'Innsbruck',
    'Spark',
    'Parking',
    'Tennessee',
    'Hamburger Bahnhof',
    'Wreck',
    'ハーバーランド',
    'Dropped pin',
    'constructor',
    '',
  ],
};

test.each(Object.entries(NAMES))('names that mean %s', (category, names) => {
  expect(names.filter((name) => String(categoryOfPlace({ name, rawType: null })) !== category)).toEqual([]);
});

test.each([
  ['restaurant', 'food'],
  ['Cafe', 'food'],
  ['bar', 'drink'],
  ['night_club', 'drink'],
  ['museum', 'sight'],
  ['monument', 'sight'],
  ['tourist_attraction', 'sight'],
  ['lodging', 'lodging'],
  ['dentist', 'other'],
])('the type %s means %s, whatever the name', (rawType, category) => {
  expect(categoryOfPlace({ rawType, name: 'Central Park' })).toBe(category);
});

test.each([
  ['Restaurants', 'food'],
  ['Things to see', 'sight'],
  ['Oslo 🍺', 'drink'],
  ['🏖️', 'nature'],
  ['Hanoi', null],
  ['Saint Petersburg', null],
  ['Want to go', null],
])('the list "%s" means %s', (name, category) => expect(categoryOfList(name)).toBe(category));
