// Words that tell a place's category, in English, French, German, Spanish, Portuguese, Italian, Japanese, Chinese and
// Korean. The first group with a match wins, so what a place is ("Park Hotel") comes before what it is named after.
//
//   bar        a whole word, or its plural in -s     wine_bar   words in a row
//   *kirche    the end of a word                     *寿司*      anywhere, for scripts that are written without spaces
//
// Case and accents do not matter.

const EATERIES = `
  adega antojitos arepera arroceria asador *backer *backerei *backhaus backstube bakehouse bakery bakeshop *bistro
  bistrot bocateria bouchon boulangerie braceria brasseria brasserie bubble_tea bufete buffet burgerhaus *cafe
  cafecito cafetaria cafeteria caffe caffeteria caffetteria canteen cantina cantine cantinetta casa_de_cha
  casa_de_pasto cevicheria chiringuito chocolateria chocolaterie chophouse churrascaria churrasqueira churreria
  cocina coffee coffeehouse coffeeshop comedor commissary conditorei confeitaria confiteria cozinha creamery creperia
  creperie croissanteria croissanterie cucina cuisine deli delicatessen diner doceria eatery eisdiele espresso
  estaminet fast_food focacceria fonda food_court food_hall forneria forno freiduria friggitoria friterie gasthaus
  *gaststatte gelataria gelateria glacerie gourmet *grill grille grillhaus hamburgueria hamburgueseria heladeria
  hostaria hosteria ice_cream *imbiss juice_bar kaffee kaffeehaus *kantine kitchen *konditorei *kuche lanchonete
  leitaria loncheria luncheonette marisqueira marisqueria mensa meson noodlery osteria padaria panaderia panetteria
  panificadora panificio paninoteca parrilla pastelaria pasteleria pasticceria pastificio patisserie petisqueira
  petisqueria piadineria pizzahaus pizzaria pizzeria pulperia pupuseria ratskeller *restaurant restaurante resto
  ristorante ristoro roaster roastery roasting rodizio *rosterei rosticceria rotisserie salad_bar saladerie
  salao_de_cha salon_de_the sandwicherie smokehouse snack snack_bar sorveteria spaghetteria speisehaus speiselokal
  steakhaus steakhouse street_food taberna takeaway taperia tapiocaria taqueria tasca tasco tasquinha taverna
  tea_house tea_room teahouse traiteur trattoria viennoiserie wirtshaus
  *レストラン* *カフェ* *コーヒー* *珈琲* *喫茶* *食堂* *料理* *キッチン* *ダイニング* *ビストロ* *ベーカリー*
  *トラットリア* *割烹* *茶屋* *茶房* *餐厅* *餐廳* *餐馆* *餐館* *饭馆* *饭庄* *菜馆* *面馆* *酒楼* *酒家* *咖啡*
  *茶馆* *茶楼* *小吃* *快餐* *美食* *厨房* *小馆* *食事* *台所* *料亭* *茶寮* *菓子* *飯店* *食府* *餐饮* *小厨*
  *茶社* *饺子馆* *ピッツェリア* *オステリア* *リストランテ* *ブラッスリー* *パティスリー* *菜館* *茶餐* *大排档*
  *식당* *레스토랑* *카페* *커피* *베이커리* *빵집* *분식* *맛집* *음식점* *제과* *다방*`;

const MUSEUMS = `
  musee museo museu *museum
  *博物館* *美術館* *ミュージアム* *博物馆* *博物院* *美术馆*
  *박물관* *미술관*`;

const DISHES = `
  acai arepa bagel banh banh_mi bao barbecue bbq bento bibimbap bifana birria biryani boba bread brezel brioche brot
  brunch burger burrito cachorro *cake cannoli carnitas ceviche chaat cheeseburger cheesesteak chicken churrasco
  churros cookie couscous crepe crepes croissant curry dessert dim_sum dimsum donburi *doner donut dosa doughnut
  dumpling durum eis empanada falafel fish_&_chips focaccia fondue francesinha frango fries frites galette gelados
  gelato gnocchi gyoza gyro gyros hahnchen halal hamburgers helados hot_dog hot_pot hotdog hotpot hummus kabob *kebab
  *kebap kofte kuchen lahmacun laksa lasagna latte macaron maki masala matcha meze mezze momo moules muffin naan
  nachos nasi noodle omakase oyster pad_thai paella pancake panini parrillada pasta pasteis pastries pastry petiscos
  pho piadina picanha pie pintxos pita *pizza poke pollo pommes prego pretzel pupusa quesadilla raclette ramen ramyun
  risotto robata salad sandes sandwich sandwiches satay schnitzel seafood shabu shawarma soba soup souvlaki spaghetti
  steak suppen sushi taco tamales tandoor tandoori tapas tempura teppanyaki teriyaki thai tikka tiramisu tonkatsu
  *torte tortilla udon vegan waffel waffle wok wonton *wurst yakiniku yakitori
  *寿司* *すし* *鮨* *ラーメン* *らーめん* *らぁめん* *麺* *そば* *蕎麦* *うどん* *焼肉* *焼鳥* *焼き* *やきとり*
  *とんかつ* *天ぷら* *うなぎ* *カレー* *餃子* *丼* *定食* *中華* *ピザ* *バーガー* *ステーキ* *パスタ* *しゃぶ*
  *弁当* *涮* *饺子* *包子* *拉面* *米线* *麻辣* *汉堡* *披萨* *比萨* *牛肉* *粥* *菜 *面 *饭 *牛タン* *串*
  *ホルモン* *もつ* *鍋* *おでん* *甘味* *ケーキ* *烤* *锅* *奶茶* *烧肉* *海鲜* *馄饨* *家常* *蛋糕* *甜品* *豆浆*
  *饼* *鸭* *鸡* *鱼 *ピッツァ* *タコス* *ケバブ* *サンドイッチ* *ドーナツ* *クレープ* *ジンギスカン* *ちゃんこ*
  *ちゃんぽん* *つけめん* *かつ* *天婦羅* *鰻* *寿し* *ずし* *鮮魚* *やきとん* *ぎょうざ* *めん* *めし*
  *국수* *냉면* *갈비* *치킨* *김밥* *국밥* *삼겹살* *떡볶이* *횟집* *만두* *불고기* *족발* *곱창*`;

const BARS = `
  ale alehouse aperitif aperitivo bar bar_a_vin beer beer_hall beerbar beerhall bier bierbar biercafe biere
  *biergarten bierhaus bierkeller biersalon *bierstube birreria birrificio boteco botequim bourbon *brau brauerei
  brauhaus brewery brewhouse brewing brewpub buvette cabaret cave_a_vin cerveceria cerveja cervejaria cerveza
  choperia cidery cocktail cocktailbar cocteleria destille discoteca discotheque distillery enoteca gastropub gin
  hookah izakaya karaoke kiezbar *klause *kneipchen *kneipe ktv lounge meadery mezcal mezcaleria musikbar nachtclub
  night_club nightclub pub rum saloon *schanke schankwirtschaft shisha sidreria speakeasy sportsbar tanzbar tap_house
  tap_room taphouse taproom tasting_room tavern trinkhalle vermuteria vineria vinoteca wein_bar weinbar weinkeller
  weinlokal weinstube whiskey whisky wine winebar winery
  バー バル パブ *ワインバー* *居酒屋* *酒場* *立ち飲み* *立呑* *ビール* *ビアホール* *スナック* *酒吧* *酒馆* *酒廊*
  *啤酒* *精酿* *クラブ *ラウンジ* *吧 *stübl
  바 펍 *술집* *포차* *주점* *호프* *맥주* *와인바* *이자카야*`;

const LODGINGS = `
  agriturismo albergo albergue alojamento apartamento aparthotel apartment appartement appartment auberge_de_jeunesse
  b&b backpacker bed_breakfast bnb boarding_house campground camping campingplatz campsite chambres_d_hotes
  ferienhaus ferienwohnung gastehaus gasthof gite guest_house guest_rooms guesthouse *herberge homestay hospedaria
  hostal *hostel *hotel hotell inn lodge motel ostello parador pensao pension pensione posada pousada residence
  residencia residencial resort rooms ryokan suites youth_hostel
  *ホテル* *ホステル* *旅館* *民宿* *ゲストハウス* イン *酒店* *宾馆* *賓館* *旅馆* *旅店* *旅舍* *旅社* *客栈*
  *招待所* *公寓* *度假村*
  *호텔* *모텔* *호스텔* *게스트하우스* *펜션* *리조트* *민박*`;

const SHOPS = `
  abbigliamento alimentari antiquariat antiquites apotheke apparel *baumarkt bijouterie bioladen biomarkt blumenladen
  books bookseller bookshop bookstore boucherie boutique boutiques buchhandlung buchladen calzature carniceria
  cartoleria caviste centre_commercial centro_comercial centro_commerciale charcutaria chocolatier confiserie
  convenience department_store drogaria drogerie drugstore emporium epicerie erboristeria farmacia ferramenta
  ferreteria fleischerei flohmarkt florista floristeria fromagerie frutaria fruteria garrafeira getranke gioielleria
  grocery *handlung hipermercado hofladen horlogerie hypermarche jeweler jewelers joaillerie joalharia joyeria
  juwelier *kauf kaufhaus laden librairie libreria livraria loja macelleria magasin mall markthalle maroquinerie
  mercearia metzgerei minimarket minimarkt minimercado negozio optica optik ourivesaria outfitters outlet papelaria
  papeleria papeterie parfumerie peixaria perfumaria perfumeria pharmacia pharmacie pharmacy profumeria relojoaria
  retrosaria sapataria shop shopping spati stationery store superette supermarche supermarket *supermarkt
  supermercado supermercato tabacaria tabaccheria talho thrift tienda zapateria
  *ショップ* *ストア* *書店* *百貨店* *商店* *スーパー* *マーケット* *マート *モール *市場* *薬局* *超市* *商场*
  *商場* *商城* *市场* *书店* *百货* *购物* *便利店* *专卖*
  *시장* *마트 *백화점* *서점* *쇼핑* *편의점* *상점* *면세점*`;

const LANDMARKS = `
  abbaye abbazia abbey acueducto alcazar alminhas amphitheatre amusement_park anfiteatro aquarium aqueduct aqueduto
  auditorio auditorium aussichtspunkt *ausstellung basilica basilique battistero belvedere *brunnen *buhne *bunker
  bust buste busto campanile capela capilla cappella castello castelo castillo castle catedral cathedral cathedrale
  cattedrale cenotaph chafariz chapel chapelle chateau chiesa church citadel citadelle city_hall claustro cloister
  cloitre coliseu coliseum concert_hall congregation convento cruzeiro crypt *denkmal dom duomo eglise *ehrenmal
  ermida ermita escultura estatua exhibition farol festung fontaine fontana fortaleza fortress galeria *galerie
  galleria gallery *gedenkkreuz *gedenkort *gedenkstatte *gedenkstein *gedenktafel *gemeinde historic homenagem
  homenaje hommage iglesia igreja *kapelle *kirche *kirchhof *kloster *kulturhaus kunsthalle kunsthaus landmark
  lighthouse lookout *mahnmal mausoleu mausoleum memorial mesquita mezquita mirador miradouro monasterio monastery
  monument monumental monumento moschea moschee mosque mosquee mosteiro *muhle mural muralha muralhas muralla
  music_hall obelisco observatory opera oratoire oratorio overlook padrao palacio palazzo panteon pantheon parish
  paroisse paroquia parrocchia parroquia pelourinho phare philharmonie pinacoteca planetarium *plastik playhouse
  rathaus remparts rovine ruinas *ruine ruins sanctuary santuario *saule *schloss sculpture shrine sinagoga skulptur
  statua statue stele stolperstein symphony *synagoge synagogue tabernacle teatro *tempel tempio temple templo
  *theater theatre theme_park town_hall viewpoint windmill zendo zitadelle zoo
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
  afghan appetit appetito asia asian asiatische assador assiette auberge bacalhau backshop bake baker bangkok basil
  basilico beef bite bocados bocca bombay bowl brasa brazilian breakfast buono burmese butter cajun cantinho canton
  cantonese caribbean chai chef chez chili chilli chinese chinesisches chinois churrasquinho cinnamon comida comptoir
  crab creole cuban cuillere delhi delice delicia delicias delicious delizie dining dish doce doces dolce duck eats
  egg einkehr essen ethiopian feast filipino fisch fish *food forchetta fork forninho fourchette french garfo garlic
  genuss ginger goloso gourmand gourmande greek grelha grelhados griechisch gusto halal hanoi hawaiian *haxe
  himalayan honey hong_kong hunan hungry india indian indisch indische indisches italia italian italiana italiano
  italien italienisch italienisches italienne japanese japonais juice kartoffelhaus korean kosher landhaus lebanese
  lecker leitao lemongrass libanais lobster locanda lunch maharaja mamma mandarin mangia mango manjar mariscos
  marmite mediterranean mesa mexican mexicana napoli nepal nepalese nonna olio olive organic_kitchen oven pain
  pakistani paladar pane panela pao peixe peking pepper persian peruvian pesce petisco piatto plate pomodoro pork
  potager prato punjab ribs rice sabor sabores saffron saigon salt sapore sapori sardinha saveur schmaus shanghai
  siam sichuan sicilia smoothie sopa spezialitaten spice spicy spoon *stubchen *stube sugar supper sweet szechuan
  table tacho taiwan taj taste tasty tavola tea tempero tibetan toast tortas toscana trattorie turkische turkish
  vegetarian vegetariano veggie vesuvio viet vietnam vietnamese vietnamesische wings yogurt yum yummy zum
  *亭 *軒 *轩 *庵 *屋 *家 *苑 *楼 *坊 *処 *焼 *飯 *肉* *味* *食* *豚* *鶏* *魚* *辣* *厨* *餐* *茶* *イタリアン*
  *フレンチ* *ハンバーグ* *グリル* *チキン* *デリ *パン doçaria *ごはん* *ご飯* *膳* *味噌* *海鮮* *牛* *龍 *菜*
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
