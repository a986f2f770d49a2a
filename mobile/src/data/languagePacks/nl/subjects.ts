import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | cafe, cater*, traiteur, *bakker*, taart*, food*, chocola*, ijs*, lunch*, hotel

zuurdesem, desem, desembrood, zuurdesembrood
Desem laat zich niet opjagen
Korst of kruim: waar [ga jij|gaat u|gaan jullie] voor?
Een dikke snee, wat goede boter en meer is niet nodig.
Meel, water, zout en tijd. Het blijft een klein wonder.
Laat desembrood helemaal afkoelen voor het aansnijden, anders wordt het klef.

brood, broden, stokbrood, volkorenbrood, speltbrood, roggebrood, focaccia, krentenbrood, suikerbrood
Er gaat niets boven vers brood
Het kapje: het lekkerste stuk of voor iemand anders?
Met goed brood op tafel is de maaltijd al half klaar.
De geur van warm brood went nooit.
Brood wordt in de koelkast sneller oud. Invriezen werkt beter.

croissant, croissantje, koffiekoeken
Elke kruimel waard
Naturel, met jam of met kaas?
Koffie erbij en de ochtend kan niet meer stuk.
Achter al die laagjes zit vouwen, rusten en weer vouwen.
Na een paar minuten in de oven zijn ze weer krokant.

taart, gebak, gebakje, taartje, verjaardagstaart, cheesecake, vlaai, vlaaien, rijstevlaai
Er is altijd een reden voor taart
Voor welke taart mogen ze [jou|u|jullie] wakker maken?
Met taart op tafel is het meteen een beetje feest.
Het eerste stuk aansnijden blijft het spannendste moment.
Een warm, droog mes geeft de strakste punten.

appeltaart, appelgebak
Appeltaart maakt alles beter
Met of zonder slagroom?
Een punt appeltaart, een kop koffie en even helemaal niets.
Appel en kaneel in de oven: zo ruikt thuis.
Friszure appels zoals goudreinet geven de meeste smaak.

bruidstaart, trouwtaart
Een taart om ja tegen te zeggen
Welke smaak [zou jij|zou u|zouden jullie] kiezen voor de grote dag?
Over de taart praten de gasten nog lang na.
Geen rit is zo spannend als die met een bruidstaart achterin.
Zet de taart op een koele plek, uit de zon.

koekje, cookies, speculaas, kruidnoten, pepernoten
Eentje is geentje
Hoelang blijft de koektrommel bij [jou|u|jullie] vol?
Precies wat er nog ontbrak bij de koffie.
Wachten tot ze zijn afgekoeld is het moeilijkste deel.
In een goed gesloten blik blijven ze het langst lekker.

kaneelbroodje, cinnamon rolls
Eén woord: kaneel
Afrollen of meteen happen?
Zacht, zoet en de plakvingers meer dan waard.
De geur van kaneel is er altijd eerder dan de broodjes.
Even opwarmen maakt ze weer heerlijk zacht.

chocolade, chocola, bonbon, praline
Chocolade heeft geen reden nodig
Puur, melk of wit?
Leuk om te geven, nog leuker om zelf te houden.
Bij chocolade telt elke graad.
Bewaar chocolade koel en donker, maar liever niet in de koelkast.

brownie, blondie
Hoe smeuïger, hoe beter
Een hoekje of een stuk uit het midden?
Eén stukje en de middag is gered.
Precies op tijd uit de oven: daar draait alles om.
Goed gekoeld laten ze zich het strakst snijden.

tompouce, tompoucen, tompoes
Netjes eten is geen optie
Dakje eraf of gewoon happen?
Krokant, romig en altijd goed voor een gesprek aan tafel.
Iedereen heeft een techniek, en niemand houdt het netjes.
Op zijn kant laat een tompouce zich makkelijker snijden.

oliebol, oliebollen, smoutebollen, appelbeignet
Poedersuiker in de aanslag
Hoeveel [kun jij|kunt u|kunnen jullie] er op?
Warm, goudbruin en met een flinke wolk poedersuiker.
Poedersuiker op de jas hoort er gewoon bij.
Warm ze op in de oven, want de magnetron maakt ze taai.

pannenkoek, poffertjes, wafel, pancakes
Wie wil er nog eentje?
Stroop, suiker of iets heel anders?
Hier schuift iedereen graag voor aan.
De eerste is altijd voor wie bakt.
Houd ze warm in een lauwe oven, dan eet iedereen tegelijk.

ijs, ijsje, schepijs, roomijs, sorbet, softijs
Voor ijs is altijd plek
Hoorntje of bakje?
Met een ijsje in de hand voelt elke dag als vakantie.
Kiezen duurt vaak langer dan opeten.
Laat ijs uit de vriezer vijf minuten staan, dan komt de smaak beter los.

koffie, espresso, filterkoffie, koffiebonen
Eerst koffie
Hoeveel koppen gaan er bij [jou|u|jullie] op een dag doorheen?
Een goede kop koffie maakt de hele dag beter.
De geur van versgemalen koffie verveelt nooit.
Maal bonen pas vlak voor het zetten, dan blijft het aroma bewaard.

cappuccino, latte, flat white, cortado
Even pauze, met een laagje schuim
Koemelk of haver?
Twee handen om een warme kop, en de rest kan wachten.
Mooi melkschuim is te horen voor het te zien is.
Melk schuimt het mooist als die koud de kan in gaat.

ijskoffie, iced latte, cold brew
Koffie, maar dan ijskoud
Alleen bij warm weer of het hele jaar door?
Afkoelen en wakker worden in één glas.
Rinkelende ijsblokjes klinken meteen naar zomer.
Met ijsblokjes van koffie wordt het glas nooit waterig.

thee, muntthee, chai
Tijd voor thee
Met of zonder iets zoets erbij?
Een kop thee is het beste excuus om even te blijven zitten.
Zolang de thee trekt, hoeft er even niets.
Spoel de kop eerst om met heet water, dan blijft thee langer warm.

matcha, matcha latte
Groener wordt het niet
Was het meteen liefde of even wennen?
Voor wie eens iets anders wil dan koffie.
Zeven, kloppen, schenken: een klein ritueel.
Kokend water maakt matcha bitter. Rond de 75 graden is genoeg.

ontbijt, brunch, granola, ontbijtbox, overnight oats
Een goede reden om op te staan
Zoet of hartig in de ochtend?
Een dag die zo begint, kan bijna niet meer stuk.
De beste ochtenden zijn die zonder haast.
Dek de tafel de avond ervoor, dan begint de ochtend rustig.

broodje, tosti, sandwich, croque, bagel
Is het al lunchtijd?
Welk beleg verveelt [jou|u|jullie] nooit?
Hier mag de broodtrommel een dagje voor thuisblijven.
Rond twaalf uur heeft iedereen ineens hetzelfde idee.
Leg nat beleg zoals tomaat in het midden, dan blijft het brood stevig.

worstenbroodje, saucijzenbroodje
Warm zijn ze het lekkerst
Met mosterd of zonder?
Precies goed voor de trek tussendoor.
Die geur uit de oven verraadt ze meteen.
Warm ze op in de oven, niet in de magnetron.

cupcake, muffin, donut
Een feestje in het klein
Welke smaak [pak jij|pakt u|pakken jullie] als eerste?
Klein genoeg om helemaal zelf te houden.
Kiezen is het moeilijkste deel.
Op kamertemperatuur smaken ze het best.

appelflap, appelflappen, appelbol
Warm zijn ze op hun best
[Eet jij|Eet u|Eten jullie] ze het liefst met of zonder rozijnen?
Precies wat de koffie nog nodig had.
De geur van warme appel verraadt ze meteen.
Een paar minuten in de oven maakt het bladerdeeg weer krokant.

bananenbrood, boterkoek, ontbijtkoek
Iets lekkers bij de koffie
Een dun stukje of een flinke?
Eén stuk en de middag is gered.
Het hele huis ruikt mee.
Goed verpakt smaakt het een dag later minstens zo lekker.

macaron, macarons
Bijna te mooi om op te eten
Welke smaak [kies jij|kiest u|kiezen jullie] als eerste?
Een doosje vol kleur doet het altijd goed.
Zo klein, en toch komt het heel precies.
Haal ze een kwartier van tevoren uit de koelkast.

stroopwafel
Die stroop doet het hem
Eerst op de kop thee of meteen happen?
Daar zegt bijna niemand nee tegen.
Die geur is van ver te herkennen.
Een beetje warmte maakt de stroop weer zacht.

high tea
Alle tijd voor iets lekkers
Eerst zoet of eerst hartig?
Een goede reden om weer eens bij te praten.
De lekkerste middagen duren langer dan gepland.
Geef dieetwensen vooraf even door.

smoothie, verse sappen
Een glas vol kleur
Wat is [jouw|uw|jullie] favoriete combinatie?
Fris, fruitig en zo op.
Geen twee glazen smaken hetzelfde.
Bevroren fruit koelt zonder dat het waterig wordt.

chocolademelk, warme chocolademelk
Om van op te warmen
Met of zonder slagroom?
De beste beloning na een frisse neus.
Eén slok en het is weer even vroeger.
Een snufje zout haalt de smaak naar boven.

jam, marmelade, confituur
Fruit in een potje
Welke smaak staat bij [jou|u|jullie] op tafel?
Zo wordt een gewone boterham iets bijzonders.
Het plopje van het deksel blijft het mooiste geluid.
Schep altijd met een schone lepel.

# restaurant, cooking, cafe | cater*, traiteur, food*, *slager*, frituur, snackbar, vis*, kaas*, *boer*, pizz*, groente*

soep, pompoensoep, tomatensoep, erwtensoep, snert, kippensoep, saotosoep
Soep is altijd een goed idee
Met welke soep [ben jij|bent u|zijn jullie] opgegroeid?
Een warme kom, een stuk brood en klaar.
Een pruttelende pan maakt elke keuken gezellig.
Smaakt soep wat vlak? Een drupje citroen of azijn haalt alles op.

pizza
Zin in pizza?
De korstjes: opeten of laten liggen?
Om te delen, al hoeft dat natuurlijk niet.
Uren geduld voor het deeg, een paar minuten voor de oven.
Een overgebleven punt wordt weer krokant in de koekenpan.

pasta, spaghetti, ravioli, tagliatelle, carbonara
Pasta kan altijd
Welke pasta [zou jij|zou u|zouden jullie] elke week kunnen eten?
Een bord pasta maakt van elke avond een goede avond.
Zodra het water kookt, mag de tafel gedekt.
Een scheut kookwater maakt de saus mooi romig.

burger, hamburger, smashburger
Hier zijn twee handen voor nodig
Augurk erop of eraf?
Servetten erbij en aanvallen.
Een burger stapelen is een vak apart.
Rooster het broodje even, dan wordt het niet zompig.

friet, frieten, frietjes, patat
Zin in frietjes?
Welke saus hoort erbij?
Goudgeel, warm en altijd sneller op dan gedacht.
Wie zelf niets hoefde, pikt de meeste frietjes.
Laat de zak onderweg open, dan blijven ze krokant.

salade, bowl, pokebowl
Een en al kleur
Welke topping mag nooit ontbreken?
Fris, kleurrijk en elke hap anders.
Het oog eet altijd als eerste.
Doe de dressing er pas op het laatst bij.

biefstuk, steak, entrecote, ribeye
Voor de echte vleesliefhebber
Rood, medium of doorbakken?
Peper, zout en verder weinig nodig.
Dat gesis in de hete pan blijft het mooiste geluid.
Laat vlees na het bakken een paar minuten rusten.

stoofvlees, stoverij, stoofpot, hachee
Hoe langer, hoe lekkerder
Friet of puree erbij?
Eten dat voelt als thuiskomen.
Een stoofpot doet niet aan haast.
Een dag later smaakt een stoofpot vaak nog beter.

barbecue, bbq, spareribs
Steek de barbecue maar aan
Wie staat er bij [jou|u|jullie] achter de barbecue?
Goed gezelschap erbij en de avond is compleet.
Eén rookpluim en de hele straat krijgt trek.
Houd een deel van het rooster vrij van kolen om rustig na te garen.

mosselen, mossel
Schuif maar aan
Natuur, met witte wijn of met room?
Een dampende pan, frietjes erbij en alle tijd.
Het deksel gaat eraf en de tafel valt stil.
Een lege schelp is het handigste bestek.

asperge, aspergemenu
Asperges, zolang het kan
Klassiek met ham en ei, of liever anders?
Het seizoen is kort, dus uitstellen is zonde.
Met de eerste asperges begint de lente pas echt.
In een vochtige doek in de koelkast blijven ze langer vers.

stamppot, hutspot, stoemp
Stampen maar
Met of zonder kuiltje jus?
Een bord om helemaal van op te warmen.
Sommige gerechten smaken meteen naar vroeger.
Warme melk maakt de puree smeuïger dan koude.

kaas, kazen, kaasplank, boerenkaas
Er is altijd plek voor kaas
Jong, belegen of oud?
Een goed stuk kaas en de borrel is geregeld.
Even proeven hoort gewoon bij het werk.
Haal kaas een halfuur van tevoren uit de koelkast.

borrelplank, tapas, hapjes
Van alles een beetje
Wat is bij [jou|u|jullie] altijd als eerste op?
Midden op tafel en de avond kan beginnen.
Het laatste hapje blijft altijd even liggen.
Combineer zout, zoet en iets knapperigs.

kroket, kroketten, bitterballen
Krokant vanbuiten, heet vanbinnen
Mosterd of mayo?
Daar is altijd nog een gaatje voor.
Iedereen weet dat ze heet zijn, en niemand wacht.
Laat ze een minuutje rusten voor de eerste hap.

sushi, nigiri
Stokjes in de aanslag
Welke sushi [pak jij|pakt u|pakken jullie] als eerste?
Elk hapje is weer anders.
Het begint allemaal bij de rijst.
Een klein beetje sojasaus is genoeg.

curry, rendang, taco's
Een beetje pit mag wel
Mild of flink pittig?
Alleen de geur maakt al hongerig.
Het begint allemaal bij de specerijen.
Bak kruiden eerst kort aan, dan geven ze meer smaak.

oester, garnalen, zeevruchten
De zee op tafel
Puur of met een beetje citroen?
Eén hap en het voelt als vakantie.
Wat goed is, heeft weinig nodig.
Houd ze goed koud tot het laatste moment.

weekmenu, mealprep
Wat eten we?
Welk gerecht komt bij [jou|u|jullie] steeds terug?
Dat scheelt elke dag een beslissing.
Bedenken is vaak meer werk dan koken.
Houd één dag vrij voor restjes.

pompoen
Herfst op tafel
Liever in de soep of uit de oven?
Warm, zacht en een tikje zoet.
Het snijden is het zwaarste werk.
Eerst roosteren geeft veel meer smaak.

stoofperen, stoofpeertjes
Net als vroeger
Bij het hoofdgerecht of als toetje?
Daar is altijd nog een plekje voor.
Urenlang ruikt de keuken naar kaneel.
Laat ze afkoelen in het kookvocht.

risotto
Roeren loont
Wat gaat er bij [jou|u|jullie] het liefst doorheen?
Een romig bord om rustig voor te gaan zitten.
Lepel voor lepel komt het goed.
Houd de bouillon warm, dan gaart de rijst gelijkmatig.

seizoensgroenten, groenten, fruit
Kleur op tafel
Welke soort [haal jij|haalt u|halen jullie] het vaakst in huis?
In het seizoen smaakt alles het best.
Elke maand brengt weer iets anders.
Was alles pas vlak voor gebruik, dan blijft het langer goed.

# restaurant, cafe | cafe, *bar, wijn*, slijter*, *brouwer*, bier*, cocktail*, kroeg

wijn, wijnproeverij, natuurwijn
Elke wijn heeft een verhaal
Rood, wit of bubbels?
Een goed glas smaakt het best in goed gezelschap.
Een fles openen blijft elke keer een verrassing.
Te koude wijn verliest smaak, dus geef het glas even de tijd.

bier, biertje, speciaalbier, tripel, ipa, bockbier, herfstbok
Daar proosten we op
Blond, donker of flink hoppig?
Een bier om rustig voor te gaan zitten.
Een mooie schuimkraag blijft een kwestie van eer.
Spoel het glas eerst met koud water voor een mooiere kraag.

cocktail, mocktail, spritz
Een feestje in een glas
Zoet, zuur of bitter?
Met zo'n glas begint de avond vanzelf.
De garnering erop, en dan pas is het af.
Veel ijs in het glas smelt langzamer dan een paar blokjes.

terras, terrasweer
Buiten smaakt alles beter
Een plekje in de zon of in de schaduw?
Even zitten wordt vanzelf een uurtje.
Eén zonnestraal en iedereen wil naar buiten.
Neem een vest mee voor als het later wordt.

vrijmibo, borrel
Daar proosten we op
Met wie [schuif jij|schuift u|schuiven jullie] het liefst aan?
Een goede reden om weer eens bij te praten.
De beste gesprekken staan nooit in de agenda.
Bestel er meteen een kan water en iets te eten bij.

# | imker*, bijen*, honing*, *boer*

honing, lentehoning, zomerhoning
Met dank aan de bijen
Op brood, in de thee of zo van de lepel?
Een heel bloeiseizoen in één potje.
Geen twee oogsten smaken hetzelfde.
Versuikerde honing wordt weer vloeibaar in een badje lauw water.

# fitness | crossfit, *trainer, *sport*, hardlo*, loop*, fysio*, kine*, *boks*

krachttraining, gewichten, dumbbells, kettlebell
Sterker, herhaling voor herhaling
Welke oefening [sla jij|slaat u|slaan jullie] het liefst over?
Niemand hoeft sterk te zijn om te beginnen.
Wat eerst zwaar was, is op een dag de warming-up.
Eerst de techniek, dan pas meer gewicht.

hardlopen, marathon, duurloop, hardloopgroep, start to run
Kilometer voor kilometer
Lopen met muziek of zonder?
Veters strikken is de grootste stap.
De eerste kilometer zegt nooit iets over de rest.
In een rustig tempo lukt praten nog in hele zinnen.

bootcamp, groepsles, groepslessen, hiit, spinning
Samen zweten gaat makkelijker
Welk nummer sleept [jou|u|jullie] door de laatste minuut?
In een groep lukt die laatste ronde ineens wel.
Vooraf zucht iedereen, achteraf straalt iedereen.
Begin iets rustiger dan nodig lijkt, dan blijft er wat over voor het eind.

training, workout, personal training
Beginnen is het halve werk
Sporten in de ochtend of in de avond?
Een vaste afspraak werkt beter dan wachten op motivatie.
De zin komt vaak pas na de warming-up.
Zet trainingen in de agenda, net als elke andere afspraak.

boksen, kickboksen, boksles
Handschoenen aan, hoofd leeg
Ooit al op een bokszak geslagen?
Even alleen maar bezig zijn met de volgende stoot.
Drie minuten duren nergens zo lang als hier.
Adem uit bij elke stoot.

intervaltraining
Versnellen en op adem komen
Liever kort en hard, of lang en rustig?
Afwisseling houdt trainen leuk.
De pauze lijkt altijd korter dan het blok.
Begin zo dat het laatste blok net zo snel kan als het eerste.

mobiliteit, stretchen
Soepel blijven loont
Waar [ben jij|bent u|zijn jullie] het stijfst?
Soepel bewegen is de hele dag te merken.
Het wordt vaak overgeslagen, en doet toch zo goed.
Vijf minuten per dag is al een goed begin.

spierpijn, rustdag, herstel
Ook dat hoort bij trainen
Wat helpt [jou|u|jullie] na een zware training?
In een goed schema zit ook rust.
Sterker worden gebeurt tussen het sporten door.
Slaap genoeg en blijf rustig in beweging.

squat, deadlift, bankdrukken
Techniek gaat voor
Favoriete oefening of noodzakelijk kwaad?
Met goede begeleiding voelt het meteen anders.
Het ziet er simpel uit, tot de laatste herhaling.
Film een set van opzij om de houding terug te zien.

eiwit, eiwitten, creatine, sportvoeding
Geen wondermiddelen
Wat [zou jij|zou u|zouden jullie] hierover willen weten?
Met goed advies wordt kiezen makkelijker.
Over weinig dingen wordt in de sportschool zoveel gepraat.
Zorg eerst dat de gewone maaltijden kloppen.

motivatie, discipline, volhouden
Dag voor dag
Wat krijgt [jou|u|jullie] van de bank?
Samen is doorgaan een stuk makkelijker.
De zin komt vaak pas na het beginnen.
Leg de sportspullen de avond ervoor al klaar.

# yoga, fitness | pilates*, mindful*, adem*, wellness, *yoga*

yoga, yogales, yogalessen, vinyasa, hatha
Even alleen de mat
Naar welke houding [kijk jij|kijkt u|kijken jullie] altijd uit?
Lenig zijn hoeft niet, komen is genoeg.
Dezelfde houding voelt elke dag anders.
Stokt de adem, ga dan iets minder diep in de houding.

yin, yin yoga, yoga nidra
Langzaam mag ook
Stilliggen: heerlijk of een hele opgave?
Even nergens heen en niets te presteren.
Niets doen blijkt vaak de moeilijkste oefening.
Leg een deken klaar, want een lichaam in rust koelt snel af.

pilates, reformer
Kleine beweging, groot verschil
Welke spier [ontdekte jij|ontdekte u|ontdekten jullie] pas door pilates?
Rustig, precies en pittiger dan het eruitziet.
Het lijkt zo makkelijk, tot het trillen begint.
Langzamer bewegen maakt een oefening vaak juist zwaarder.

meditatie, mediteren, ademwerk, ademhaling
Adem in, adem uit
Waar [kom jij|komt u|komen jullie] het best tot rust?
Een moment waarop er even niets hoeft.
Afdwalen en terugkomen: dat is de hele oefening.
Begin met twee minuten op een vast moment van de dag.

stoelyoga, bureauyoga
Een stoel is genoeg
Hoeveel uur [zit jij|zit u|zitten jullie] op een dag?
Bewegen kan ook zonder mat.
Kleine bewegingen doen vaak verrassend veel.
Zet beide voeten plat op de grond en maak de rug lang.

onderrug, rugpijn, nekpijn, stijve nek
Het lijf geeft een seintje
Wat geeft [jou|u|jullie] verlichting?
Een beetje aandacht hiervoor doet vaak al goed.
Het valt pas op als het gaat zeuren.
Wissel vaak van houding en laat aanhoudende klachten nakijken.

chaturanga, hoofdstand, handstand
Stap voor stap
Welke houding [vind jij|vindt u|vinden jullie] het lastigst?
Met begeleiding komt het steeds dichterbij.
Wiebelen en opnieuw proberen hoort erbij.
Werk eerst aan een stevige basis.

ochtendritueel, ochtendroutine, zonnegroet
Rustig de dag in
Wat [doe jij|doet u|doen jullie] als eerste na het opstaan?
Een goed begin werkt uren door.
De stilste minuten zijn vaak de fijnste.
Begin met vijf minuten, nog voor de telefoon aangaat.

# hair | barb*, *kapper*, kapsalon, kapster

balayage, highlights, blond
Alsof de zon het zelf deed
Warme of koele tinten?
Een paar lichtere lokken en alles oogt anders.
Pas na het föhnen laat de kleur zich echt zien.
Gebruik hittebescherming, want opgelicht haar is kwetsbaarder.

haarkleur, kleuring, uitgroei, koper
Kleur doet zoveel
Welke haarkleur [zou jij|zou u|zouden jullie] ooit nog willen proberen?
Een frisse kleur en de spiegel is weer een feestje.
Het uitspoelen blijft het spannendste moment.
Met lauw water wassen houdt de kleur langer mooi.

krul, krullen
Elke krul heeft een eigen wil
Aan de lucht drogen of met de diffuser?
Met de juiste coupe vallen krullen vanzelf mooier.
Geen twee krullenbossen zijn hetzelfde.
Knijp krullen droog met een katoenen shirt in plaats van te wrijven.

kapsel, coupe, knipbeurt, bob, pony, knippen
Dat net-geknipt-gevoel
Alleen de puntjes of eens iets heel anders?
Een frisse coupe doet meer dan een nieuwe outfit.
Die eerste blik in de spiegel verveelt nooit.
Neem een foto mee, die zegt meer dan een beschrijving.

fade, skin fade, opscheer, taper fade
Strak tot in de nek
Low, mid of high fade?
Vers geknipt loopt toch anders de deur uit.
Een goede overgang is millimeterwerk.
Om de twee à drie weken bijwerken houdt een fade strak.

baard
Een baard verdient onderhoud
Stoppels of een volle baard?
Achteroverleunen en er strak weer uit komen.
De lijnen maken het verschil.
Trim een baard altijd droog, want nat haar lijkt langer.

bruidskapsel, opsteekkapsel
Haar voor een grote dag
Strak opgestoken of lekker losjes?
Een kapsel voor alle foto's én de dansvloer.
Er zitten altijd meer speldjes in dan iemand denkt.
Draag iets met knoopjes, dan hoeft er niets over het hoofd.

curtain bangs
Kleine knip, groot verschil
Durven of nog even twijfelen?
Een nieuwe look, zonder lengte in te leveren.
Een paar lokken veranderen het hele gezicht.
Föhn ze met een ronde borstel van het gezicht af.

pluizig haar, droog haar, dode punten
Haar met een eigen wil
Wat werkt bij [jou|u|jullie] het best?
Goede verzorging begint bij goed kijken.
Sommige dagen werkt het gewoon niet mee.
Dep het haar droog in plaats van te wrijven.

grijs haar, grijze haren
Zilver mag er zijn
Verven of laten uitgroeien?
Met de juiste coupe komt elke tint tot zijn recht.
Grijs worden gaat bij iedereen anders.
Af en toe zilvershampoo houdt een gele gloed weg.

vlecht, vlechten
Streng voor streng
Strak of lekker losjes?
Zo zit het haar de hele dag goed.
Het oogt simpeler dan het is.
Trekt het aan de hoofdhuid, dan mag het losser.

# beauty | nagel*, nail*, wimper*, pedicure, massage*, masseu*, visagi*, schoonheid*, huid*

nagels, gellak, gelnagels, biab, manicure, nail art, chrome nagels
Nagels om naar te blijven kijken
Naturel of een opvallende kleur?
Een klein detail dat de hele dag plezier geeft.
De kleur kiezen is vaak het lastigste deel.
Elke dag een drupje nagelriemolie houdt de randjes netjes.

pedicure, voeten
Voeten verdienen ook aandacht
Wanneer kregen [jouw|uw|jullie] voeten voor het laatst aandacht?
Even zitten, en daarna als nieuw de deur uit.
Ze dragen ons de hele dag en komen toch als laatste aan de beurt.
Knip teennagels recht af en niet te kort.

wimpers, wimperlift, lash lift, wimperextensions
Wat een oogopslag
Wimpers: liever subtiel of lekker vol?
Opstaan en al bijna klaar zijn.
Precisiewerk, haartje voor haartje.
Borstel wimpers elke ochtend even zachtjes in model.

wenkbrauwen, brows, brow lift
Wenkbrauwen maken het gezicht
Strak in model of lekker natuurlijk?
Een kleine behandeling die meteen opvalt.
Eén haartje kan het verschil maken.
Epileer bij daglicht en neem tussendoor afstand van de spiegel.

gezichtsbehandeling, facial, huidverzorging, skincare, dubbel reinigen
Tijd voor [je|uw|jullie] huid
Welk product [gebruik jij|gebruikt u|gebruiken jullie] echt elke dag?
Ogen dicht en even helemaal niets.
Geen huid is hetzelfde, en dat houdt het vak boeiend.
Probeer één nieuw product tegelijk, dan is duidelijk wat werkt.

make-up, lippenstift, visagie, mascara
Een beetje kleur doet wonderen
Zonder welk product [ga jij|gaat u|gaan jullie] de deur niet uit?
Helemaal [jezelf|uzelf], met net dat beetje extra.
Het mooiste moment is de eerste blik in de spiegel.
Bekijk een kleur altijd even bij daglicht.

massage, ontspanningsmassage, hotstone
Schouders omlaag
Waar zit bij [jou|u|jullie] de meeste spanning?
Telefoon uit en even niets hoeven.
Die diepe zucht na een paar minuten zegt genoeg.
Plan erna niets dringends, dan duurt de rust langer.

zonnebrand, spf
Smeren maar
Elke dag of alleen op vakantie?
Het beste product is het product dat fijn smeert.
Oren en nek worden het vaakst vergeten.
Smeer buiten elke twee uur opnieuw.

acne, rosacea, pigmentvlekken, ingegroeide haartjes
Veel mensen kennen het
Wat [zou jij|zou u|zouden jullie] hierover willen weten?
Een goede aanpak begint met goed kijken.
Het komt vaker voor dan foto's doen geloven.
Blijf er zoveel mogelijk vanaf en vraag op tijd advies.

droge huid, gevoelige huid, winterhuid
Mild is het toverwoord
Wat helpt bij [jou|u|jullie] het best?
De juiste verzorging is meteen te voelen.
Kou, wind en verwarming laten zich snel merken.
Was met lauw water en smeer direct daarna.

# | tattoo*, tatoe*

tattoo, tatoeage, fineline, sleeve, flash
Een verhaal in inkt
Welke tattoo staat nog op [jouw|uw|jullie] lijstje?
Dat idee in [je|uw|jullie] hoofd verdient een schets.
Het stencil zit, en dan begint het echt.
Houd een nieuwe tattoo uit de zon en krab er niet aan.

# handmade, art, interior | kerami*, pottenbak*, kaars*, sieraden*, *smid, zeep*, hout*, meubel*, naai*

keramiek, mok, mokken, servies, klei
Het begon als een homp klei
Strak en effen, of juist lekker grillig?
Iets moois om elke dag even vast te pakken.
De oven openen blijft elke keer spannend.
Keramiek houdt niet van plotselinge temperatuurverschillen.

kaars, kaarsen, geurkaars, geurkaarsen, sojakaarsen
Kaarsje aan, wereld uit
Wanneer gaan bij [jou|u|jullie] de kaarsen aan?
Eén vlammetje en de hele kamer voelt anders.
Gieten gaat snel, het wachten duurt het langst.
Knip de lont voor het aansteken terug tot een halve centimeter.

sieraad, sieraden, oorbellen, ketting, armband, ring, trouwringen, zegelring
Klein detail, groot effect
Goud of zilver?
Om cadeau te geven of stiekem zelf te houden.
Hoe kleiner het werk, hoe meer geduld erin zit.
Doe sieraden pas om na parfum en crème.

haken, breien, gehaakt, gehaakte, gebreide, garen, wol, sokkenwol
Steek voor steek
Eén project tegelijk of vijf door elkaar?
In elke steek zit tijd en aandacht.
Nog één toertje, en ineens is het middernacht.
Koop genoeg garen uit hetzelfde verfbad.

zeep, zeepje, shampoo bar
Een beetje luxe bij de kraan
Fris, bloemig of kruidig?
Zo wordt iets alledaags een fijn moment.
Snijden blijft het leukste klusje.
Op een bakje met gaatjes gaat een blok veel langer mee.

hout, eiken, eikenhout, snijplank
Hout vertelt zijn eigen verhaal
Licht of donker hout?
Iets wat met de jaren alleen maar mooier wordt.
Bij de eerste laag olie komt de nerf tot leven.
Zet massief hout niet vlak naast de verwarming.

kerstkaarten, wenskaarten, bedankkaartjes, ansichtkaarten
Echte post blijft het leukst
Wie verdient er een kaartje van [jou|u|jullie]?
Een klein gebaar dat lang op de kast staat.
Een handgeschreven envelop gaat altijd als eerste open.
Eén persoonlijke zin zegt meer dan een lange tekst.

borduren, borduurwerk, macramé
Draadje voor draadje
Wie heeft dit zelf al eens geprobeerd?
De uren werk zijn eraan af te zien.
Langzaam komt het patroon tevoorschijn.
Houd de spanning overal gelijk, dan wordt het werk mooi egaal.

vaas, vazen
Ook zonder bloemen mooi
[Houd jij|Houdt u|Houden jullie] van strak of juist van speels?
Zo krijgt een lege hoek meteen karakter.
Soms maakt één vorm de hele tafel af.
Zet verschillende hoogtes bij elkaar voor een levendig geheel.

# art, handmade | illustr*, ontwerp*, grafisch*, kunst*

schilderij, doek, olieverf, acryl
Het begon met een leeg doek
Waar gaat [jouw|uw|jullie] oog als eerste naartoe?
Eén werk kan een hele kamer veranderen.
Weten wanneer het af is, blijft het moeilijkst.
Hang een schilderij met het midden op ooghoogte.

aquarel, aquarellen, waterverf
Water doet de helft van het werk
Zachte tinten of felle kleuren?
Licht en kleur om lang naar te kijken.
Het water heeft altijd het laatste woord.
Hang een aquarel achter glas en uit de zon.

illustratie, tekening, schets, schetsen, schetsboek
Alles begint met één lijn
Wat [tekende jij|tekende u|tekenden jullie] vroeger het liefst?
Een tekening zegt wat met woorden niet lukt.
Achter elke rake lijn zitten er tien die zijn uitgegumd.
In spiegelbeeld valt meteen op wat nog niet klopt.

print, poster, artprint
Voor die ene lege muur
Eén grote blikvanger of een muur vol?
Lijstje erom en de kamer is anders.
Op papier ziet werk er toch altijd anders uit.
Een passe-partout geeft een print meer ruimte.

logo, huisstijl, branding, merkkleuren
In één oogopslag herkenbaar
Welk logo [kun jij|kunt u|kunnen jullie] uit het hoofd tekenen?
Een goede eerste indruk begint bij het beeld.
Hoe simpeler het oogt, hoe meer schetsen eraan voorafgingen.
Een goed logo werkt ook klein en in zwart-wit.

linosnede, linoprint, zeefdruk
Elke afdruk is anders
Zwart-wit of liever kleur?
Er is vast een muur die hierop wacht.
Het papier optillen blijft het spannendste moment.
Maak eerst een proefdruk op goedkoop papier.

muurschildering
De muur als doek
Welke plek kan wel wat kleur gebruiken?
Zo krijgt een ruimte een eigen verhaal.
Wat klein begon op papier, wordt ineens levensgroot.
Een schone, droge ondergrond is het halve werk.

creatieve blokkade, artblock, art block
Elke maker kent het
Wat helpt [jou|u|jullie] weer op gang?
Soms is een frisse blik al genoeg.
Er zijn dagen dat het papier leeg blijft.
Krabbel tien minuten zonder dat het iets hoeft te worden.

# photography | *fotogra*, video*

bruiloft, trouwreportage, bruidspaar, huwelijk, trouw
Eén dag, voor altijd in beeld
Geposeerd of liever spontaan?
De dag vliegt voorbij, de foto's blijven.
De mooiste momenten staan nooit in het draaiboek.
Plan rond zonsondergang een kwartiertje voor foto's met z'n tweeën.

portret, portretten, fotoshoot, shoot, minishoot
Echt is het mooist
Liever voor of achter de camera?
Wie zich op zijn gemak voelt, staat er vanzelf goed op.
De beste foto valt vaak net tussen twee poses in.
Draag iets wat lekker zit, want dat is te zien.

newborn, newbornshoot, gezinsshoot, familieshoot
Voor later, als ze groot zijn
Welke foto van vroeger is [jou|u|jullie] het dierbaarst?
Deze tijd komt niet terug, de foto's blijven.
De kleinste bepaalt altijd het tempo.
Kies kleding in rustige kleuren die bij elkaar passen.

camera, camera's, objectief, analoog
Het begint met kijken
Waarmee [maakte jij je|maakte u uw|maakten jullie je] eerste foto's?
Er is altijd iets wat een foto verdient.
Het beste toestel is het toestel dat meegaat.
Bewaar apparatuur droog en stofvrij.

tegenlicht, ochtendmist, blauwe uur
Het licht maakt het beeld
Op welk moment van de dag [fotografeer jij|fotografeert u|fotograferen jullie] het liefst?
Zo wordt een gewone plek bijzonder.
Een paar minuten later ziet alles er weer anders uit.
Probeer een paar belichtingen en vergelijk ze achteraf.

# fashion | vintage*, kleding*, *mode*, tweedehands*, stylist*, schoen*

jurk, jurkje, kleedje, zomerjurk
Eén jurk en klaar
Met sneakers of met hakken?
Aantrekken en de outfit is af.
Soms is één rondje voor de spiegel al genoeg.
Ga bij het passen ook even zitten.

jeans, spijkerbroek, denim
Op zoek naar die ene jeans
Wijd, recht of skinny?
Een goede jeans past bij alles in de kast.
De juiste pasvorm is meteen te zien.
Was jeans binnenstebuiten en koud, dan blijft de kleur mooi.

jas, jassen, blazer, winterjas, winterjassen, regenjas
De jas maakt de outfit
Neutraal of een opvallende kleur?
Van een goede jas [heb je|hebt u|hebben jullie] jaren plezier.
Eén laag erover en alles klopt ineens.
Let bij het passen eerst op de schouders.

trui, vest, knitwear
Truienweer is het beste weer
Oversized of aansluitend?
Om aan te trekken en niet meer uit te doen.
Iedereen wil altijd eerst even voelen.
Leg breisels opgevouwen in de kast, want op een hanger rekken ze uit.

schoenen, sneakers, laarzen
Goede schoenen maken de outfit
Hoeveel paar staan er bij [jou|u|jullie] in de gang?
Het juiste paar maakt alles af.
Er is altijd plek voor nog één paar.
Pas schoenen in de middag, dan zijn voeten iets groter.

tas, tassen, handtas, handtassen
De tas maakt het af
Wat zit er altijd in [jouw|uw|jullie] tas?
Een goede tas gaat overal mee naartoe.
Hoe groot een tas ook is, vol raakt hij altijd.
Vul een tas in de kast op met papier, dan blijft de vorm mooi.

linnen
Kreukels horen erbij
Strijken of lekker laten kreuken?
Luchtig, en met de jaren steeds zachter.
Weinig stoffen worden zo mooi oud.
Hang linnen vochtig op, dat scheelt strijken.

vintage, tweedehands
Kleding met een verhaal
Wat is [jouw|uw|jullie] beste vondst ooit?
De volgende favoriet heeft misschien al een leven achter zich.
Het leukste stuk is vaak niet waar de zoektocht om begon.
Ga af op de afmetingen, want oude maten vallen anders.

capsule wardrobe, kledingkast, basics
Meer doen met minder
Welk kledingstuk [draag jij|draagt u|dragen jullie] het vaakst?
Als alles bij elkaar past, is kiezen zo gebeurd.
Uiteindelijk winnen steeds dezelfde favorieten.
Bedenk voor elke aankoop drie combinaties.

sjaal, sjaaltjes, muts, handschoenen
Het detail dat het afmaakt
Ton sur ton of juist opvallend?
Zo voelt een vertrouwde outfit weer nieuw.
Iets kleins kan de hele look veranderen.
Laat één kleur uit de outfit terugkomen.

trouwjurk, trouwpak, galajurk
Voor een grote dag
Klassiek of juist verrassend?
Passen is al de helft van de voorpret.
Bij de juiste keuze wordt het even stil.
Neem bij het passen de schoenen mee.

# | *muziek*, band, zang*, muzikant*, gitaar*, piano*, dj, podcast*, dans*, gam*, stream*

gitaar, piano, gitaarles, pianoles, muziekles, zangles
Het begint met één noot
Welk nummer [zou jij|zou u|zouden jullie] willen leren?
Voor muziek is het nooit te laat.
Twintig keer gaat het mis, en dan ineens niet meer.
Elke dag tien minuten oefenen doet meer dan één keer een uur.

optreden, concert
Live klinkt alles anders
Vooraan bij het podium of liever achterin?
Er gaat niets boven livemuziek.
De minuut voor het eerste nummer went nooit.
Bij de mengtafel is het geluid vaak het best.

aflevering, podcast
Oortjes in
Waar [luister jij|luistert u|luisteren jullie] het liefst?
Goed gezelschap voor onderweg of bij de afwas.
Het beste verhaal komt vaak als de microfoon net uit staat.
Download een aflevering vooraf, dan speelt die ook zonder bereik.

dans, dansen, dansles, salsa, hiphop, ballet
Vijf, zes, zeven, acht
Bij welk nummer [kun jij|kunt u|kunnen jullie] niet stil blijven zitten?
Plezier komt eerst, de pasjes volgen vanzelf.
Ineens hoeft niemand meer mee te tellen.
Leer eerst de voeten, de armen komen daarna.

# plants, interior | bloem*, *tuin*, hovenier*, kweker*

boeket, boeketten, bloemen, rozen, pioenrozen, plukboeket, zonnebloemen, dahlia's, narcissen
Zeg het met bloemen
Wie verdient er van [jou|u|jullie] een bloemetje?
Eén bos op tafel en het hele huis fleurt op.
Geen twee bossen worden ooit hetzelfde.
Snijd de stelen schuin af en ververs het water om de dag.

tulp, tulpen
Lente in een vaas
Eén kleur of alles door elkaar?
Een bos tulpen maakt elke tafel vrolijk.
Tulpen doen in de vaas precies waar ze zin in hebben.
Zet tulpen koel en uit de buurt van de fruitschaal.

droogbloemen, krans, kransen, kerstkrans, herfstkrans
Om lang van te genieten
Naturel of vol kleur?
Sfeer in huis, zonder veel omkijken.
Takje voor takje krijgt het vorm.
Uit de felle zon blijven de kleuren langer mooi.

kamerplant, monstera, calathea, ficus, pannenkoekenplant
Er past altijd nog een plant bij
Hoeveel planten staan er bij [jou|u|jullie] in huis?
Een beetje groen en de kamer leeft.
Een nieuw blad blijft een klein feestje.
Voel eerst aan de aarde en geef dan pas water.

stek, stekje, stekken
Van één plant naar twee
Stekken op water of meteen in de aarde?
Klein beginnen en het zelf zien groeien.
Elke dag even kijken of er al een worteltje is.
Zet stekjes licht, maar niet in de volle zon.

cactus, cactussen, vetplant
Groen voor wie weleens vergeet
[Geef jij|Geeft u|Geven jullie] eerder te veel of te weinig water?
Veel karakter, weinig werk.
Ze groeien traag, en dat is juist de charme.
Laat de aarde helemaal opdrogen tussen twee gietbeurten.

tuin, border, achtertuin, voortuin, tuinontwerp
Een tuin is nooit af
Strak aangelegd of lekker wild?
De fijnste kamer van het huis ligt buiten.
Elk seizoen ziet dezelfde plek er anders uit.
Af en toe veel water geven werkt beter dan elke dag een beetje.

moestuin, tomaten, oogst, zaaien
Zelf gekweekt smaakt beter
Wat [zou jij|zou u|zouden jullie] graag zelf kweken?
Een paar potten zijn al genoeg om te beginnen.
Het eerste groene puntje blijft bijzonder.
Zet er bij het zaaien meteen een naambordje bij.

orchidee, orchideeën
Geduld wordt beloond
Bij wie kwam een orchidee al eens opnieuw in bloei?
Wekenlang bloemen, met weinig werk.
Een nieuwe tak blijft een klein feestje.
Laat nooit water onder in de pot staan.

hangplant
Groen mag ook de hoogte in
Aan het plafond of op de kast?
Voor als de vensterbank al vol staat.
Elke week hangen ze weer een stukje lager.
Bovenin is het warmer, dus voel vaker aan de aarde.

rouwvliegjes, trips, spint, bladluis, wolluis
Ongenode gasten
Wat heeft bij [jou|u|jullie] geholpen?
Er op tijd bij zijn scheelt veel.
Vroeg of laat krijgt elke plantenliefhebber ermee te maken.
Zet de plant apart en controleer ook de buren.

verpotten, potgrond
Ruimte om te groeien
Welke plant is bij [jou|u|jullie] aan de beurt?
Blije wortels zijn aan het blad te zien.
De aarde belandt altijd overal.
Kies een pot die maar één maat groter is, met een gat onderin.

water geven, gele bladeren, bruine punten
De plant geeft een seintje
[Giet jij|Giet u|Gieten jullie] eerder te veel of te weinig?
Met wat advies wordt verzorgen een stuk makkelijker.
Elke pot heeft een eigen ritme.
Voel eerst met een vinger hoe vochtig de aarde is.

terrarium, kokedama, bonsai
Natuur in het klein
Waar zou dit bij [jou|u|jullie] komen te staan?
Voor een beetje groen is altijd plek.
Er valt steeds iets nieuws in te ontdekken.
Controleer eerst hoe vochtig het is en geef dan pas water.

bloembollen, blauwe druifjes, krokussen
Voorpret voor de lente
Naar welke bloei [kijk jij|kijkt u|kijken jullie] het meest uit?
Weinig werk voor zoveel kleur.
Het eerste puntje boven de grond blijft een feestje.
Plant bollen twee tot drie keer zo diep als ze hoog zijn.

snoeien
Ruimte voor nieuwe groei
Voorzichtig of flink de schaar erin?
Op tijd bijhouden scheelt later veel werk.
Eerst oogt het kaal, daarna komt het terug.
Gebruik schoon, scherp gereedschap en wacht als het vriest.

geveltuin, geveltuintje, balkon
Klein kan ook groen
Wat groeit er bij [jou|u|jullie] buiten?
Een paar planten maken al verschil.
Op weinig ruimte past verrassend veel.
Kijk eerst hoeveel uur zon de plek krijgt.

# interior, realEstate | aannemer*, *bouw*, klus*, schilder*, loodgieter*, tegel*, stukado*, keuken*, install*

woonkamer, zithoek, living
Hier begint thuiskomen
Wat is [jouw|uw|jullie] vaste plek in de woonkamer?
Een plek waar niemand meer weg wil.
Soms klopt alles pas na één keer schuiven.
Meerdere kleine lampen geven meer sfeer dan één grote.

keuken, kookeiland
Het hart van het huis
Open keuken of liever apart?
Een plek om te koken en te blijven hangen.
Elk feestje eindigt bij het aanrecht.
Goed licht boven het werkblad maakt elke dag verschil.

badkamer, inloopdouche
Hier begint de dag
Bad of douche?
Elke ochtend een beetje hotelgevoel.
In een badkamer telt elke centimeter.
Even droogtrekken na het douchen scheelt veel kalk.

slaapkamer
Nog vijf minuutjes
Licht en fris of donker en knus?
Een kamer om de dag los te laten.
De kamer die bezoek nooit ziet, verdient ook aandacht.
Kies warm, dimbaar licht naast het bed.

verf, behang, schilderwerk, muur, muren
Wat een muur al niet kan doen
Veilig wit of durven met kleur?
Dezelfde plek, een heel ander gevoel.
Het meeste werk zit in de voorbereiding.
Bekijk een staal zowel overdag als 's avonds.

vloer, parket, visgraat
Alles begint bij de vloer
Schoenen aan of uit in huis?
Een mooie vloer maakt van losse kamers één geheel.
De eerste rij bepaalt de rest.
Viltjes onder de stoelpoten voorkomen veel krassen.

gordijnen, raamdecoratie
Zo is een kamer af
Licht en luchtig of lekker verduisterend?
De hele ruimte voelt er zachter door.
Pas als de ramen zijn aangekleed, voelt het als thuis.
Hoog ophangen laat een kamer groter lijken.

verlichting, schemerlamp, hanglamp
Licht maakt de sfeer
Gaat bij [jou|u|jullie] de grote lamp weleens aan?
Dezelfde kamer voelt ineens heel anders.
Een huis laat zich pas 's avonds echt zien.
Verdeel lichtpunten over verschillende hoogtes.

vloerkleed, vloerkleden
Alles valt op zijn plek
Effen of met een patroon?
Meteen warmer, ook voor het oog.
Losse meubels worden ineens één geheel.
Plak de maat eerst met tape af op de vloer.

eethoek, eettafel
Hier komt iedereen samen
Rond of rechthoekig?
Een plek om lang na te tafelen.
Eten, werken, bijpraten: het gebeurt allemaal hier.
Houd rondom zo'n negentig centimeter vrij voor de stoelen.

zolder, zolderkamer
Ruimte onder het dak
Wat [zou jij|zou u|zouden jullie] met een extra kamer doen?
Soms is de extra ruimte er al.
Achter de dozen zit vaak de leukste plek van het huis.
Gebruik de lage kanten als bergruimte.

verbouwing, renovatie
Eerst stof, dan genieten
Welke ruimte [zou jij|zou u|zouden jullie] als eerste aanpakken?
Een goed plan scheelt veel gedoe.
Het wordt altijd eerst erger en dan pas mooi.
Houd tijd en geld achter de hand voor verrassingen.

# realEstate | hypothe*, immo*, vastgoed*

woning, appartement, tussenwoning, hoekwoning, gezinswoning, villa, woonboerderij
Wie voelt zich hier straks thuis?
Wat staat bovenaan [jouw|uw|jullie] woonwensenlijst?
Foto's zeggen veel, binnenstappen zegt alles.
Achter elke voordeur zit een verhaal.
Loop op verschillende tijdstippen eens door de buurt.

bezichtiging, open huis, kijkdag
Kom binnen, kijk rond
Waar [let jij|let u|letten jullie] als eerste op in een huis?
Of het klopt, blijkt pas binnen.
Vaak is het bij de voordeur al te zien.
Schrijf vragen vooraf op, want ter plekke vliegt de tijd.

hypotheek, woonlening, starters
Eerst rekenen, dan dromen
Wat [vind jij|vindt u|vinden jullie] het lastigst aan een huis kopen?
Weten wat er kan, zoekt een stuk rustiger.
Achter elke berekening zit een woonwens.
Reken ook de kosten naast de koopprijs mee.

overbieden, bieden
Bieden blijft spannend
[Bied jij|Biedt u|Bieden jullie] met het hoofd of met het hart?
Een goed bod begint bij een goede voorbereiding.
Wachten op dat ene telefoontje went nooit.
Bepaal vooraf een maximum en blijf daarbij.

erfpacht, vve, woz-waarde, overwaarde, energielabel, taxatie
Goed om uit te zoeken
Welke vraag [heb jij|hebt u|hebben jullie] hierover?
Weten hoe het zit, geeft rust.
Bij een huis hoort meer papierwerk dan gedacht.
Vraag de stukken op tijd op en lees ze helemaal.

verkoopklaar, verkoopstyling
De eerste indruk telt
Wat valt [jou|u|jullie] als eerste op in een huis?
Een goede presentatie begint voor de fotograaf komt.
Met minder spullen oogt alles ruimer.
Berg persoonlijke dingen op en laat veel licht binnen.

# pets | hond*, kat, katten*, dieren*, trim*, *uitlaat*, paard*, manege

hond, hondje, labrador, teckel, labradoodle, doodle
Het leven is leuker met een hond
Welke gekke gewoonte heeft [jouw|uw|jullie] hond?
Voor die kwispel is geen moeite te veel.
Ze hebben allemaal een eigen gebruiksaanwijzing.
Beloon goed gedrag meteen, dan snapt een hond waarvoor het is.

pup, puppy, puppycursus
Kleine pootjes, grote plannen
Wat sloopte [jouw|uw|jullie] pup als eerste?
Van een goede start heeft een hond een leven lang plezier.
Eerst vol gas, dan ineens in slaap.
Oefen kort en vaak: een paar minuten is genoeg.

kat, katten, poes, kitten, kittens, kater
De echte baas in huis
Wat is de vreemdste slaapplek van [jouw|uw|jullie] kat?
Een tevreden kat maakt het hele huis gezellig.
De doos wint het altijd van het mandje.
Veel katten drinken liever niet vlak naast hun voer.

vacht, trimbeurt, trimmen, getrimd
Fris van kop tot staart
Borstelen: feest of drama bij [jou|u|jullie] thuis?
Een verzorgde vacht knuffelt nog fijner.
Na afloop eerst even flink uitschudden.
Klitten beginnen vaak achter de oren en in de oksels.

paard, pony, buitenrit, paardrijles
Er gaat niets boven paarden
Bos of strand voor een buitenrit?
Op stal is de rest van de dag zo vergeten.
Even naar stal duurt nooit even.
Controleer de singel nog eens na het instappen.

vuurwerk, vuurwerkangst
Niet elk dier houdt van knallen
Hoe reageert [jouw|uw|jullie] huisdier op vuurwerk?
Op tijd voorbereiden scheelt veel stress.
Voor veel dieren zijn het spannende dagen.
Doe de gordijnen dicht en zorg voor een veilige schuilplek.

konijn, konijnen, cavia
Klein dier, groot karakter
Welke gekke gewoonte heeft [jouw|uw|jullie] dier?
Ook kleine huisgenoten verdienen het beste.
Eén ritselend zakje en ze staan klaar.
Zorg dat er altijd vers hooi ligt.

klitten, ruiperiode, verharen
Pak de borstel er maar bij
Hoe vaak [borstel jij|borstelt u|borstelen jullie]?
Bijhouden is fijner voor dier en baasje.
Een vacht is soms een dagtaak.
Borstel kort en vaak, en eindig met iets lekkers.

vlooien, teek, tekenbeet
Ongewenste meelifters
Heeft [jouw|uw|jullie] dier er weleens last van gehad?
Voorkomen scheelt een hoop gedoe.
Eén rondje buiten kan al genoeg zijn.
Vraag de dierenarts welk middel bij het dier past.

# parenting | kinder*, gastouder*, onthaalouder, kraam*, doula, baby*

baby, kraamtijd
Zo klein, en alles draait erom
Welk advies [had jij|had u|hadden jullie] eerder willen krijgen?
Alles wat de dag iets makkelijker maakt, is welkom.
De dagen zijn lang en de weken vliegen.
Stop altijd één setje kleren extra in de tas.

peuter, kleuter, dreumes
Klein mens, grote wil
Welke kinderuitspraak [vergeet jij|vergeet u|vergeten jullie] nooit meer?
Op deze leeftijd is alles een avontuur.
Zelf doen duurt langer, maar die trots is het waard.
Laat kiezen uit twee dingen die allebei goed zijn.

speelgoed, knutselen, speeltuin, buitenspelen
Spelen is serieus werk
Wat [speelde jij|speelde u|speelden jullie] vroeger het liefst?
Een beetje fantasie doet de rest.
Hoe viezer de handen, hoe leuker de middag.
Kondig vijf minuten van tevoren aan dat het tijd is om te stoppen.

driftbui, peuterpuberteit
Klein mens, grote gevoelens
Wat was bij [jou|u|jullie] thuis de gekste aanleiding?
Met wat steun wordt deze fase lichter.
Soms begint het met de verkeerde kleur beker.
Eerst samen rustig worden, praten komt daarna.

bedtijd, slaapritueel, gebroken nachten
Missie: slapen
Wat werkt bij [jou|u|jullie] thuis?
Van een rustige nacht knapt het hele gezin op.
Zodra het licht uitgaat, is iedereen klaarwakker.
Houd elke avond dezelfde volgorde aan.

schermtijd
Nog één filmpje dan
Welke afspraak geldt er bij [jou|u|jullie] thuis?
Met een leuk alternatief gaat stoppen makkelijker.
Aanzetten is nooit het probleem.
Spreek vooraf af wanneer het klaar is.

traktatie, kinderfeestje
Groot feest voor kleine mensen
Wat was bij [jou|u|jullie] het grootste succes?
Voor die trotse snoet is het allemaal te doen.
De voorpret begint weken van tevoren.
Vraag vooraf even naar allergieën.

# travel | hotel, b b, bed and breakfast, camping, vakantie*, wandel*, *gids, camper*

strand, zee, kust
Even uitwaaien
Meteen het water in of liever op het droge?
Aan zee gaat de klok vanzelf langzamer.
Het zand reist altijd mee naar huis.
Vroeg in de ochtend is het strand op zijn rustigst.

bergen, wandelen, wandeling, hike, bos
Stap voor stap naar buiten
Wat was [jouw|uw|jullie] mooiste wandeling ooit?
Een paar uur buiten voelt als een hele vakantie.
Onderweg smaakt een boterham altijd beter.
Download de route vooraf, want bereik is er niet overal.

stedentrip, citytrip, weekendje weg
Er even helemaal tussenuit
Alles plannen of gewoon op de bonnefooi?
Een paar dagen weg doet al zoveel.
De leukste plek stond niet op het lijstje.
Plan één ding per dag en laat de rest open.

kamperen, tent, camper, camping
Wakker worden in de buitenlucht
Wat gaat er altijd mee naar de camping?
Weinig nodig en toch alles bij de hand.
De eerste koffie buiten is de lekkerste.
Zorg dat de plek is ingericht voor het donker wordt.

duinen, heide, uitwaaien
Even het hoofd leeg
Waar [haal jij|haalt u|halen jullie] het liefst een frisse neus?
Een uurtje buiten doet al zoveel.
Wind, ruimte en verder even niets.
Ga vroeg, dan zijn de paden nog rustig.

waterval, bergmeer, aan het water
Om stil van te worden
Erin of alleen kijken?
Zo'n uitzicht is de omweg waard.
Op zulke plekken vergeet iedereen de tijd.
Trek schoenen met grip aan, want natte stenen zijn glad.

kasteel, kastelen, hanzesteden
Even terug in de tijd
Met een gids of liever zelf dwalen?
Een uitje om de tijd voor te nemen.
Elke muur heeft hier een verhaal.
Bekijk vooraf de openingstijden.

nachttrein, treinreis, interrail
De reis hoort er al bij
Welke route staat nog op [jouw|uw|jullie] lijstje?
De vakantie begint op het perron.
Het landschap schuift vanzelf voorbij.
Plan ruime overstappen.

stadsgezicht, skyline, uitzichtpunt
Even blijven kijken
Welk uitzicht [vergeet jij|vergeet u|vergeten jullie] nooit meer?
Hier mag tijd voor in de planning.
Van een afstand lijkt zelfs de drukte rustig.
Ga tegen de schemering, als de lichten aangaan.

# books | auteur, schrij*, bibliothe*, uitgever*, boekhandel

boek, roman, leestip
Nog één hoofdstuk dan
Welk boek ligt er nu op [jouw|uw|jullie] nachtkastje?
Er past altijd nog een boek op de stapel.
Sommige verhalen blijven lang na de laatste bladzijde hangen.
Lees de eerste bladzijde, die zegt meer dan de achterflap.

kinderboek, prentenboek, voorlezen
Nog een keer!
Welk boek [kende jij|kende u|kenden jullie] vroeger uit het hoofd?
Samen lezen is het fijnste kwartier van de dag.
Eén zin overslaan wordt meteen opgemerkt.
Laat kinderen zelf kiezen, ook als het weer hetzelfde boek is.

leesdip
Elke lezer kent het
Welk boek hielp [jou|u|jullie] er weer uit?
Soms ontbreekt alleen het juiste verhaal.
Soms wil geen enkel verhaal echt pakken.
Pak iets duns of een oude favoriet.

leesclub, boekenclub
Eén boek, veel meningen
Over welk boek [raak jij|raakt u|raken jullie] niet uitgepraat?
Napraten maakt lezen nog leuker.
Het lijkt soms of iedereen iets anders heeft gelezen.
Neem één gemarkeerde passage mee om te beginnen.

luisterboek, e-reader, e-book
De boekenkast gaat mee
Papier, scherm of oortjes?
Zo wordt elk wachtmoment een hoofdstuk.
Een goed verhaal werkt in elke vorm.
Probeer eerst een fragment.

thriller, detective
Het licht blijft nog even aan
Welke ontknoping [zag jij|zag u|zagen jullie] niet aankomen?
Zo spannend dat wegleggen lastig wordt.
Iedereen is verdacht, tot de laatste bladzijde.
Sla de achterflap over, die verklapt vaak te veel.

# marketing | *coach*, copywrit*, tekstschrij*, webdesign*, virtual*, consult*, social media*

website, webshop, homepage, seo
De voordeur van elk bedrijf
Waarop [haak jij|haakt u|haken jullie] af bij een website?
Een duidelijke site werkt ook buiten kantooruren door.
Schrappen kost meer tijd dan schrijven.
Bekijk elke pagina eerst op een telefoon.

nieuwsbrief, mailing, e-mailmarketing
Een plekje in de inbox
Welke nieuwsbrief [open jij|opent u|openen jullie] altijd?
Een goede mail voelt als post van een bekende.
De verzendknop blijft een beetje spannend.
Houd het bij één onderwerp en één knop per mail.

content, reels, social media, contentplanning
Goede content begint met een idee
Wat kost [jou|u|jullie] meer tijd: bedenken of maken?
Met een plan wordt posten een stuk lichter.
De snelste post doet het soms het best.
Elke vraag van een klant is een idee voor een post.

storytelling, personal branding
Een verhaal blijft hangen
Wat [vind jij|vindt u|vinden jullie] hier het lastigst aan?
Mensen kiezen graag voor iemand die ze kennen.
Wat zelf gewoon lijkt, is voor een ander vaak boeiend.
Begin bij één concreet moment.

acquisitie, netwerken, social selling
Het begint met een gesprek
Hoe [vond jij je|vond u uw|vonden jullie je] eerste klant?
Met een plan wordt de drempel lager.
Het eerste berichtje is het lastigst.
Stel eerst vragen en kom dan pas met een aanbod.

# | boekhoud*, account*, administrat*, belasting*, financ*

aangifte, btw, belastingaangifte, boekhouding, administratie, bonnetjes, jaarrekening
Cijfers op orde, hoofd leeg
Meteen bijhouden of alles op het laatste moment?
Minder papierwerk is meer tijd voor het echte werk.
Er duikt altijd nog ergens een bonnetje op.
Maak van elk bonnetje meteen een foto.

# | bijles*, huiswerk*, docent*, leraar, taal*, *onderwijs

bijles, examen, examens, examentraining, wiskunde, huiswerk
Tot het kwartje valt
Welk vak [vond jij|vond u|vonden jullie] het lastigst?
Soms is één andere uitleg al genoeg.
Het mooiste moment blijft: o, zit dat zo.
Overhoren werkt beter dan nog eens doorlezen.

# | schoonma*, poets*, glazenwas*, ruitenwas*, opruim*

schoonmaak, schoonmaken, poetsen, opruimen
Opgeruimd staat netjes
Welk klusje [stel jij|stelt u|stellen jullie] het langst uit?
Binnenkomen en alles is al gedaan.
Nog één keer omkijken als alles klaar is: heerlijk.
Werk van boven naar beneden, dan hoeft niets twee keer.

ramen, ruiten
Weer helder zicht
Zelf doen of liever uit handen geven?
Schone ramen maken de hele kamer lichter.
Goed werk is hier juist onzichtbaar.
Was ramen niet in de volle zon, want dat geeft strepen.

# | loodgieter*, install*, verwarming*, sanitair*, elektri*

ketel, verwarming, radiator, warmtepomp, cv-ketel
Lekker warm in huis
Op hoeveel graden staat [jouw|uw|jullie] thermostaat?
Een warm huis zonder omkijken, daar gaat het om.
Niemand denkt aan de verwarming, tot de eerste koude dag.
Plan onderhoud voordat het stookseizoen begint.

# | garage*, auto*, banden*, fiets*, rijwiel*

banden, winterbanden, zomerbanden, bandenwissel
Met goede banden de weg op
Wanneer [heb jij|hebt u|hebben jullie] de bandenspanning voor het laatst gecheckt?
Banden in orde? Dan rijdt het meteen een stuk fijner.
Een band vertelt precies hoe ermee gereden is.
Controleer de bandenspanning elke maand.

apk, keuring, onderhoudsbeurt, onderhoud
Zorgeloos de weg op
Ruim op tijd plannen of op het nippertje?
Even laten nakijken en weer gerust op pad.
Dat ene geluidje is in de werkplaats altijd ineens weg.
Loop af en toe zelf de verlichting na.

fiets, fietsen, e-bike, bakfiets, racefiets
Alles gaat beter op de fiets
Door weer en wind, of alleen als het droog is?
Op een fijne fiets valt zelfs tegenwind mee.
Een ketting die stil loopt, klinkt het mooist.
Harde banden trappen lichter en gaan minder snel lek.

# | *

cadeaubon, cadeaubonnen, cadeaukaart
Een cadeau dat altijd past
Wie [zou jij|zou u|zouden jullie] hiermee verrassen?
Voor iedereen die alles al heeft.
Iets uitzoeken voor een ander is al de helft van het plezier.
Schrijf er een paar eigen woorden bij, dat maakt het persoonlijk.

ons team, het team, teamuitje
Samen lukt het
Wat maakt voor [jou|u|jullie] een goed team?
Achter al het werk staan mensen met hart voor de zaak.
Met fijne mensen gaat alles makkelijker.
Zeg het ook hardop als iets goed gaat.

werkplaats, werkplek, atelier
Hier gebeurt het
[Werk jij|Werkt u|Werken jullie] netjes of in creatieve chaos?
Dit is de plek waar alles begint.
Alles heeft hier een eigen plek, meestal.
Vijf minuten opruimen aan het eind maakt de start makkelijker.

lente, voorjaar
De lente hangt in de lucht
Waaraan [merk jij|merkt u|merken jullie] dat het lente is?
Een mooi moment voor een frisse start.
Met het licht komt ook de energie terug.
Ga even naar buiten zodra de zon er is.

zomer
Lang leve de zomer
Wat hoort voor [jou|u|jullie] echt bij de zomer?
Lange dagen zijn er om van te genieten.
In de zomer gaat alles een tandje rustiger.
Op warme dagen is de ochtend het fijnste moment.

herfst, najaar
De herfst heeft ook wel wat
Wat [vind jij|vindt u|vinden jullie] het fijnst aan de herfst?
Tijd om het gezellig te maken.
Buiten verkleurt alles, binnen gaan de lampjes aan.
Pak overdag zoveel mogelijk daglicht mee.

sneeuw
Alles wit
Naar buiten of lekker binnen blijven?
Een goede reden om het warm en gezellig te maken.
Met sneeuw klinkt de hele wereld zachter.
Vertrek wat eerder en doe rustig aan.

zonsondergang, gouden uur
Wat een kleuren
Waar [zag jij|zag u|zagen jullie] de mooiste zonsondergang?
Hier blijf je vanzelf even voor staan.
Dit licht verveelt nooit.
Blijf nog even, want de mooiste kleuren komen vaak erna.

weekendgevoel, weekendplannen, bijna weekend
Op naar het weekend
Wat zijn [jouw|uw|jullie] plannen?
Een mooi moment voor iets leuks.
Het weekend begint met de voorpret.
Houd ook een dagdeel helemaal vrij.

kerstboom, kerstsfeer
De lampjes mogen aan
Wanneer staat bij [jou|u|jullie] de boom?
De gezelligste tijd van het jaar.
Met de lampjes aan voelt alles anders.
Begin op tijd, dan blijft december leuk.

sinterklaas, pakjesavond
Vol verwachting
Surprises, gedichten of alleen cadeaus?
De voorpret mag beginnen.
Het geheimzinnige gedoe is het halve feest.
Begin op tijd, want 5 december is er ineens.`);
