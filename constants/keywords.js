// Words that tell a place's category, in English, French, German, Spanish, Portuguese, Italian, Japanese, Chinese and
// Korean. The first group with a match wins, so what a place is ("Park Hotel") comes before what it is named after.
//
//   bar        a whole word, or its plural in -s     wine_bar   words in a row
//   *kirche    the end of a word                     *寿司*      anywhere, for scripts that are written without spaces
//
// Case and accents do not matter.

const EATERIES = `
  adega arroceria asador backer *backer *backerei backhaus *backhaus backstube bakehouse bakery bakeshop bistro
  bistrot bouchon boulangerie brasseria brasserie bubble_tea bufete buffet *cafe cafe cafecito cafetaria cafeteria
  caffe canteen cantina cantine cantinetta cevicheria chocolaterie chophouse churrascaria churrasqueira churreria
  cocina coffee coffeehouse comedor conditorei confeitaria confiteria cozinha creamery creperia creperie cucina
  cuisine deli delicatessen diner eatery eisdiele espresso fast_food focacceria food_court food_hall forneria forno
  friggitoria friterie gasthaus *gaststatte gaststatte gelataria gelateria glacerie gourmet *grill grill grille
  hamburgueria hamburgueseria heladeria hostaria ice_cream *imbiss juice_bar kaffee kaffeehaus kantine kitchen
  konditorei *kuche lanchonete luncheonette marisqueira marisqueria mensa meson osteria padaria panaderia panetteria
  panificadora panificio paninoteca parrilla pastelaria pasteleria pasticceria pastificio patisserie petisqueira
  petisqueria piadineria pizzaria pizzeria pulperia ratskeller restaurant *restaurant restaurante resto ristorante
  roaster roastery *rosterei rosticceria rotisserie salad_bar salon_de_the sandwicherie smokehouse snack snack_bar
  spaghetteria steakhouse street_food taberna takeaway taperia tapiocaria taqueria tasca tasquinha taverna tea_house
  tea_room teahouse traiteur trattoria viennoiserie wirtshaus
  *レストラン* *カフェ* *コーヒー* *珈琲* *喫茶* *食堂* *料理* *キッチン* *ダイニング* *ビストロ* *ベーカリー*
  *トラットリア* *割烹* *茶屋* *茶房* *餐厅* *餐廳* *餐馆* *餐館* *饭馆* *饭庄* *菜馆* *面馆* *酒楼* *酒家* *咖啡*
  *茶馆* *茶楼* *小吃* *快餐* *美食* *厨房* *小馆* *食事* *台所* *料亭* *茶寮* *菓子* *飯店* *食府* *餐饮*
  *小厨* *茶社* *饺子馆*
  *식당* *레스토랑* *카페* *커피* *베이커리* *빵집* *분식* *맛집* *음식점* *제과* *다방*`;

const MUSEUMS = `
  musee museo museu *museum
  *博物館* *美術館* *ミュージアム* *博物馆* *博物院* *美术馆*
  *박물관* *미술관*`;

const DISHES = `
  arepa bagel banh_mi barbecue bbq bento bifana birria biryani boba bread brioche brunch burger burrito *cake ceviche
  cheeseburger chicken churros cookie couscous crepe croissant curry dessert dim_sum doner donut doughnut dumpling
  eis empanada falafel fish_&_chips francesinha frango gelados gelato gyoza gyros halal hamburgers helados hot_pot
  hotpot hummus kebab kebap kuchen masala noodle oyster paella pancake pasta pasteis pastry petiscos pho pie pintxos
  pizza poke pollo ramen salad sandwich sandwiches schnitzel seafood shawarma soba soup souvlaki steak suppen sushi
  taco tandoori tapas tempura teriyaki thai tonkatsu udon vegan waffle wok *wurst yakitori
  *寿司* *すし* *鮨* *ラーメン* *らーめん* *らぁめん* *麺* *そば* *蕎麦* *うどん* *焼肉* *焼鳥* *焼き* *やきとり*
  *とんかつ* *天ぷら* *うなぎ* *カレー* *餃子* *丼* *定食* *中華* *ピザ* *バーガー* *ステーキ* *パスタ* *しゃぶ*
  *弁当* *涮* *饺子* *包子* *拉面* *米线* *麻辣* *汉堡* *披萨* *比萨* *牛肉* *粥* *菜 *面 *饭 *牛タン* *串*
  *ホルモン* *もつ* *鍋* *おでん* *甘味* *ケーキ* *烤* *锅* *奶茶* *烧肉* *海鲜* *馄饨* *家常* *蛋糕* *甜品* *豆浆*
  *饼* *鸭* *鸡* *鱼
  *국수* *냉면* *갈비* *치킨* *김밥* *국밥* *삼겹살* *떡볶이* *횟집* *만두* *불고기* *족발* *곱창*`;

const BARS = `
  ale alehouse aperitivo bar beer bier biere *biergarten bierhaus bierkeller biersalon *bierstube birreria birrificio
  boteco botequim bourbon *brau brauerei brauhaus brewery brewing brewpub buvette cerveceria cerveja cervejaria
  cerveza choperia cocktail cocktailbar cocteleria discoteca distillery enoteca gastropub gin izakaya karaoke *klause
  *kneipe ktv lounge mezcal mezcaleria night_club nightclub pub rum saloon *schanke sidreria speakeasy sportsbar
  tap_room taproom tasting_room tavern vermuteria vineria vinoteca weinbar weinkeller weinlokal weinstube whiskey
  whisky wine winery
  バー バル パブ *ワインバー* *居酒屋* *酒場* *立ち飲み* *立呑* *ビール* *ビアホール* *スナック* *酒吧* *酒馆* *酒廊*
  *啤酒* *精酿* *クラブ *ラウンジ* *吧
  바 펍 *술집* *포차* *주점* *호프* *맥주* *와인바* *이자카야*`;

const LODGINGS = `
  agriturismo albergo albergue alojamento apartamento apartment appartement appartment auberge_de_jeunesse b&b bnb
  boarding_house campground camping campingplatz campsite chambres_d_hotes ferienwohnung gastehaus gite guest_house
  guesthouse *herberge homestay hospedaria hostal *hostel *hotel inn lodge motel ostello parador pensao pension
  pensione posada pousada residencial resort rooms ryokan suites
  *ホテル* *ホステル* *旅館* *民宿* *ゲストハウス* イン *酒店* *宾馆* *賓館* *旅馆* *旅店* *旅舍* *旅社* *客栈*
  *招待所* *公寓* *度假村*
  *호텔* *모텔* *호스텔* *게스트하우스* *펜션* *리조트* *민박*`;

const SHOPS = `
  apotheke *baumarkt bijouterie bioladen biomarkt blumenladen books bookseller bookshop bookstore boucherie boutique
  buchhandlung buchladen carniceria cartoleria centre_commercial centro_comercial centro_commerciale department_store
  drogaria drogerie emporium epicerie farmacia ferreteria fleischerei flohmarkt fromagerie garrafeira gioielleria
  grocery hofladen joyeria juwelier kaufhaus laden librairie libreria livraria loja macelleria magasin mall
  markthalle mercearia metzgerei minimercado negozio optica optik ourivesaria outlet papelaria papeleria papeterie
  parfumerie perfumaria perfumeria pharmacie pharmacy profumeria sapataria shop shopping store supermarche
  supermarket *supermarkt supermercado supermercato talho tienda zapateria
  *ショップ* *ストア* *書店* *百貨店* *商店* *スーパー* *マーケット* *マート *モール *市場* *薬局* *超市* *商场*
  *商場* *商城* *市场* *书店* *百货* *购物* *便利店* *专卖*
  *시장* *마트 *백화점* *서점* *쇼핑* *편의점* *상점* *면세점*`;

const LANDMARKS = `
  abbaye abbazia abbey alcazar amphitheatre amusement_park aquarium auditorio auditorium aussichtspunkt *ausstellung
  basilica basilique belvedere *brunnen bust buste busto capela capilla cappella castello castelo castillo castle
  catedral cathedral cathedrale cattedrale chafariz chapel chapelle chateau chiesa church citadel citadelle city_hall
  coliseu coliseum concert_hall convento cruzeiro *denkmal dom duomo eglise *ehrenmal ermita escultura estatua
  exhibition farol festung fontaine fontana fortaleza fortress galeria galerie galleria gallery *gedenkkreuz
  *gedenkstatte *gedenkstein *gedenktafel *gemeinde historic iglesia igreja *kapelle *kirche kloster landmark
  lighthouse lookout *mahnmal memorial mesquita mezquita mirador miradouro monasterio monastery monument monumento
  moschea moschee mosque mosquee mosteiro mural music_hall obelisco observatory opera overlook palacio palazzo parish
  paroisse paroquia parrocchia parroquia pelourinho phare pinacoteca planetarium playhouse rathaus rovine ruinas
  *ruine ruins santuario *saule *schloss sculpture shrine sinagoga skulptur statua statue stele synagoge synagogue
  teatro tempel tempio temple templo *theater theatre theme_park town_hall viewpoint zitadelle zoo
  *記念館* *資料館* *水族館* *動物園* *ギャラリー* *神社* *神宮* *稲荷* *教会* *展望* *纪念* *艺术馆* *故居* *遗址*
  *旧址* *教堂* *长城* *动物园* *劇場* *古墳* *天満宮* *科技馆* *展览馆* *剧院* *景点* *景区* *清真寺*
  *기념관* *갤러리* *전망대* *성당* *한옥마을* *극장* *유적*`;

const OUTDOORS = `
  arboretum beach bosco bosque botanical cachoeira calanque canyon cascada cascade cascata falls floresta forest
  foret garden *garten giardini giardino glacier gorges *heide jardim jardin jardines jardins lac lago lagoa laguna
  lake mata meadow nature_reserve naturschutzgebiet parc parco *park parque plage playa praia reserva_natural riserva
  roseraie *schlucht sendero spiaggia *strand trail trailhead volcano *wald *wasserfall waterfall *wiese
  *公園* *庭園* *植物園* *御苑* *緑地* *海岸* *渓谷* *ビーチ* *公园* *花园 *植物园* *湿地* *森林* *瀑布* *海滩*
  *风景区*
  *공원* *정원 *수목원* *해수욕장* *해변* *폭포* *호수* *계곡*`;

// Often only part of an address or a brand, so these count last.
const LANDMARK_HINTS = `
  arch arco arts baptist biblioteca bibliothek bibliotheque bridge *brucke buddhist catholic cementerio cemetery
  cemiterio cimetiere cimitero cinema fonte fort forte fountain *friedhof fuente hall kino library lutheran *mauer
  methodist nossa_senhora notre_dame nuestra_senora obelisk orthodox pagoda palace palais pavilion pavillon piazza
  pont ponte praca presbyterian puente saint square tor torre tower *turm
  *寺 *城 *宮 *像 *碑 *跡 *塔 *門 *タワー *宫 *庙 *殿 *祠 *桥 *橋 *陵 *墓 *坛 *阁
  *궁 *타워 *사찰`;
const OUTDOOR_HINTS = `
  badesee cliffs cove creek dunes island mount mountain peak playground *teich
  *山 *岳 *湖 *滝 *島 *岛 *园
  *산 *숲`;
const SHOP_HINTS = `
  antiques bazaar blumen bridal clothing fashion feira flea fleurs florist gifts hardware jewellery jewelry liquor
  marche market *markt mart mercado mercato moda mode records schmuck shoes toys uhren vintage`;

// Cuisines, ingredients, and the ways in which eating places are customarily named.
const FOOD_HINTS = `
  asia asian assador assiette auberge bacalhau backshop bake baker bangkok beef bite bocados bowl breakfast burmese
  cantinho cantonese chai chef chez chinese comida comptoir crab delice delicious delizie dining doce doces dolce
  duck eats egg einkehr essen ethiopian fish *food fork genuss gourmand gourmande greek grelha grelhados gusto hanoi
  *haxe himalayan hunan india indian italia italian italiana italiano japanese juice kartoffelhaus korean landhaus
  lebanese leitao lobster locanda lunch mamma mariscos mediterranean mesa mexican mexicana napoli nonna oven pain
  paladar pane pao piatto pork ribs rice sabor sabores saigon sapore sapori sardinha saveur siam sichuan smoothie
  spezialitaten spice spicy spoon *stubchen *stube sweet szechuan table taste tasty tavola tea toast tortas viet
  vietnam vietnamese wings yogurt zum
  *亭 *軒 *轩 *庵 *屋 *家 *苑 *楼 *坊 *処 *焼 *飯 *肉* *味* *食* *豚* *鶏* *魚* *辣* *厨* *餐* *茶* *イタリアン*
  *フレンチ* *ハンバーグ* *グリル* *チキン* *デリ *パン
  *집 *밥 *탕 *찌개* *구이*`;
const DRINK_HINTS = `
  barrel club disco drinks *eck irish jazz *keller pint *quelle sake spirits tap vin vinho vinhos vino wein
  *酒*`;

/** Words that say what a place is. The first few groups are phrases that a later, single word would misread. */
export const KIND_KEYWORDS = [
  ['other', 'car_park business_park kindergarten golf_club yacht_club tennis_club sports_club nail_bar'],
  ['lodging', 'bed_and_breakfast bed_&_breakfast'],
  ['sight', 'hotel_de_ville'],
  ['drink', 'hotel_bar lobby_bar rooftop_bar'],
  ['shop', 'wine_shop wine_store beer_shop beer_store museum_shop museum_store'],
  ['food', EATERIES],
  ['lodging', LODGINGS],
  ['sight', MUSEUMS],
  ['food', DISHES],
  ['drink', BARS],
  ['shop', SHOPS],
  ['sight', LANDMARKS],
  ['nature', OUTDOORS],
];

/** Too weak to speak for a whole list: "Hanoi" suggests a restaurant in a place's name, and a trip in a list's. */
export const HINT_KEYWORDS = [
  ['shop', SHOP_HINTS],
  ['sight', LANDMARK_HINTS],
  ['nature', OUTDOOR_HINTS],
  ['food', FOOD_HINTS],
  ['drink', DRINK_HINTS],
];

/** Words and emoji that describe a kind of place rather than name one: for list names, and for place types. */
export const TOPIC_KEYWORDS = [
  [
    'food',
    `food foodie eat eating dining dinner lunch breakfast meal bakeries manger essen comer comida mangiare cibo ristoranti
     *グルメ* *ランチ* *ごはん* *食べ* *吃* *먹* 🍽 🍴 🍕 🍔 🍣 🍜 🍝 🌮 🥐 🥖 🍰 🍦 🍱 🥟 🥗 🍩 😋 ☕`,
  ],
  [
    'drink',
    'drink drinking nightlife breweries boire trinken kneipen beber bares copas bere *飲み* 🍺 🍻 🍷 🍸 🍹 🥂 🥃 🍶',
  ],
  [
    'lodging',
    'lodging accommodation stay sleep dormir schlafen unterkunft hoteles hoteis dormire alberghi *宿* *숙소* 🏨 🛏 🛌 ⛺',
  ],
  ['shop', 'buy thrift achats einkaufen compras negozi *買い物* *ショッピング* 🛍 🛒 👗 👟 📚'],
  [
    'sight',
    `sight sightseeing attraction architecture culture art churches place_of_worship to_see a_voir sehenswurdigkeiten museen
     que_ver musei da_vedere *観光* *景点* *景點* *관광* *명소* 🏛 🏰 🏯 ⛪ ⛩ 🗽 🗼 🖼 🎨 📷 📸`,
  ],
  [
    'nature',
    `nature natural outdoor hike hiking beaches randonnee natur wandern seen naturaleza senderismo natureza trilha natura
     spiagge *自然* *자연* *등산* 🌳 🌲 🌿 🌴 🌊 🏖 🏞 🏔 ⛰ 🥾`,
  ],
];
