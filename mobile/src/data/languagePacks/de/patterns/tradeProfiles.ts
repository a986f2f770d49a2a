import { parseTradeProfiles } from '../../parseTradeProfiles';

/** The first matching line applies, so specific cues precede general ones. */
export const tradeProfiles = parseTradeProfiles(`
hochzeitsfoto*: hochzeitsfotografie fotografie hochzeitsfotos hochzeitsreportage hinterderkamera hochzeit
babyfoto*, familienfoto*, newborn*: familienfotografie fotografie familienfotos familienbilder hinterderkamera fotografenleben
tierfoto*, hundefoto*: tierfotografie fotografie tierfotos tiere hinterderkamera
naturfoto*, landschaftsfoto*: naturfotografie fotografie natur naturfotos fotografieren
analogfoto*: analogfotografie analog filmfotografie fotografie fotografieren
*fotograf*, foto*: fotografie fotografieren hinterderkamera fotografenleben fotocommunity fotografieliebe
videograf*, *filmprodukt*, imagefilm*: videoproduktion videografie filmproduktion filmemachen hinterderkamera
nagel*, nail*, maniküre: nägel nageldesign maniküre nagelpflege nails nagelstudio
wimper*, lash*: wimpern wimpernstudio lashes lashartist wimpernstyling beauty
permanent make*, microblading: permanentmakeup pmu pmuartist pigmentierung kosmetik
make up, makeup*, visagist*: makeup makeupartist visagistik schminken mua
waxing, sugaring, haarentfernung: haarentfernung kosmetik körperpflege kosmetikstudio hautpflege
hundesalon, hundefris*, hundepflege, groom*: hundesalon hundepflege hund fellpflege hundefriseur
barber*, barbier*, herrenfris*: barbershop barber herrenfriseur friseurhandwerk barberlife barbier
curly*, locken*: locken naturlocken lockenpflege lockenkopf haare lockenliebe
*friseur*, *frisör*, coiffeur*, haarstudio: friseur haare friseurhandwerk friseuralltag friseurleben friseursalon
tattoo*, tätow*: tattoostudio tätowierung tattoos tattooart tattoodeutschland tattooartist
fußpfl*, podolog*: fußpflege fußgesundheit gesundefüße füße fußpflegepraxis
hautpflege*, skincare: hautpflege skincare haut kosmetik hautgesundheit
*kosmetik*: kosmetik hautpflege schönheitspflege kosmetikbranche beautybranche beauty
*florist*, blumen, blumenladen, blumengeschäft, schnittblumen*: floristik blumen floristikhandwerk blumenliebe floristenalltag blumenhandwerk
*imker*, honig*: bienen imkern imkerei honigbienen bienenhaltung imkerleben
weingut, weinbau, winzer*: wein weingut winzer weinbau winzerhandwerk weinkultur
wein, weinhand*, weinbar, weinladen, vinothek, sommeli*: wein weinkultur weinliebe weinwelt weinfreunde
*brauerei, bier, craftbier: brauerei bier bierkultur brauhandwerk braukunst bierliebe
*brennerei, destill*: brennerei destillerie spirituosen brennkunst handwerk
*metzger*, fleischer*: metzgerei fleischerhandwerk fleischerei metzgerhandwerk metzger handwerk
fischzucht, fischhand*, fischbude, räucherei: fisch fischhandel fischliebe regional kauflokal
eis, eisdiele, eiscafe, eismanufaktur: eisdiele eis gelato eisliebe eiscafé
chocolat*, schokolade*, confiserie: chocolaterie schokolade confiserie manufaktur handwerk
*konditor*, patisserie, *torte*: konditorei konditorhandwerk patisserie backstube backen handwerk
backblog*, hobbybäcker*: backen backblog selberbacken hobbybäcker backliebe
sauerteig*: sauerteig brotbacken backen sauerteigliebe brot
*bäcker*, *backstube: bäckerei bäckerhandwerk backstube backhandwerk bäcker handwerksbäckerei
*rösterei: kaffeerösterei kaffee rösterei kaffeekultur rösthandwerk
catering*, partyservice: catering partyservice eventcatering cateringservice gastronomie
foodtruck, *imbiss, döner*, würstelstand: streetfood imbiss gastronomie gastroleben supportyourlocal
pizzeria, trattoria, italienisches restaurant: italienischeküche italiener restaurant gastronomie gastroleben
*gasthof, *gasthaus, wirtshaus: gasthaus wirtshaus gastronomie wirtshauskultur gastgeber
^bar, cocktail*, *kneipe: barkultur barleben tresen gastronomie gastroleben
kochschule, kochkurs*: kochschule kochen kochenlernen küche kulinarik
vegan kochen, vegane rezepte, vegane küche: vegan veganeküche vegankochen pflanzlich vegandeutschland
obsthof, obstbau*, mosterei: obstbau obsthof landwirtschaft regional hofleben
gemüsegärtner*, gemüsebau, solawi: gemüseanbau gemüsebau landwirtschaft regional gärtnerei
alpaka*: alpaka alpakas alpakahof hofleben landleben alpakaliebe
schäferei, schafzucht: schäferei schafe schafhaltung landwirtschaft landleben
*hofladen, bauernhof, biohof, landwirt*, milchvieh*, lohnunternehm*: landwirtschaft bauernhof landleben regional hofleben
unverpackt*, zero waste: unverpackt zerowaste nachhaltigkeit nachhaltigleben wenigermüll
bioladen, feinkost*, dorfladen: lokaleinkaufen lebensmittel kauflokal einzelhandel supportyourlocal
*tischler*, *schreiner*, drechs*: handwerk holzhandwerk holz holzbearbeitung werkstatt holzwerkstatt
sanitär*, heizung*, klempner*, installat*, shk: shk handwerk haustechnik shkhandwerk anlagenmechaniker sanitär
solar*, photovoltaik*: photovoltaik solarenergie solar energiewende solartechnik
elektrik*, elektro, elektrotechnik, elektroinstall*, elektrobetrieb: elektrotechnik handwerk elektrohandwerk elektriker elektro
energieberat*: energieberatung energieeffizienz energie energiewende gebäude
dachdeck*: dachdecker handwerk dachdeckerhandwerk dach bauhandwerk
zimmerei, zimmerer, holzbau: zimmerei holzbau handwerk zimmerer bauhandwerk
maler, malerbetrieb, malermeister*: malerhandwerk handwerk malerbetrieb maler malerarbeiten
fliesen*: fliesen handwerk fliesenleger fliesenhandwerk bauhandwerk
parkett*, bodenleger*: bodenleger handwerk bodenbelag parkettleger innenausbau
schornsteinfeg*, kaminkehr*: schornsteinfeger handwerk schornsteinfegerhandwerk kaminkehrer handwerksalltag
metallbau, schlosser*, kunstschmied*: metallbau metallhandwerk handwerk metall werkstatt
steinmetz*: steinmetz naturstein handwerk steinmetzhandwerk stein
baumpfleg*, forst*: bäume baumpflege forst arbeitimgrünen grünebranche
*gartenbau, galabau, *landschaftsbau, gartenpflege: galabau garten landschaftsbau gartenbau landschaftsgärtner
wäscherei, waschsalon, textilreinigung: wäscherei textilpflege wäsche dienstleistung wäschepflege
*reinigung*, putz*: reinigung sauberkeit reinigungsservice dienstleistung reinigungsfirma
umzug*: umzug umzugsunternehmen umzugsservice umziehen möbeltransport
taxi*, fahrdienst: fahrdienst personenbeförderung mobilität unterwegs fahrservice
lkw*, spedition: lkw spedition logistik transport berufskraftfahrer
*hotel, hotel*, pension, hostel: unterkunft gastgeber hotellerie gastgewerbe tourismus
ferienwohnung*, ferienhaus, ferienhof: ferienunterkunft unterkunft gastgeber urlaub tourismus
campingplatz, glamping*: camping campingplatz campen campingleben gastgeber
*fahrrad*, *bike*, zweirad*, radladen, radreise*, radsport: fahrrad radfahren fahrradliebe zweirad radeln fahrradfahren
motorrad*: motorrad motorradfahren zweirad motorradliebe biker
fahrschul*, fahrlehr*: fahrschule führerschein fahrenlernen fahrschulalltag fahrausbildung fahrlehrer
kfz*, auto, autowerkstatt, autohaus, reifen*, fahrzeug*: kfz auto autoservice kfzgewerbe werkstattalltag autowerkstatt
vintage möbel, möbel aufarbeiten, antiquität*: vintagemöbel möbel altemöbel einrichtung möbelliebe
second*, vintage*, trödel*: secondhand preloved secondhandliebe auszweiterhand nachhaltigkeit
brautmode*: brautmode braut brautmodengeschäft hochzeitsmode brautladen
dirndl*, tracht*: tracht trachtenmode trachten tradition trachtenliebe
*schneider*, maßatelier: schneiderei nähen schneiderhandwerk handwerk nähatelier
nähen, schnittmuster, nähcafe: nähen handarbeit nähliebe nähcommunity nähenisttoll
goldschmied*: goldschmiede schmuck goldschmiedehandwerk handwerk schmuckdesign
uhrmach*, uhren*: uhren uhrmacher uhrmacherhandwerk uhrenliebe handwerk
*schmuck*, juwelier*: schmuck schmuckdesign schmuckliebe accessoires schmucklabel
kerze*: kerzen kerzenliebe kerzenmanufaktur handgemacht manufaktur
*seife*: seife naturseife seifenliebe seifenmanufaktur handgemacht
leder*: lederhandwerk leder lederwaren handarbeit handwerk
*keramik*, *töpfer*: keramik töpfern handgemacht töpferei kunsthandwerk keramikliebe
*lettering, kalligra*, papeterie: lettering papeterie schriftkunst papierliebe handgemacht
häkel*, amigurumi: häkeln handarbeit häkelliebe wolle häkelcommunity
stricken, *wolle, wollladen: wolle handarbeit stricken wollliebe strickcommunity
makramee: makramee handarbeit handgemacht makrameeliebe knüpfen
aquarell*: aquarell aquarellmalerei kunst malen malerei
illustrat*, comiczeich*: illustration zeichnen kunst illustratorenleben kreativarbeit
*malerei: malerei kunst malen atelier künstlerleben
tierarzt*, tierärzt*, tierklinik, kleintierpraxis: tiermedizin tierarztpraxis tiergesundheit tierarzt praxisalltag
tierheim, *tierschutz*, gnadenhof, katzenhilfe, wildvogelhilfe: tierschutz tierhilfe tiere tierliebe tierwohl
hundeschule, hundetrain*: hundeschule hundetraining hund hundeerziehung lebenmithund hundetrainer
reit*, pferd*, pony*, hufschmied*: pferde stallleben pferdeliebe stallalltag pferdemenschen
hund und katze, tierbetreuung, tierbedarf, tierpension: haustiere tierliebe vierbeiner tierfreunde lebenmittieren
hund*, dackel*, gassi*: hund hunde lebenmithund hundeliebe hundemenschen hundeleben
katze*: katze katzen lebenmitkatzen katzenliebe katzenmenschen katzenleben
aquarist*: aquaristik aquarium aquarianer unterwasserwelt aquaristikdeutschland
hühner*: hühner hühnerhaltung hühnerliebe landleben geflügel
papagei*, *sittich*, vogel*: vögel vogelliebe vogelfreunde vogelwelt tiere
terrarist*, reptil*: terraristik reptilien terrarium tierhaltung tiere
physio*: physiotherapie physio gesundheit praxisalltag therapie physiopraxis
*massage*, spa, sauna: massage wellness körperarbeit gesundheit wohlbefinden
zahn*: zahnmedizin zahngesundheit zahnarztpraxis zähne praxisalltag
hebamme*, doula: geburtsbegleitung geburtshilfe frauengesundheit familienbegleitung schwangerschaft
apotheke*: apotheke gesundheit apothekevorort pharmazie apothekenalltag
*optik*: augenoptik optiker brillen sehen augen
hörakust*, hörgerät*: hörakustik hören hörakustiker hörgesundheit hörgeräte
ernährung*: ernährung ernährungsberatung gesundheit bewusstessen essverhalten
*pflegedienst, pflegeheim, seniorenbetreuung, altenpflege: pflege pflegealltag altenpflege senioren pflegeteam
pilates*: pilates pilatestraining bewegung pilatesdeutschland pilatescommunity
*yoga*: yoga yogapraxis yogadeutschland yogacommunity yogaleben yogaliebe
laufen, laufblog*, lauftr*, laufschule, laufcoach*, marathon*, running: laufen laufcommunity laufliebe läufer laufsport
kraftsport*, powerlifting, krafttraining: kraftsport krafttraining training sport trainingsalltag
personal train*: personaltraining training sport fitnesscoaching trainingsalltag
ballett*: ballett tanz tanzen ballettschule ballettunterricht ballettliebe
tanz*: tanzen tanzschule tanz tanzunterricht tanzliebe tanzcommunity
*fußball*: fußball amateurfußball vereinsleben verein amateursport
handball*, sportverein, turnverein, tennis*, ruderverein: verein vereinsleben sport amateursport sportverein
kletter*, boulder*: klettern bouldern kletterhalle klettersport klettercommunity
kampfsport*, boxen, boxclub, boxstudio, kickbox*, karate*, judo*: kampfsport training kampfkunst sport kampfsportschule
schwimmschule, schwimmen, schwimmkurs*, freibad: schwimmen schwimmenlernen schwimmbad schwimmsport wassersport
segelschule, segeltörn*, surf*, kanu*, tauch*: wassersport wasser wassersportler outdoor sport
musikschule, gitarre*, klavier*, gesang*: musik musikunterricht musizieren musikschule musiklernen
*chor: chor chormusik singen chorleben musik
dj: dj djleben musik djlife veranstaltung
platten*, vinyl*: vinyl schallplatten plattenladen vinylcommunity musik
*musik*, band, indieband, coverband, rockband, *sänger*, tonstudio: musik musikerleben musikliebe musikmachen musikszene
podcast*: podcast podcastdeutsch podcasts podcasting deutscherpodcast podcastliebe
brettspiel*: brettspiele gesellschaftsspiele spielen brettspiel spiele brettspielliebe
gaming*, gamer*, *streamer*, twitch*: gaming gamingdeutschland zocken videospiele gamer
sprachschule, sprachkurs*, deutschkurs*: sprachenlernen sprachschule sprachen lernen bildung
*nachhilfe*, lern*, grundschul*: lernen bildung unterricht schule schulalltag
*autor, *autorin, *verlag, lektorat, lyrik: bücher schreiben literatur bookstagram buchbranche
*buchhandlung, *buchladen, antiquariat: buchhandlung bücher buchhandel lesen bookstagram
*bibliothek, *bücherei: bibliothek bücherei bücher lesen bibliotheksalltag
hochzeitsplan*, traured*: hochzeit heiraten hochzeitsdienstleister hochzeitsbranche hochzeitsplanung
steuer*: steuern steuerberatung steuerkanzlei kanzleialltag steuerrecht steuerwissen
buchhalt*: buchhaltung buchführung finanzen rechnungswesen büroalltag
versicherung*: versicherung versicherungen vorsorge absicherung beratung versicherungsbranche
finanz*, baufinanz*: finanzen geld finanzwissen finanzplanung finanzbildung
*anwalt*, kanzlei, notar*: recht kanzlei rechtsberatung jura kanzleialltag
webdesign*: webdesign website design webentwicklung kreativbranche
grafik*: design gestaltung grafikdesign kommunikationsdesign kreativbranche
it, software*, edv, handyreparatur: technik digitalisierung technologie tech itbranche
bestatt*, trauer*, hospiz*: abschied trauer trauerbegleitung erinnerung trauerkultur
polster*, raumausstatt*: polsterei handwerk raumausstattung polsterhandwerk werkstatt
schuhmach*, schuster*: schuhmacherei schuhmacherhandwerk handwerk schuhe werkstatt
kita, *kindergarten, tagesmutter, kindertagespflege, erzieher*: kitaalltag kinder kinderbetreuung pädagogik kindheit
logopäd*: logopädie sprachtherapie therapie praxisalltag gesundheit
ergother*, heilprakt*, osteopath*, chiroprakt*: therapie praxisalltag gesundheit therapiealltag praxis
psych*: mentalegesundheit psychologie psychischegesundheit beratung praxisalltag
*theater*, kleinkunst*: theater bühne kultur theaterleben kunstundkultur
*kino: kino film kinokultur kultur kinoliebe
*museum, *galerie: kultur kunstundkultur ausstellung kulturleben kulturvorort
architekt*: architektur bauen architekturbüro baukultur planung
vanlife, wohnmobil*, camper*, camping: vanlife camping camperleben unterwegs reisen
wander*, bergführ*, outdoor*: wandern draußen natur outdoor unterwegs
reisebüro: reisebüro reisen reiseberatung touristik urlaub
stadtführ*, gästeführ*: stadtführung stadtgeschichte gästeführer tourismus kultur
*fitness*, crossfit*: training sport bewegung trainingsalltag fitnessdeutschland
cafe, *hofcafe, frühstückscafe, strandcafe, familiencafe, kaffee*: café kaffee gastronomie kaffeekultur caféliebe caféleben
*restaurant, bistro, taverne, steakhaus, burger*: restaurant gastronomie gastroleben gastro kulinarik gastgeber
zimmerpflanz*, pflanzenladen: zimmerpflanzen pflanzen pflanzenliebe urbanjungle pflanzencommunity
schrebergarten, kleingarten, balkongarten, garten, gartenblog, *gärtner*, permakultur: garten gärtnern pflanzen gartenliebe gartenjahr gartenleben
hausverwalt*: hausverwaltung immobilien immobilienverwaltung wohnen immobilienbranche
*immobilie*, *makler*: immobilien immobilienmakler immobilie immobilienmarkt immobilienbranche wohnen
mama*, papa*, eltern*, familienblog*: familienleben familienalltag lebenmitkindern elternsein elternalltag familie
ordnung*: ordnung ordnungscoach aufräumen organisation zuhause
social media: socialmedia socialmediamarketing marketing onlinemarketing kommunikation
*texter*, copywrit*: texten copywriting marketing schreiben kommunikation
*marketing*, werbeagentur, seo: marketing kommunikation marketingalltag werbung marketingbranche marketingwelt
business coach*, businesscoach*, unternehmensberat*, virtuelle assist*: selbstständigkeit unternehmertum business beratung selbstständig
coach*, lifecoach*: coaching persönlichkeitsentwicklung weiterentwicklung beratung coachingalltag
*feuerwehr: feuerwehr ehrenamt freiwilligefeuerwehr kameradschaft blaulicht
*verein, ehrenamt*, tafel, nachbarschaftshilfe: ehrenamt gemeinschaft engagement zusammenhalt vereinsleben
kirche*: kirche gemeinde gemeindeleben glaube gemeinschaft
*praxis: gesundheit praxisalltag praxis praxisteam gesundheitswesen
handwerk*, *bau, bauunternehm*, glaser*, schlüsseldienst: handwerk handwerksbetrieb handwerker handwerksalltag dashandwerk
*manufaktur, *macher, *macherin, *macherei, *binderei: handwerk werkstatt handarbeit werkstattalltag manufaktur
demeterhof, *beerhof, kürbishof, spargelhof, ziegenhof, hof, alm: landleben hofleben landwirtschaft regional hofalltag
käse*, *käserei, molkerei: käse käseliebe käsehandwerk käsekultur regional
tee, teeladen, teehaus: tee teeladen teeliebe teetrinken teekultur
*boutique: boutique mode modegeschäft kauflokal einzelhandel
*laden, *geschäft, *handel, *kiosk: supportyourlocal lokaleinkaufen kauflokal einzelhandel vorort
`);
