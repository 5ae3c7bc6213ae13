// Each entry is `English name=Spanish name|alias|alias`, and semicolons separate entries. The Spanish name is omitted
// where it is the same. An alias that starts with `#` is a postal code, which counts only after another name.
// Places whose clocks follow the same current rules share one IANA identifier.

export const ZONE_NAMES: Record<string, string> = {
  UTC: 'UTC|universal time|coordinated universal time|zulu|tiempo universal|hora universal;GMT|Greenwich|Greenwich mean time',
  'America/Halifax': 'Atlantic Time=la zona del Atlántico|atlantic|AST|ADT|Atlántico',
  'America/New_York':
    'Eastern Time=la zona del Este|eastern|eastern standard|eastern daylight|east coast|EST|EDT|ET|este|costa este|oriental',
  'America/Chicago':
    'Central Time=la zona central|central|central standard|central daylight|midwest|CST|CDT|CT|centro|medio oeste',
  'America/Denver': 'Mountain Time=la zona de la Montaña|mountain|mountain standard|mountain daylight|MST|MDT|montaña',
  'America/Los_Angeles':
    'Pacific Time=la zona del Pacífico|pacific|pacific standard|pacific daylight|west coast|PST|PDT|PT|Pacífico|costa oeste',
  'Europe/London': 'UK time=la zona británica|BST|british summer time',
  'Europe/Paris': 'Central European Time=Europa Central|central european|central Europe|CET|CEST',
  'Europe/Athens': 'Eastern European Time=Europa Oriental|eastern european|EET|EEST|Europa del Este',
  'Asia/Kolkata': 'India Standard Time=la zona de la India|IST',
  'Asia/Tokyo': 'Japan Standard Time=la zona de Japón|JST',
  'Australia/Sydney': 'Australian Eastern Time=el este de Australia|AEST|AEDT',
};

export const PLACE_NAMES: Record<string, string> = {
  'Pacific/Honolulu': 'Honolulu=Honolulú;Hawaii=Hawái|hawaiian|HST|#hi;Maui',
  'America/Anchorage': 'Anchorage;Alaska|alaskan|#ak;Juneau',
  'America/Los_Angeles':
    'Los Angeles=Los Ángeles|LA;San Francisco|SF;San Diego;Sacramento;Oakland;Hollywood;Seattle;Portland;Las Vegas|Vegas;Reno;' +
    'California|#ca;Nevada|#nv;Oregon=Oregón|#or;Washington State=el estado de Washington|#wa|#washington',
  'America/Phoenix': 'Phoenix;Tucson;Arizona|#az',
  'America/Denver':
    'Denver;Salt Lake City;Albuquerque;Boise;El Paso;Colorado|#co;Utah|#ut;Montana|#mt;Wyoming|#wy;Idaho|#id;New Mexico=Nuevo México|#nm',
  'America/Chicago':
    'Chicago;Houston;Dallas;Austin;San Antonio;New Orleans=Nueva Orleans;Minneapolis;Nashville;Memphis;Milwaukee;Kansas City;' +
    'St. Louis|Saint Louis;Omaha;Pensacola;Illinois|#il;Alabama|#al;Arkansas|#ar;Iowa|#ia;Kansas|#ks;Louisiana=Luisiana|#la;' +
    'Minnesota|#mn;Mississippi=Misisipi|#ms;Missouri=Misuri|#mo;Nebraska|#ne;Oklahoma|#ok;Tennessee|#tn;Wisconsin|#wi;' +
    'North Dakota=Dakota del Norte|#nd;South Dakota=Dakota del Sur|#sd',
  'America/New_York':
    'New York=Nueva York|NYC|NY|Manhattan|Brooklyn;Washington, D.C.=Washington D. C.|Washington|DC;Boston;Miami;Orlando;Tampa;Atlanta;' +
    'Philadelphia=Filadelfia|Philly;Detroit;Baltimore;Pittsburgh;Charlotte;Cleveland;Cincinnati;Columbus;Indianapolis=Indianápolis;' +
    'Louisville;Jacksonville;New England=Nueva Inglaterra;Connecticut|#ct;Delaware|#de;Georgia (US)=Georgia (EE. UU.)|Georgia|#ga;Indiana|#in;' +
    'Kentucky|#ky;Maine|#me;Maryland|#md;Massachusetts|#ma;Michigan=Míchigan|#mi;New Hampshire|#nh;New Jersey=Nueva Jersey|#nj;' +
    'North Carolina=Carolina del Norte|#nc;South Carolina=Carolina del Sur|#sc;Ohio|#oh;Pennsylvania=Pensilvania|#pa;' +
    'Rhode Island|#ri;Vermont|#vt;Virginia|#va;West Virginia=Virginia Occidental|#wv',
  'America/Vancouver': 'Vancouver;British Columbia=Columbia Británica|#bc',
  'America/Edmonton': 'Calgary;Edmonton;Alberta',
  'America/Regina': 'Regina;Saskatchewan',
  'America/Winnipeg': 'Winnipeg;Manitoba',
  'America/Toronto': 'Toronto;Ottawa;Montreal;Quebec;Ontario',
  'America/Halifax': 'Halifax;Nova Scotia=Nueva Escocia;Bermuda=Bermudas',
  'America/St_Johns': 'Newfoundland=Terranova',
  'America/Nuuk': 'Greenland=Groenlandia',
  'America/Tijuana': 'Tijuana;Mexicali;Baja California',
  'America/Hermosillo': 'Hermosillo;Sonora;Sinaloa;Mazatlán;Los Cabos|Cabo San Lucas;Baja California Sur',
  'America/Mexico_City':
    'Mexico City=Ciudad de México|CDMX|México DF|DF;Guadalajara;Monterrey;Puebla;Acapulco;Oaxaca;Veracruz;Querétaro;Jalisco;Yucatán',
  'America/Cancun': 'Cancún;Quintana Roo;Playa del Carmen',
  'America/Guatemala':
    'Guatemala;El Salvador;San Salvador;Honduras;Tegucigalpa;Nicaragua;Managua;Costa Rica;Belize=Belice',
  'America/Panama': 'Panama=Panamá;Jamaica;Kingston',
  'America/Havana': 'Havana=La Habana|Habana;Cuba',
  'America/Nassau': 'the Bahamas=Bahamas;Haiti=Haití',
  'America/Puerto_Rico':
    'Puerto Rico|#pr;San Juan;the Dominican Republic=República Dominicana;Santo Domingo;Punta Cana;Barbados;Aruba;Trinidad and Tobago=Trinidad y Tobago',
  'America/Bogota': 'Bogotá;Colombia|colombian|colombiana;Medellín;Cali;Barranquilla;Cartagena de Indias',
  'America/Caracas': 'Caracas;Venezuela|venezolana;Maracaibo',
  'America/Guayaquil': 'Quito;Guayaquil;Ecuador',
  'America/Lima': 'Lima;Peru=Perú|peruvian|peruana;Cusco|Cuzco',
  'America/La_Paz': 'La Paz;Bolivia;Santa Cruz de la Sierra',
  'America/Santiago': 'Santiago=Santiago de Chile;Chile|chilena;Valparaíso',
  'America/Asuncion': 'Asunción;Paraguay',
  'America/Montevideo': 'Montevideo;Uruguay',
  'America/Argentina/Buenos_Aires': 'Buenos Aires;Argentina;Rosario;Mendoza',
  'America/Sao_Paulo': 'São Paulo|San Pablo;Rio de Janeiro=Río de Janeiro|Rio;Brasília=Brasilia',
  'America/Manaus': 'Manaus=Manaos',
  'Atlantic/Reykjavik': 'Reykjavik=Reikiavik;Iceland=Islandia',
  'Atlantic/Azores': 'the Azores=las Azores',
  'Atlantic/Canary':
    'the Canary Islands=Canarias|Islas Canarias|canaria;Tenerife;Gran Canaria;Las Palmas;Lanzarote;Fuerteventura;La Palma',
  'Europe/London':
    'London=Londres;the United Kingdom=Reino Unido|UK|Britain|Great Britain|british|Gran Bretaña;England=Inglaterra;Scotland=Escocia;' +
    'Wales=Gales;Northern Ireland=Irlanda del Norte;Manchester=Mánchester;Liverpool;Birmingham;Edinburgh=Edimburgo;Glasgow;Cardiff;Belfast',
  'Europe/Dublin': 'Dublin=Dublín;Ireland=Irlanda',
  'Europe/Lisbon': 'Lisbon=Lisboa;Porto=Oporto;Madeira',
  'Europe/Madrid':
    'Madrid|peninsular;Barcelona;Valencia;Seville=Sevilla;Zaragoza;Málaga;Bilbao;Granada;Murcia;Alicante;Valladolid;Vigo;Gijón;Oviedo;Santander;' +
    'Pamplona;Salamanca;Toledo;Cádiz;Córdoba (Spain)=Córdoba (España)|Córdoba;San Sebastián;A Coruña|Coruña;Santiago de Compostela;Mallorca|Majorca;Ibiza;' +
    'the Balearic Islands=Baleares;Catalonia=Cataluña;Galicia;Andalusia=Andalucía;Asturias;the Basque Country=el País Vasco;Ceuta;Melilla;Andorra;Gibraltar',
  'Europe/Paris': 'Paris=París;France=Francia|french;Lyon;Marseille=Marsella;Monaco=Mónaco',
  'Europe/Brussels':
    'Brussels=Bruselas;Belgium=Bélgica;Amsterdam=Ámsterdam;the Netherlands=Países Bajos|Holland|Holanda;Luxembourg=Luxemburgo',
  'Europe/Berlin':
    'Berlin=Berlín;Germany=Alemania|german;Munich=Múnich;Frankfurt=Fráncfort;Hamburg=Hamburgo;Copenhagen=Copenhague;Denmark=Dinamarca;' +
    'Oslo;Norway=Noruega;Stockholm=Estocolmo;Sweden=Suecia',
  'Europe/Zurich': 'Zurich=Zúrich;Geneva=Ginebra;Switzerland=Suiza',
  'Europe/Rome':
    'Rome=Roma;Italy=Italia|italian;Milan=Milán;Venice=Venecia;Florence=Florencia;Naples=Nápoles;the Vatican=el Vaticano;Malta',
  'Europe/Vienna':
    'Vienna=Viena;Austria;Prague=Praga;Czechia=Chequia|Czech Republic|República Checa;Slovakia=Eslovaquia;Budapest;Hungary=Hungría',
  'Europe/Warsaw': 'Warsaw=Varsovia;Poland=Polonia;Krakow=Cracovia',
  'Europe/Belgrade': 'Belgrade=Belgrado;Serbia;Croatia=Croacia;Zagreb;Slovenia=Eslovenia;Bosnia;Montenegro;Albania',
  'Europe/Athens': 'Athens=Atenas;Greece=Grecia;Bucharest=Bucarest;Romania=Rumanía;Sofia=Sofía;Bulgaria;Cyprus=Chipre',
  'Europe/Helsinki': 'Helsinki;Finland=Finlandia;Estonia;Tallinn=Tallin;Latvia=Letonia;Riga;Lithuania=Lituania',
  // Android 12 predates the identifier Europe/Kyiv.
  'Europe/Kiev': 'Kyiv=Kiev;Ukraine=Ucrania',
  'Europe/Minsk': 'Minsk;Belarus=Bielorrusia',
  'Europe/Istanbul': 'Istanbul=Estambul;Türkiye=Turquía|Turkey;Ankara',
  'Europe/Moscow': 'Moscow=Moscú;Saint Petersburg=San Petersburgo|St Petersburg',
  'Asia/Yekaterinburg': 'Yekaterinburg=Ekaterimburgo',
  'Asia/Novosibirsk': 'Novosibirsk',
  'Asia/Vladivostok': 'Vladivostok',
  'Africa/Casablanca': 'Casablanca;Morocco=Marruecos;Rabat;Marrakesh=Marrakech',
  'Africa/Abidjan': 'Accra=Acra;Ghana;Dakar;Senegal;Ivory Coast=Costa de Marfil;Mali=Malí',
  'Africa/Algiers': 'Algiers=Argel;Algeria=Argelia;Tunisia=Túnez',
  'Africa/Lagos': 'Lagos;Nigeria;Cameroon=Camerún;Angola;Kinshasa;Equatorial Guinea=Guinea Ecuatorial',
  'Africa/Tripoli': 'Libya=Libia',
  'Africa/Cairo': 'Cairo=El Cairo;Egypt=Egipto',
  'Africa/Johannesburg':
    'Johannesburg=Johannesburgo;Cape Town=Ciudad del Cabo;South Africa=Sudáfrica;Zimbabwe=Zimbabue;Zambia;Mozambique;Botswana=Botsuana;Rwanda=Ruanda;Sudan=Sudán',
  'Africa/Nairobi': 'Nairobi;Kenya=Kenia;Ethiopia=Etiopía;Addis Ababa=Adís Abeba;Tanzania;Uganda;Somalia;Madagascar',
  'Asia/Jerusalem': 'Jerusalem=Jerusalén;Tel Aviv;Israel',
  'Asia/Gaza': 'Gaza;Palestine=Palestina',
  'Asia/Beirut': 'Beirut;Lebanon=Líbano',
  'Asia/Amman': 'Amman=Amán;Jordan=Jordania;Syria=Siria',
  'Asia/Riyadh':
    'Riyadh=Riad;Saudi Arabia=Arabia Saudí|Arabia Saudita;Mecca=La Meca;Kuwait;Doha;Qatar=Catar;Bahrain=Baréin;Baghdad=Bagdad;Iraq=Irak;Yemen',
  'Asia/Tehran': 'Tehran=Teherán;Iran=Irán',
  'Asia/Dubai':
    'Dubai=Dubái;Abu Dhabi=Abu Dabi;the United Arab Emirates=Emiratos Árabes Unidos|UAE|Emiratos|Emiratos Árabes;Oman=Omán',
  'Asia/Tbilisi': 'Tbilisi=Tiflis|Tbilisi Georgia|Tiflis Georgia;Armenia;Baku=Bakú;Azerbaijan=Azerbaiyán',
  'Asia/Kabul': 'Kabul;Afghanistan=Afganistán',
  'Asia/Karachi': 'Karachi;Islamabad;Lahore;Pakistan=Pakistán;Uzbekistan=Uzbekistán;the Maldives=Maldivas',
  'Asia/Almaty': 'Almaty;Kazakhstan=Kazajistán',
  'Asia/Kolkata':
    'New Delhi=Nueva Delhi|Delhi;India|indian;Mumbai=Bombay;Bengaluru=Bangalore;Kolkata=Calcuta|Calcutta;Chennai;Hyderabad;Pune;Sri Lanka',
  'Asia/Kathmandu': 'Kathmandu=Katmandú;Nepal',
  'Asia/Dhaka': 'Dhaka=Daca;Bangladesh=Bangladés',
  'Asia/Yangon': 'Yangon=Rangún;Myanmar=Birmania|Burma',
  'Asia/Bangkok':
    'Bangkok;Thailand=Tailandia;Hanoi=Hanói;Ho Chi Minh City=Ho Chi Minh|Saigon;Vietnam;Cambodia=Camboya;Laos',
  'Asia/Jakarta': 'Jakarta=Yakarta',
  'Asia/Makassar': 'Bali',
  'Asia/Jayapura': 'Jayapura',
  'Asia/Singapore': 'Singapore=Singapur;Kuala Lumpur;Malaysia=Malasia',
  'Asia/Manila': 'Manila;the Philippines=Filipinas',
  'Asia/Shanghai':
    'Beijing=Pekín|Peking;Shanghai=Shanghái;China|chinese;Shenzhen;Guangzhou=Cantón;Hong Kong|Hongkong;Macau=Macao',
  'Asia/Taipei': 'Taipei=Taipéi;Taiwan=Taiwán',
  'Asia/Ulaanbaatar': 'Ulaanbaatar=Ulán Bator;Mongolia',
  'Asia/Seoul': 'Seoul=Seúl;South Korea=Corea del Sur|Korea|Corea',
  'Asia/Pyongyang': 'Pyongyang=Pionyang;North Korea=Corea del Norte',
  'Asia/Tokyo': 'Tokyo=Tokio;Japan=Japón|japanese;Osaka;Kyoto=Kioto',
  'Australia/Perth': 'Perth;Western Australia=Australia Occidental',
  'Australia/Darwin': 'Darwin',
  'Australia/Adelaide': 'Adelaide=Adelaida;South Australia=Australia Meridional',
  'Australia/Brisbane': 'Brisbane;Queensland',
  'Australia/Sydney': 'Sydney=Sídney;Melbourne;Canberra;New South Wales=Nueva Gales del Sur;Tasmania',
  'Pacific/Guam': 'Guam;Papua New Guinea=Papúa Nueva Guinea',
  'Pacific/Fiji': 'Fiji=Fiyi',
  'Pacific/Auckland': 'Auckland;Wellington;New Zealand=Nueva Zelanda|Nueva Zelandia',
  'Pacific/Tahiti': 'Tahiti=Tahití',
};

/** Regions with several time zones, each with the English name of one place per zone, most populous first. */
export const MULTI_ZONE_REGIONS: Record<string, string> = {
  'the United States=Estados Unidos|USA|US|America|United States of America|EE UU|EEUU':
    'New York;Chicago;Los Angeles;Denver;Phoenix;Anchorage;Honolulu',
  'Texas|Tejas|#tx': 'Houston;El Paso',
  'Florida|#fl': 'Miami;Pensacola',
  'Canada=Canadá': 'Toronto;Vancouver;Calgary;Winnipeg;Halifax;Regina;Newfoundland',
  'Mexico=México|Méjico|mexicana': 'Mexico City;Hermosillo;Tijuana;Cancún',
  'Brazil=Brasil': 'São Paulo;Manaus',
  'Spain=España|spanish|española': 'Madrid;Canary Islands',
  Portugal: 'Lisbon;Azores',
  'Russia=Rusia': 'Moscow;Yekaterinburg;Novosibirsk;Vladivostok',
  Indonesia: 'Jakarta;Bali;Jayapura',
  Australia: 'Sydney;Brisbane;Perth;Adelaide;Darwin',
};
