import { parseTradeProfiles } from '../../parseTradeProfiles';

/**
 * The first matching line applies, so specific cues precede general ones.
 * An audience is in the dative.
 */
export const tradeProfiles = parseTradeProfiles(`
hochzeitsfoto*: hochzeitsfotografie hochzeit hochzeitsfotos heiraten brautpaar: jemandem, der bald heiratet
babyfoto*, familienfoto*, newborn*: familienfotografie fotografie familienfotos familienbilder familienshooting: jemandem mit Kindern
tierfoto*, hundefoto*: tierfotografie fotografie tierfotos tiere hinterderkamera: jemandem, der Tiere liebt
naturfoto*, landschaftsfoto*: naturfotografie fotografie natur naturfotos fotografieren: jemandem, der die Natur liebt
astrofoto*, astronomie: astronomie sternenhimmel nachthimmel sterne weltall: allen Sternguckern
analogfoto*: analogfotografie analog filmfotografie fotografie fotografieren: allen Analogfans
*fotograf*, foto*: fotografie fotografieren fotoliebe fotos fotografieliebe
videograf*, *filmprodukt*, imagefilm*: videoproduktion videografie filmproduktion filmemachen hinterderkamera
nagel*, nail*, maniküre: nägel nageldesign maniküre nagelpflege nails: jemandem, der schöne Nägel liebt
wimper*, lash*: wimpern wimpernstudio lashes lashartist wimpernstyling beauty: jemandem, der schöne Wimpern liebt
permanent make*, microblading: permanentmakeup pmu pmuartist pigmentierung kosmetik
make up, makeup*, visagist*: makeup makeupartist visagistik schminken mua: jemandem, der Make-up liebt
waxing, sugaring, haarentfernung: haarentfernung kosmetik körperpflege kosmetikstudio hautpflege
hundesalon, hundefris*, hundepflege, groom*: hundesalon hundepflege hund fellpflege hundefriseur: einem Hundemenschen
barber*, barbier*, herrenfris*: barbershop barber herrenfriseur friseurhandwerk barberlife barbier: jemandem, der gern zum Barber geht
curly*, locken*: locken naturlocken lockenpflege lockenkopf haare lockenliebe: einem Lockenkopf
*friseur*, *frisör*, coiffeur*, haarstudio: friseur haare friseurhandwerk friseuralltag friseurleben friseursalon
tattoo*, tätow*: tätowierung tattoos tattooart tattoodeutschland tattooliebe: jemandem, der Tattoos liebt
fußpfl*, podolog*: fußpflege fußgesundheit gesundefüße füße fußpflegepraxis
hautpflege*, skincare: hautpflege skincare haut kosmetik hautgesundheit: allen Skincare-Fans
*kosmetik*: kosmetik hautpflege beauty kosmetikstudio selfcare
*florist*, blumen, blumenladen, blumengeschäft, schnittblumen*: floristik blumen blumenliebe floristikhandwerk blumenfreude: jemandem, der Blumen liebt
*imker*, honig*: bienen imkern imkerei honigbienen bienenhaltung imkerleben: allen Bienenfans
weingut, weinbau, winzer*: wein weingut winzer weinbau winzerhandwerk weinkultur: jemandem, der guten Wein liebt
wein, weinhand*, weinbar, weinladen, vinothek, sommeli*: wein weinkultur weinliebe weinwelt weinfreunde: jemandem, der guten Wein liebt
*brauerei, bier, craftbier: brauerei bier bierkultur brauhandwerk braukunst bierliebe: jemandem, der gutes Bier liebt
*brennerei, destill*: brennerei destillerie spirituosen brennkunst handwerk
*metzger*, fleischer*: metzgerei fleischerhandwerk fleischerei metzgerhandwerk metzger handwerk: jemandem, der gutes Essen liebt
fischzucht, fischhand*, fischbude, räucherei: fisch fischhandel fischliebe regional kauflokal: jemandem, der gern Fisch isst
eis, eisdiele, eiscafe, eismanufaktur: eisdiele eis gelato eisliebe eiscafé: jemandem, der Eis liebt
chocolat*, schokolade*, confiserie: chocolaterie schokolade confiserie manufaktur handwerk: einer Naschkatze
*konditor*, patisserie, *torte*: konditorei konditorhandwerk süßes backstube lecker: einer Naschkatze
backblog*, hobbybäcker*: backen backblog selberbacken hobbybäcker backliebe: jemandem, der gern backt
sauerteig*: sauerteig brotbacken backen sauerteigliebe brot: jemandem, der gutes Brot liebt
*bäcker*, *backstube: bäckerei bäckerhandwerk backstube backhandwerk bäcker handwerksbäckerei
*rösterei: kaffeerösterei kaffee rösterei kaffeekultur kaffeeliebe: jemandem, der guten Kaffee liebt
catering*, partyservice: catering partyservice eventcatering cateringservice gastronomie
foodtruck, *imbiss, döner*, würstelstand: streetfood imbiss lecker foodie supportyourlocal: jemandem, der gutes Essen liebt
pizzeria, trattoria, italienisches restaurant: italienischeküche italiener restaurant essengehen genuss: jemandem, der gern italienisch isst
*gasthof, *gasthaus, wirtshaus: gasthaus wirtshaus essengehen wirtshauskultur genuss
^bar, cocktail*, *kneipe: barkultur barleben drinks ausgehen feierabend: jemandem, der gern ausgeht
kochschule, kochkurs*: kochschule kochen kochenlernen küche kulinarik: jemandem, der gern kocht
vegan kochen, vegane rezepte, vegane küche: vegan veganeküche vegankochen pflanzlich vegandeutschland: jemandem, der gern vegan isst
obsthof, obstbau*, mosterei: obstbau obsthof landwirtschaft regional hofleben: allen, die gern regional kaufen
gemüsegärtner*, gemüsebau, solawi: gemüseanbau gemüsebau landwirtschaft regional gärtnerei: allen, die gern regional kaufen
alpaka*: alpaka alpakas alpakahof hofleben landleben alpakaliebe: jemandem, der Alpakas liebt
schäferei, schafzucht: schäferei schafe schafhaltung landwirtschaft landleben: jemandem, der Schafe liebt
*hofladen, bauernhof, biohof, landwirt*, milchvieh*, lohnunternehm*: landwirtschaft bauernhof landleben regional hofleben: jemandem, der das Landleben liebt
unverpackt*, zero waste: unverpackt zerowaste nachhaltigkeit nachhaltigleben wenigermüll: jemandem, der gern Müll vermeidet
bioladen, feinkost*, dorfladen: lokaleinkaufen lebensmittel kauflokal einzelhandel supportyourlocal: allen, die gern regional kaufen
*tischler*, *schreiner*, drechs*: handwerk holzhandwerk holz holzbearbeitung werkstatt holzwerkstatt: jemandem, der Holz liebt
sanitär*, heizung*, klempner*, installat*, shk: shk handwerk haustechnik shkhandwerk anlagenmechaniker sanitär: jemandem mit eigenem Haus
solar*, photovoltaik*: photovoltaik solarenergie solar energiewende solartechnik: jemandem mit eigenem Haus
elektrik*, elektro, elektrotechnik, elektroinstall*, elektrobetrieb: elektrotechnik handwerk elektrohandwerk elektriker elektro: jemandem, der baut oder renoviert
energieberat*: energieberatung energieeffizienz energie energiewende gebäude: jemandem mit eigenem Haus
dachdeck*: dachdecker handwerk dachdeckerhandwerk dach bauhandwerk: jemandem mit eigenem Haus
zimmerei, zimmerer, holzbau: zimmerei holzbau handwerk zimmerer bauhandwerk: jemandem, der baut oder renoviert
maler, malerbetrieb, malermeister*: malerhandwerk handwerk malerbetrieb maler malerarbeiten: jemandem, der baut oder renoviert
fliesen*: fliesen handwerk fliesenleger fliesenhandwerk bauhandwerk: jemandem, der baut oder renoviert
parkett*, bodenleger*: bodenleger handwerk bodenbelag parkettleger innenausbau: jemandem, der baut oder renoviert
schornsteinfeg*, kaminkehr*: schornsteinfeger handwerk schornsteinfegerhandwerk kaminkehrer handwerksalltag: jemandem mit eigenem Haus
metallbau, schlosser*, kunstschmied*: metallbau metallhandwerk handwerk metall werkstatt: jemandem, der gutes Handwerk liebt
steinmetz*: steinmetz naturstein handwerk steinmetzhandwerk stein
baumpfleg*, forst*: bäume baumpflege forst arbeitimgrünen grünebranche: jemandem, der Bäume liebt
*gartenbau, galabau, *landschaftsbau, gartenpflege: galabau garten landschaftsbau gartenbau landschaftsgärtner: jemandem mit Garten
wäscherei, waschsalon, textilreinigung: wäscherei textilpflege wäsche dienstleistung wäschepflege
*reinigung*, putzfirma, putzhilfe: reinigung sauberkeit reinigungsservice dienstleistung reinigungsfirma
umzug*: umzug umzugsunternehmen umzugsservice umziehen möbeltransport: jemandem, der bald umzieht
taxi*, fahrdienst: fahrdienst personenbeförderung mobilität unterwegs fahrservice
lkw*, spedition: lkw spedition logistik transport berufskraftfahrer
*hotel, hotel*, pension, hostel: unterkunft gastgeber hotellerie gastgewerbe tourismus: jemandem, der urlaubsreif ist
ferienwohnung*, ferienhaus, ferienhof: ferienunterkunft unterkunft gastgeber urlaub tourismus: jemandem, der urlaubsreif ist
campingplatz, glamping*: camping campingplatz campen campingleben gastgeber: allen Campingfans
*fahrrad*, *bike*, zweirad*, radladen, radreise*, radsport, radfahren, rennrad*, mtb: fahrrad radfahren fahrradliebe radeln radliebe: jemandem, der gern Rad fährt
motorrad*: motorrad motorradfahren zweirad motorradliebe biker: jemandem, der Motorrad fährt
fahrschul*, fahrlehr*: fahrschule führerschein fahrenlernen fahrschulalltag fahrausbildung fahrlehrer: jemandem, der fahren lernt
kfz*, autowerkstatt, autohaus, reifen*, fahrzeug*: kfz auto autoservice werkstattalltag autowerkstatt: jemandem mit Auto
vintage möbel, möbel aufarbeiten, antiquität*: vintagemöbel möbel altemöbel einrichtung möbelliebe: jemandem, der alte Möbel liebt
second*, vintage*, trödel*: secondhand preloved secondhandliebe auszweiterhand nachhaltigkeit: jemandem, der Secondhand liebt
brautmode*: brautmode braut brautmodengeschäft hochzeitsmode brautladen: jemandem, der bald heiratet
dirndl*, tracht*: tracht trachtenmode trachten tradition trachtenliebe: jemandem, der Tracht liebt
*schneider*, maßatelier: schneiderei nähen schneiderhandwerk handwerk nähatelier
nähen, schnittmuster, nähcafe: nähen handarbeit nähliebe selbstgenäht nähenisttoll: jemandem, der gern näht
goldschmied*: goldschmiede schmuck goldschmiedehandwerk handwerk schmuckdesign: jemandem, der Schmuck liebt
uhrmach*, uhren*: uhren uhrmacher uhrmacherhandwerk uhrenliebe handwerk: jemandem, der Uhren liebt
*schmuck*, juwelier*: schmuck schmuckdesign schmuckliebe accessoires schmucklabel: jemandem, der Schmuck liebt
kerze*: kerzen kerzenliebe kerzenmanufaktur handgemacht manufaktur: jemandem, der Kerzen liebt
*seife*: seife naturseife seifenliebe seifenmanufaktur handgemacht
leder*: lederhandwerk leder lederwaren handarbeit handwerk: jemandem, der gutes Handwerk liebt
*keramik*, *töpfer*: keramik töpfern handgemacht töpferei kunsthandwerk keramikliebe: jemandem, der Keramik liebt
*lettering, kalligra*, papeterie: lettering papeterie schriftkunst papierliebe handgemacht
häkel*, amigurumi: häkeln handarbeit häkelliebe wolle gehäkelt: jemandem, der Gehäkeltes liebt
stricken, *wolle, wollladen: wolle handarbeit stricken wollliebe gestrickt: jemandem, der Gestricktes liebt
makramee: makramee handarbeit handgemacht makrameeliebe knüpfen
aquarell*: aquarell aquarellmalerei kunst malen malerei
illustrat*, comiczeich*: illustration zeichnen kunst illustratorenleben kreativarbeit
*malerei: malerei kunst malen atelier künstlerleben
tierarzt*, tierärzt*, tierklinik, kleintierpraxis: tiermedizin tierarztpraxis tiergesundheit tierarzt praxisalltag
tierheim, *tierschutz*, gnadenhof, katzenhilfe, wildvogelhilfe: tierschutz tierhilfe tiere tierliebe tierwohl: jemandem mit Herz für Tiere
hundeschule, hundetrain*: hundeschule hundetraining hund hundeerziehung lebenmithund hundetrainer: einem Hundemenschen
reit*, pferd*, pony*, huf*: pferde stallleben pferdeliebe stallalltag pferdemenschen: einem Pferdemenschen
hund und katze, tierbetreuung, tierbedarf, tierpension: haustiere tierliebe vierbeiner tierfreunde lebenmittieren
hund*, dackel*, gassi*: hund hunde lebenmithund hundeliebe hundemenschen hundeleben: einem Hundemenschen
katze*: katze katzen lebenmitkatzen katzenliebe katzenmenschen katzenleben: einem Katzenmenschen
aquarist*: aquaristik aquarium aquarianer unterwasserwelt aquaristikdeutschland: jemandem mit Aquarium
hühner*: hühner hühnerhaltung hühnerliebe landleben geflügel: jemandem, der Hühner liebt
papagei*, *sittich*, vogel*, vögel: vögel vogelliebe vogelfreunde vogelwelt tiere: jemandem, der Vögel liebt
terrarist*, reptil*: terraristik reptilien terrarium tierhaltung tiere: jemandem mit Terrarium
physio*: physiotherapie physio gesundheit praxisalltag therapie physiopraxis
*massage*, spa: massage wellness entspannung auszeit wohlbefinden: jemandem, der eine Auszeit braucht
zahn*: zahnmedizin zahngesundheit zahnarztpraxis zähne praxisalltag
hebamme*, doula: geburtsbegleitung geburtshilfe frauengesundheit familienbegleitung schwangerschaft
apotheke*: apotheke gesundheit apothekevorort pharmazie apothekenalltag
*optik, *optiker*: augenoptik optiker brillen sehen augen: jemandem mit Brille
hörakust*, hörgerät*: hörakustik hören hörakustiker hörgesundheit hörgeräte
ernährung*: ernährung ernährungsberatung gesundheit bewusstessen essverhalten
*pflegedienst, pflegeheim, seniorenbetreuung, altenpflege: pflege pflegealltag altenpflege senioren pflegeteam
pilates*: pilates pilatestraining bewegung pilatesdeutschland pilatesliebe: jemandem, der Pilates liebt
*yoga*: yoga yogapraxis yogadeutschland yogaliebe yogaleben
laufen, laufblog*, lauftr*, laufschule, laufcoach*, marathon*, running: laufen running laufliebe läufer laufsport: jemandem, der gern läuft
kraftsport*, powerlifting, krafttraining: kraftsport krafttraining training sport trainingsalltag
personal train*: personaltraining training sport fitnesscoaching trainingsalltag
ballett*: ballett tanz tanzen ballettschule ballettunterricht ballettliebe: jemandem, der Ballett liebt
tanz*: tanzen tanz tanzliebe dance tänzer: jemandem, der gern tanzt
*fußball*: fußball fußballliebe sport teamgeist fußballleben: allen Fußballfans
handball*, volleyball*, basketball*, *tennis*, sportverein, turnverein, ruderverein: sport training teamgeist sportliebe vereinssport
kletter*, boulder*: klettern bouldern climbing klettersport kletternmachtglücklich: jemandem, der gern klettert
kampfsport*, boxen, boxclub, boxstudio, kickbox*, karate*, judo*: kampfsport training kampfkunst sport martialarts: allen Kampfsportfans
schwimmschule, schwimmen, schwimmkurs*, freibad: schwimmen wasserratte schwimmbad schwimmsport wassersport: einer Wasserratte
segeln, segelschule, segeltörn*, *surf*, kanu*, kajak*, tauch*: wassersport wasser wassersportler outdoor sport: einer Wasserratte
musikschule, gitarre*, klavier*, gesang*: musik musizieren musikliebe musikmachen instrument: jemandem, der Musik liebt
*chor: chor chormusik singen chorleben musik: jemandem, der gern singt
dj: dj djleben musik djlife veranstaltung: jemandem, der gern feiert
platten, plattenladen, schallplatte*, vinyl: vinyl schallplatten vinylliebe platten musik: jemandem, der Vinyl liebt
*musik*, band, indieband, coverband, rockband, *sänger*, tonstudio: musik musikerleben musikliebe musikmachen musikszene: jemandem, der Musik liebt
podcast*: podcast podcastdeutsch podcasts podcasting deutscherpodcast podcastliebe
brettspiel*: brettspiele gesellschaftsspiele spielen brettspiel spiele brettspielliebe: jemandem, der Brettspiele liebt
gaming*, gamer*, *streamer*, twitch*: gaming gamingdeutschland zocken videospiele gamer: jemandem, der gern zockt
sprachschule, sprachkurs*, deutschkurs*: sprachenlernen sprachschule sprachen lernen bildung: jemandem, der Sprachen liebt
*nachhilfe*, lern*, grundschul*: lernen bildung unterricht schule schulalltag
*autor, *autorin, *verlag, lektorat, lyrik: bücher schreiben literatur bookstagram buchliebe
*buchhandlung, *buchladen, antiquariat: buchhandlung bücher buchhandel lesen bookstagram: einer Leseratte
*bibliothek, *bücherei: bibliothek bücherei bücher lesen bibliotheksalltag: einer Leseratte
hochzeitsplan*, traured*: hochzeit heiraten hochzeitsdienstleister hochzeitsbranche hochzeitsplanung: jemandem, der bald heiratet
steuer*: steuern steuerberatung finanzen steuerrecht steuerwissen
buchhalt*: buchhaltung buchführung finanzen rechnungswesen büroalltag
versicherung*: versicherung versicherungen vorsorge absicherung beratung versicherungsbranche
finanz*, baufinanz*, sparen: finanzen geld finanzwissen finanzplanung finanzbildung
*anwalt*, kanzlei, notar*: recht kanzlei rechtsberatung jura kanzleialltag
webdesign*: webdesign website design webentwicklung kreativbranche
grafik*: design gestaltung grafikdesign kommunikationsdesign kreativbranche
technik, it, software*, edv, handyreparatur: technik digitalisierung technologie tech itbranche
bestatt*, trauer*, hospiz*: abschied trauer trauerbegleitung erinnerung trauerkultur
polster*, raumausstatt*: polsterei handwerk raumausstattung polsterhandwerk werkstatt: jemandem, der gutes Handwerk liebt
schuhmach*, schuster*: schuhmacherei schuhmacherhandwerk handwerk schuhe werkstatt: jemandem, der gute Schuhe liebt
kita, *kindergarten, tagesmutter, kindertagespflege, erzieher*: kitaalltag kinder kinderbetreuung pädagogik kindheit
gebärden*: gebärdensprache gebärden gehörlos inklusion barrierefreiheit
logopäd*: logopädie sprachtherapie therapie praxisalltag gesundheit
ergother*, heilprakt*, osteopath*, chiroprakt*: therapie praxisalltag gesundheit therapiealltag praxis
psych*: mentalegesundheit psychologie psychischegesundheit beratung praxisalltag
*theater*, kleinkunst*: theater bühne kultur theaterleben kunstundkultur: jemandem, der Theater liebt
*kino: kino film kinokultur kultur kinoliebe: jemandem, der Kino liebt
*museum, *galerie: kultur kunstundkultur ausstellung kulturleben kulturvorort: allen Kulturfans
architekt*: architektur bauen architekturbüro baukultur planung: jemandem, der Architektur liebt
vanlife, wohnmobil*, camper*, camping: vanlife camping camperleben unterwegs reisen: allen Campingfans
wandern, wanderung*, wanderreise*, bergführ*, outdoor*: wandern draußen natur outdoor unterwegs: jemandem, der gern draußen ist
reisebüro: reisebüro reisen reiseberatung touristik urlaub
stadtführ*, gästeführ*: stadtführung stadtgeschichte gästeführer tourismus kultur: jemandem, der gern Städte entdeckt
*fitness*, crossfit*: training sport bewegung trainingsalltag fitnessdeutschland
cafe, *hofcafe, frühstückscafe, strandcafe, familiencafe, kaffee*: café kaffee kaffeepause caféliebe kaffeeliebe
*restaurant, bistro, taverne, steakhaus, burger*: restaurant essengehen genuss gastronomie kulinarik
zimmerpflanz*, pflanzenladen: zimmerpflanzen pflanzen pflanzenliebe urbanjungle plantlover
schrebergarten, kleingarten, balkongarten, garten, gartenblog, *gärtner*, permakultur: garten gärtnern pflanzen gartenliebe gartenjahr gartenleben: jemandem, der gern gärtnert
hausverwalt*: hausverwaltung immobilien immobilienverwaltung wohnen immobilienbranche
*immobilie*, *makler*: immobilien immobilienmakler immobilie immobilienmarkt immobilienbranche wohnen
mama*, papa*, eltern*, familie, familienblog*: familienleben familienalltag lebenmitkindern elternsein elternalltag familie
ordnung*: ordnung ordnungscoach aufräumen organisation zuhause: jemandem, der Ordnung liebt
social media: socialmedia socialmediamarketing marketing onlinemarketing kommunikation
*texter*, copywrit*: texten copywriting marketing schreiben kommunikation
*marketing*, werbeagentur, seo: marketing kommunikation marketingalltag werbung marketingbranche marketingwelt
business coach*, businesscoach*, unternehmensberat*, virtuelle assist*: selbstständigkeit unternehmertum business beratung selbstständig
coach*, lifecoach*: coaching persönlichkeitsentwicklung weiterentwicklung beratung coachingalltag
modellbahn*, modelleisenbahn*: modellbahn modelleisenbahn modellbau eisenbahn miniatur: allen Modellbahnfans
modellbau, lego, tabletop*, miniatur*: modellbau miniatur hobby basteln bauen
hausbau, eigenheim, bauherr*, bautagebuch: hausbau eigenheim bauherren bautagebuch zuhause: jemandem, der baut oder renoviert
heimwerk*, renovier*, altbausanierung: heimwerken diy selbermachen renovieren zuhause: jemandem, der baut oder renoviert
angeln, angler*, *fischen: angeln angler petriheil amwasser natur: jemandem, der gern angelt
pilze, pilzesammeln, pilzberat*, pilzkunde: pilze pilzesammeln wald pilzliebe natur: jemandem, der gern Pilze sammelt
kräuter*, wildkräuter*: kräuter kräuterwissen kräuterliebe pflanzen natur: jemandem, der Kräuter liebt
grillen, bbq: grillen bbq grillliebe grill lecker: jemandem, der gern grillt
ferment*: fermentieren fermentation selbstgemacht fermentiert lecker: jemandem, der gern fermentiert
cosplay*: cosplay cosplayer cosplaygermany kostüm cosplayliebe: allen Cosplay-Fans
geocach*: geocaching geocache geocacher schatzsuche draußen: jemandem, der gern cachen geht
escape*: escaperoom escapegame rätsel teamevent freizeittipp: jemandem, der gern rätselt
schach, schachverein: schach chess schachspielen denksport strategie: jemandem, der gern Schach spielt
ahnenforsch*, genealog*: ahnenforschung genealogie familiengeschichte stammbaum familienforschung
bogenschieß*, bogensport: bogenschießen bogensport archery pfeilundbogen sport
triathlon*: triathlon swimbikerun ausdauersport training triathlet: jemandem, der gern trainiert
golf, golfen, golfclub: golf golfen golfplatz golfsport golfliebe: jemandem, der gern golft
ski, skifahren, skischule, snowboard*: wintersport schnee berge winter piste: allen Wintersportfans
eisbaden, winterschwimm*: eisbaden winterschwimmen kälte kaltwasser abhärtung: jemandem, der sich das traut
sauna: sauna saunieren wellness entspannung aufguss: allen Saunafans
oldtimer*, youngtimer*: oldtimer klassiker classiccars altblech oldtimerliebe: allen Oldtimerfans
kaninchen*, meerschwein*, hamster*: kleintiere haustiere tierliebe fellnase tiere: jemandem, der Tiere liebt
igel*, wildtierhilfe, *kitzrettung: wildtiere wildtierhilfe tierschutz naturschutz natur: jemandem mit Herz für Tiere
studium, student, studentin: studium studentenleben uni unileben studieren: jemandem, der studiert
*feuerwehr: feuerwehr ehrenamt freiwilligefeuerwehr kameradschaft blaulicht
*verein, ehrenamt*, tafel, nachbarschaftshilfe: ehrenamt gemeinschaft engagement zusammenhalt vereinsleben
kirche*: kirche gemeinde gemeindeleben glaube gemeinschaft
*praxis: gesundheit praxisalltag praxis praxisteam gesundheitswesen
handwerk*, innenausbau, trockenbau, hochbau, tiefbau, gerüstbau, bauunternehm*, glaser*, schlüsseldienst: handwerk handwerksbetrieb handwerker handwerksalltag dashandwerk
*manufaktur, *macher, *macherin, *macherei, *binderei: handwerk werkstatt handarbeit werkstattalltag manufaktur: jemandem, der gutes Handwerk liebt
demeterhof, *beerhof, kürbishof, spargelhof, ziegenhof, hof, alm: landleben hofleben landwirtschaft regional hofalltag: jemandem, der das Landleben liebt
käse*, *käserei, molkerei: käse käseliebe käsehandwerk käsekultur regional: jemandem, der Käse liebt
tee, teeladen, teehaus: tee teeladen teeliebe teetrinken teekultur: jemandem, der Tee liebt
*boutique: boutique mode modegeschäft kauflokal einzelhandel
*laden, *geschäft, *handel, *kiosk: supportyourlocal lokaleinkaufen kauflokal einzelhandel vorort
`);
