import { parseTradeHashtags } from '../../parseTradeHashtags';

/** The first matching line applies, so specific cues precede general ones. */
export const tradeHashtags = parseTradeHashtags(`
nagel*, nail*: nagelstudio nageldesign nägel maniküre nailart
wimper*, lash*: wimpern wimpernstudio lashes lashartist augenaufschlag
barb*, herrenfris*: barbershop barber herrenfriseur männerfrisuren barberlife
tattoo*, tätow*: tattoostudio tätowierung tattoos tattooart tattooideen
fußpfl*, podolog*: fußpflege fußgesundheit pediküre gesundefüße nagelpflege
florist*, blumen*: floristik blumen blumenladen blumenliebe schnittblumen
imker*, honig*: bienen imkern imkerei honigbienen bienenvolk
wein*, winzer*: wein weinkultur weinliebe winzerhandwerk weinwelt
*brauerei, bier*: brauerei bier bierkultur brauhandwerk braukunst
metzger*, fleischer*: metzgerei fleischerhandwerk fleischerei metzgerhandwerk regional
eis, eisdiele, eiscafe, eismanufaktur: eisdiele eis gelato eisliebe eiszeit
*torte*: torten tortendesign konditorei tortenliebe tortenkunst
catering*, partyservice: catering partyservice eventcatering buffet gutesessen
foodtruck, imbiss, döner*: streetfood imbiss gutesessen foodie mittagspause
bar, cocktail*, kneipe: barkultur drinks ausgehen tresen feierabend
*hofladen, *bauernhof, biohof, obst*, landwirt*: landwirtschaft bauernhof landleben regional hofleben
bioladen, unverpackt*, feinkost*: lokaleinkaufen lebensmittel bewussteinkaufen einzelhandel genuss
*tischler*, *schreiner*: handwerk holzhandwerk möbelbau holz holzbearbeitung
sanitär*, heizung*, klempner*, installat*, shk: shk handwerk haustechnik heizung sanitär
elektr*: elektrotechnik handwerk elektrohandwerk elektroinstallation strom
solar*, photovoltaik*: photovoltaik solarenergie solaranlage energiewende solarstrom
dachdeck*, zimmer*: handwerk dach baustelle bauhandwerk dachbau
maler, malerbetrieb, malermeister*: malerhandwerk handwerk malerarbeiten renovieren wandgestaltung
fliesen*: fliesen handwerk fliesenleger renovieren fliesendesign
*gartenbau, galabau, *landschaftsbau, gartenpflege: galabau garten gartengestaltung gartenbau gartenideen
*reinigung*, putz*: reinigung sauberkeit reinigungsservice dienstleistung sauber
*fahrrad*, *bike*, zweirad*, radladen: fahrrad radfahren fahrradliebe zweirad bikelife
fahrschul*, fahrlehr*: fahrschule führerschein fahrenlernen fahrstunde fahrausbildung
kfz*, auto, autowerkstatt, autohaus, reifen*: kfz auto autoservice kfzwerkstatt werkstattalltag
second*, vintage*: secondhand vintage preloved secondhandliebe fundstücke
*schneider*: schneiderei nähen schneiderhandwerk handwerk nähatelier
*schmuck*, goldschmied*: schmuck schmuckdesign schmuckstück schmuckliebe accessoires
kerze*: kerzen kerzenliebe kerzenlicht kerzendeko wohndeko
*seife*: seife naturseife seifenliebe seifenmanufaktur körperpflege
tierarzt*, tierklinik: tiermedizin tierarztpraxis tiergesundheit haustiere praxisalltag
tierheim, tierschutz*: tierschutz tierheim tierhilfe tierheimtiere tierliebe
reit*, pferd*: pferde reiten stallleben pferdeliebe reitstall
physio*, osteopath*: gesundheit therapie bewegung praxisalltag beweglichkeit
*massage*, wellness*: massage wellness entspannung auszeit wohlbefinden
zahn*: zahnmedizin zahngesundheit zahnarztpraxis zähne praxisalltag
hebamme*, doula: schwangerschaft geburt wochenbett elternwerden baby
apotheke*: apotheke gesundheit apothekevorort pharmazie apothekenalltag
*optik*: augenoptik brille brillen gutsehen brillenmode
ernährung*: ernährung ernährungsberatung bewusstessen ernährungswissen essalltag
pilates*: pilates pilatestraining bewegung körpergefühl pilatesliebe
lauf*, running: laufen lauftraining laufliebe running laufsport
tanz*, ballett*: tanzen tanzschule tanz tanzunterricht tanzliebe
fußball*, handball*, sportverein: verein vereinsleben sport amateursport teamgeist
musikschule, gitarre*, klavier*, gesang*: musik musikunterricht musizieren musikschule musiklernen
*musik*, *band, chor, dj, sänger*: musik livemusik musikliebe musikmachen musikszene
*podcast*: podcast podcastdeutsch podcasts podcasttipp podcastliebe
gam*, *stream*: gaming gamingdeutschland zocken videospiele gamer
*nachhilfe*, lern*, sprach*: lernen bildung unterricht lerntipps lernerfolg
autor, autorin, verlag: bücher schreiben autorenleben bookstagram lesen
ferien*, *hotel*, pension: unterkunft urlaub kurzurlaub auszeit gastgeber
hochzeit*, braut*: hochzeit heiraten hochzeitsplanung hochzeitsideen brautpaar
steuer*, buchhalt*: steuern buchhaltung steuerkanzlei finanzen steuerrecht
finanz*, versicherung*: finanzen vorsorge finanzwissen finanzplanung geld
*anwalt*, kanzlei: recht kanzlei rechtsberatung jura kanzleialltag
grafik*, webdesign*: design gestaltung grafikdesign designstudio kreativbranche
it, software*, edv: digitalisierung software technologie tech informatik
bestatt*, trauer*: bestattung abschied trauer erinnerung trauerkultur
polster*, sattler*: polsterei handwerk polstern möbelstoffe ausaltmachneu
schuhmach*, schuster*: schuhmacherei schuhreparatur handwerk schuhe reparieren
kita, kindergarten, tagesmutter, *tagespflege, erzieher*: kitaalltag kinder kinderbetreuung pädagogik kindheit
logopäd*, ergother*, heilprakt*: therapie praxisalltag gesundheit therapiealltag praxis
psych*, *therapeut*: therapie mentalegesundheit psychologie selbstfürsorge praxisalltag
käse*, *käserei, molkerei: käse käseliebe käsehandwerk genuss regional
tee*: tee teezeit teeliebe teegenuss teekultur
kletter*, boulder*: klettern bouldern kletterhalle klettersport boulderliebe
kampfsport*, box*, kickbox*, karate*, judo*: kampfsport training kampfkunst sport disziplin
schwimm*: schwimmen schwimmkurs schwimmenlernen schwimmbad wassersport
*theater*, *kino, museum, *galerie: kultur kulturtipp kunstundkultur kulturleben ausgehen
architekt*: architektur bauen planung baukultur entwurf
woll*, stoff*, strick*, häkel*: handarbeit selbermachen diy kreativsein handgemacht
wander*, berg*, outdoor*, camp*, van*: draußen natur outdoor unterwegs draußenzeit
*mode, *moden, *boutique, *kleidung*: mode outfit modeliebe outfitideen lieblingsteile
*fotograf*, foto*: fotografie fotografieren fotoliebe momentaufnahme hinterderkamera
*yoga*: yoga yogapraxis yogaliebe achtsamkeit yogazeit
*fitness*, sport*: training fitbleiben sport bewegung trainingsalltag
*bäcker*, *konditor*: backen backhandwerk backstube bäckerhandwerk frischgebacken
*cafe, kaffee*: café kaffee kaffeezeit kaffeepause lieblingscafé
*restaurant, *küche, *rezepte, koch*: gutesessen genuss kulinarik kochen frischgekocht
*kosmetik*, beauty*: kosmetik beautyroutine pflegeroutine selfcare schönheitspflege
hund*, katze*, tier*: haustiere tierliebe vierbeiner tierfreunde lebenmittieren
*friseur*, haar*: friseur haare friseurhandwerk salonalltag frisuren
*keramik*, *töpfer*: keramik töpfern handgemacht keramikliebe kunsthandwerk
*pflanze*, *garten*, *gärtner*: pflanzen gärtnern pflanzenliebe grünerdaumen pflanzenwelt
*reise*: reisen unterwegs reiselust fernweh reisemomente
*immobilie*, hausverwalt*: immobilien wohnen immobilie wohnraum immobilienbranche
mama*, papa*, eltern*, familien*: familienleben familienalltag lebenmitkindern elternsein elternalltag
*möbel*, wohn*, deko*, küchen*: einrichtung wohnen wohnideen einrichten zuhause
*buch*, *bücher*: bücher lesen bookstagram buchliebe lesezeit
*marketing*, *agentur, seo: marketing kommunikation agenturleben sichtbarkeit strategie
*coach*: coaching weiterentwicklung klarheit veränderung impulse
*verein, *feuerwehr: ehrenamt gemeinschaft engagement zusammenhalt vereinsleben
*praxis, pflegedienst: gesundheit gesundheitswesen versorgung arbeitsalltag vorort
handwerk*, *bau, schlosser*, schornstein*: handwerk handwerksbetrieb handwerkskunst handwerksalltag vomfach
*werkstatt, *manufaktur, *macher*, glaser*, *schmied*: handwerk werkstatt handarbeit werkstattalltag vomfach
*hof, *zucht, schäfer*: landleben hofleben landwirtschaft regional hofalltag
*laden, *geschäft, *handel, *shop, kiosk: supportyourlocal lokaleinkaufen kauflokal shoplocal vorort
`);
