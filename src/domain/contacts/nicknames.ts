/** A given name or title, then its short forms and irregular spellings, without diacritics. */
const NAME_FORMS = `
  abigail abby, albert al bert, alexander alex xander, alexandra alex lexi, amanda mandy, andrew andy drew,
  anthony tony, barbara barb, benjamin ben benny, catherine cathy cat kate, charles charlie chuck,
  christina chris tina, christine chris, christopher chris, cynthia cindy, daniel dan danny dani, david dave davey,
  deborah deb debbie, donald don, dorothy dot dottie, douglas doug, edward ed eddie ted, eleanor ellie,
  elizabeth liz lizzie beth betty, frederick fred freddie, gabriel gabe gabi, gregory greg, henry hank harry,
  jacob jake, jacqueline jackie, james jim jimmy jamie, jeffrey jeff, jennifer jen jenny, jessica jess jessie,
  john johnny jack, jonathan jon, joseph joe joey, joshua josh, judith judy, katherine kate katie kathy,
  kathleen kathy, kenneth ken kenny, kimberly kim, lawrence larry, leonard leo lenny, margaret maggie meg peggy,
  matthew matt, megan meg, melissa mel, michael mike mikey mick, nathan nate, nathaniel nate, nicholas nick,
  nicole nikki, oliver ollie, olivia liv, pamela pam, patricia pat patty trish patri, patrick pat, peter pete,
  philip phil, raymond ray, rebecca becky becca, richard rick rich dick, robert bob bobby rob robbie, ronald ron,
  samantha sam, samuel sam sammy samu, stephanie steph, stephen steve, steven steve, susan sue susie,
  theodore theo ted, thomas tom tommy, timothy tim, victoria vicky tori, vincent vince,
  william will bill billy, zachary zach zack,
  alberto beto berto, alejandra ale, alejandro alex ale jandro, antonio toni tono, beatriz bea, carolina caro carol,
  concepcion concha conchi, consuelo chelo, cristina cris, daniela dani, dolores lola loli, eduardo edu lalo,
  enrique quique kike, federico fede, fernanda fer, fernando fer nando, francisca paqui paca,
  francisco paco pancho fran curro, gabriela gabi gaby, graciela chela, gregorio goyo, guadalupe lupe lupita,
  guillermo guille memo, ignacio nacho, inmaculada inma, isabel isa chabela, javier javi, jesus chus chuy chucho,
  joaquin quino ximo, jose pepe, josefa pepa pepi, leticia leti, lucia luci, luis lucho, manuel manolo manu,
  margarita marga, mercedes merche meche, montserrat montse, natalia nati, nicolas nico, pilar pili, rafael rafa,
  ramon moncho, roberto beto rober, rosario charo, salvador salva chava, santiago santi, sebastian sebas,
  sergio checo, sofia sofi, susana susi, teresa tere, veronica vero, vicente chente,
  jose_maria chema, juan_jose juanjo, juan_manuel juanma, juan_carlos juanca, luis_miguel luismi,
  maria_isabel maribel, maria_teresa maite, maria_jose majo, maria_luisa marisa, maria_carmen mamen maricarmen,
  lee li leigh, zoe zoey zoie, hugh hue, ian ean, leah lia, maya maia, home casa, work trabajo, office oficina,
  doctor dr, doctora dra, mister mr, senor sr, senora sra, professor prof, profesor profe`;

const alternativesByName = new Map<string, string[]>();
for (const row of NAME_FORMS.split(',')) {
  const forms = row
    .trim()
    .split(' ')
    .map(form => form.replace('_', ' '));
  for (const form of forms)
    alternativesByName.set(form, [...(alternativesByName.get(form) ?? []), ...forms.filter(other => other !== form)]);
}

/** Returns each spelling of the folded `words` in which one given name is replaced by another form of it. */
export function listNicknameSpellings(words: readonly string[]): string[] {
  return words.flatMap((word, index) =>
    [word, `${word} ${words[index + 1]}`].flatMap((name, extraWordCount) =>
      (alternativesByName.get(name) ?? []).map(alternative =>
        [...words.slice(0, index), alternative, ...words.slice(index + 1 + extraWordCount)].join(' '),
      ),
    ),
  );
}
