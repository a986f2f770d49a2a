import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'cafe, cater*, traiteur, *bakker*, taart*, food*, chocola*, ijs*, lunch*, hotel',
    ),
    subjects: parseSubjects(`
zuurdesem, desem, desembrood, zuurdesembrood
Desem laat zich niet opjagen
Korst of kruim: waar [ga jij|gaat u] voor?
Een dikke snee, wat goede boter en meer is niet nodig.
Meel, water, zout en tijd. Het blijft een klein wonder.
Laat desembrood helemaal afkoelen voor het aansnijden, anders wordt het klef.

brood, broden, stokbrood, volkorenbrood, speltbrood, roggebrood, focaccia
Er gaat niets boven vers brood
Het kapje: het lekkerste stuk of voor iemand anders?
Met goed brood op tafel is de maaltijd al half klaar.
De geur van warm brood went nooit.
Brood wordt in de koelkast sneller oud. Invriezen werkt beter.

croissant, croissantje, koffiekoeken
Elke kruimel waard
Laagje voor laagje of meteen happen?
Koffie erbij en de ochtend kan niet meer stuk.
Achter al die laagjes zit vouwen, rusten en weer vouwen.
Na een paar minuten in de oven zijn ze weer krokant.

taart, gebak, gebakje, taartje, verjaardagstaart, cheesecake, vlaai
Er is altijd een reden voor taart
Voor welke taart mogen ze [jou|u] wakker maken?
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
Welke smaak [zou jij|zou u] kiezen voor de grote dag?
Over de taart praten de gasten nog lang na.
Geen rit is zo spannend als die met een bruidstaart achterin.
Zet de taart op een koele plek, uit de zon.

koekje, cookies, speculaas, kruidnoten, pepernoten
Eentje is geentje
Hoelang blijft de koektrommel bij [jou|u] vol?
Precies wat er nog ontbrak bij de koffie.
Wachten tot ze zijn afgekoeld is het moeilijkste deel.
In een goed gesloten blik blijven ze het langst lekker.

kaneelbroodje, cinnamon rolls
Eén woord: kaneel
Afrollen of er meteen in bijten?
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
Hoeveel [kun jij|kunt u] er op?
Warm, goudbruin en met een flinke wolk poedersuiker.
Wie er een op heeft, is te herkennen aan de jas.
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
Hoeveel koppen gaan er bij [jou|u] op een dag doorheen?
Een goede kop koffie maakt de hele dag beter.
De geur van versgemalen koffie verveelt nooit.
Maal bonen pas vlak voor het zetten, dan blijft het aroma bewaard.

cappuccino, latte, flat white
Even pauze, met een laagje schuim
Koemelk of haver?
Twee handen om een warme kop, en de rest kan wachten.
Mooi melkschuim is te horen voor het te zien is.
Melk schuimt het mooist als die koud de kan in gaat.

ijskoffie, iced latte, cold brew
Koffie, maar dan ijskoud
Alleen in de zomer of het hele jaar door?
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
Matcha: meteen liefde of even wennen?
Voor wie eens iets anders wil dan koffie.
Zeven, kloppen, schenken: een klein ritueel.
Kokend water maakt matcha bitter. Rond de 75 graden is genoeg.

ontbijt, brunch, granola, ontbijtbox
Een goede reden om op te staan
Zoet of hartig in de ochtend?
Een dag die zo begint, kan bijna niet meer stuk.
De beste ochtenden zijn die zonder haast.
Dek de tafel de avond ervoor, dan begint de ochtend rustig.

broodje, tosti, sandwich, croque, bagel
Is het al lunchtijd?
Welk beleg verveelt [jou|u] nooit?
Hier mag de broodtrommel een dagje voor thuisblijven.
Rond twaalf uur heeft iedereen ineens hetzelfde idee.
Leg nat beleg zoals tomaat in het midden, dan blijft het brood stevig.`),
  },
  {
    nicheIds: ['restaurant', 'cooking', 'cafe'],
    tradeCues: splitList(
      'cater*, traiteur, food*, *slager*, frituur, snackbar, vis*, kaas*, *boer*, pizz*, groente*',
    ),
    subjects: parseSubjects(`
soep, pompoensoep, tomatensoep, erwtensoep, snert
Soep is altijd een goed idee
Met welke soep [ben jij|bent u] opgegroeid?
Een warme kom, een stuk brood en klaar.
Een pruttelende pan maakt elke keuken gezellig.
Smaakt soep wat vlak? Een drupje citroen of azijn haalt alles op.

pizza
Pizza is altijd het antwoord
De korstjes: opeten of laten liggen?
Om te delen, al hoeft dat natuurlijk niet.
Uren geduld voor het deeg, een paar minuten voor de oven.
Een overgebleven punt wordt weer krokant in de koekenpan.

pasta, spaghetti, ravioli, tagliatelle, carbonara
Vandaag is een pastadag
Welke pasta [zou jij|zou u] elke week kunnen eten?
Een bord pasta maakt van elke avond een goede avond.
Pasta wacht op niemand, dus iedereen aan tafel.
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
Wie staat er bij [jou|u] achter de barbecue?
Goed gezelschap erbij en de avond is compleet.
Eén rookpluim en de hele straat krijgt trek.
Houd een deel van het rooster vrij van kolen om rustig na te garen.

mosselen, mossel
Tijd voor een pan mosselen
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
Haal kaas een halfuur van tevoren uit de koelkast.`),
  },
  {
    nicheIds: ['restaurant', 'cafe'],
    tradeCues: splitList('cafe, *bar, wijn*, slijter*, *brouwer*, bier*, cocktail*, kroeg'),
    subjects: parseSubjects(`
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
Veel ijs in het glas smelt langzamer dan een paar blokjes.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('imker*, bijen*, honing*, *boer*'),
    subjects: parseSubjects(`
honing, lentehoning, zomerhoning
Met dank aan de bijen
Op brood, in de thee of zo van de lepel?
Een heel bloeiseizoen in één potje.
Geen twee oogsten smaken hetzelfde.
Versuikerde honing wordt weer vloeibaar in een badje lauw water.

bijenkast, bijenvolk, bijenvolken, de bijen
Het gonst hier
[Zou jij|Zou u] in een bijenkast durven kijken?
Wie bijen eenmaal bezig ziet, kijkt anders naar elke bloem.
Bij de kasten gaat alles vanzelf wat rustiger.
Bijen hebben het meest aan een tuin waar van lente tot herfst iets bloeit.`),
  },
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, *trainer, *sport*, hardlo*, loop*, fysio*, kine*, *boks*'),
    subjects: parseSubjects(`
krachttraining, gewichten, dumbbells, kettlebell
Sterker, herhaling voor herhaling
Welke oefening [sla jij|slaat u] het liefst over?
Sterk zijn hoeft niet om te beginnen.
Wat eerst zwaar was, is op een dag de warming-up.
Eerst de techniek, dan pas meer gewicht.

squat, lunges, leg day
Vandaag zijn de benen aan de beurt
Benen trainen: haat of liefde?
Met iemand die meekijkt, voelt elke herhaling zekerder.
De trap vertelt de volgende dag hoe het ging.
Houd de knieën in dezelfde richting als de tenen.

deadlift, deadliften
Oppakken, neerzetten, trots zijn
Op welk gewicht [mik jij|mikt u]?
Weinig voelt zo goed als een stang die loskomt van de vloer.
Vlak voor de lift wordt het even helemaal stil.
Houd de stang de hele weg dicht bij de benen.

hardlopen, marathon, duurloop, hardloopgroep, start to run
Kilometer voor kilometer
Lopen met muziek of zonder?
Veters strikken is de grootste stap.
De eerste kilometer zegt nooit iets over de rest.
Op een rustig tempo lukt praten nog in hele zinnen.

bootcamp, groepsles, groepslessen, hiit, spinning
Samen zweten gaat makkelijker
Welk nummer sleept [jou|u] door de laatste minuut?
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
Adem uit bij elke stoot.`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates*, mindful*, adem*, wellness, *yoga*'),
    subjects: parseSubjects(`
yoga, yogales, yogalessen, vinyasa, hatha
Even alleen de mat
Naar welke houding [kijk jij|kijkt u] altijd uit?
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
Welke spier [ontdekte jij|ontdekte u] pas door pilates?
Rustig, precies en pittiger dan het eruitziet.
Het lijkt zo makkelijk, tot het trillen begint.
Langzamer bewegen maakt een oefening vaak juist zwaarder.

meditatie, mediteren, ademwerk, ademhaling
Adem in, adem uit
Waar [kom jij|komt u] het best tot rust?
Een moment waarop er even niets hoeft.
Afdwalen en terugkomen: dat is de hele oefening.
Begin met twee minuten op een vast moment van de dag.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*, *kapper*, kapsalon, kapster'),
    subjects: parseSubjects(`
balayage, highlights, blond
Alsof de zon het zelf deed
Warme of koele tinten?
Een paar lichtere lokken en alles oogt anders.
Pas na het föhnen laat de kleur zich echt zien.
Gebruik hittebescherming, want opgelicht haar is kwetsbaarder.

haarkleur, kleuring, uitgroei, koper
Kleur doet zoveel
Welke haarkleur [zou jij|zou u] ooit nog willen proberen?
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

fade, skin fade, opscheer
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
Draag iets met knoopjes, dan hoeft er niets over het hoofd.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList(
      'nagel*, nail*, wimper*, pedicure, massage*, masseu*, visagi*, schoonheid*, huid*',
    ),
    subjects: parseSubjects(`
nagels, gellak, gelnagels, biab, manicure, nail art
Nagels om naar te blijven kijken
Naturel of een opvallende kleur?
Een klein detail waar [je|u] de hele dag plezier van hebt.
De kleur kiezen is vaak het lastigste deel.
Elke dag een drupje nagelriemolie houdt de randjes netjes.

pedicure, voeten
Voeten verdienen ook aandacht
Wanneer kregen [jouw|uw] voeten voor het laatst aandacht?
Even zitten, en daarna als nieuw de deur uit.
Ze dragen ons de hele dag en komen toch als laatste aan de beurt.
Knip teennagels recht af en niet te kort.

wimpers, wimperlift, lash lift, wimperextensions
Wat een oogopslag
Subtiel of lekker vol?
Opstaan en al bijna klaar zijn.
Precisiewerk, haartje voor haartje.
Borstel wimpers elke ochtend even zachtjes in model.

wenkbrauwen, brows, brow lift
Wenkbrauwen maken het gezicht
Strak in model of lekker natuurlijk?
Een kleine behandeling die meteen opvalt.
Eén haartje kan het verschil maken.
Epileer bij daglicht en neem tussendoor afstand van de spiegel.

gezichtsbehandeling, facial, huidverzorging, skincare
Tijd voor [je|uw] huid
Welk product [gebruik jij|gebruikt u] echt elke dag?
Ogen dicht en even helemaal niets.
Geen huid is hetzelfde, en dat houdt het vak boeiend.
Probeer één nieuw product tegelijk, dan is duidelijk wat werkt.

make-up, lippenstift, visagie
Een beetje kleur doet wonderen
Zonder welk product [ga jij|gaat u] de deur niet uit?
Helemaal [jezelf|uzelf], met net dat beetje extra.
Het mooiste moment is de eerste blik in de spiegel.
Bekijk een kleur altijd even bij daglicht.

massage, ontspanningsmassage, hotstone
Schouders omlaag
Nek, rug of voeten: wat mag er eerst?
Telefoon uit en even niets hoeven.
Die diepe zucht na een paar minuten zegt genoeg.
Plan erna niets dringends, dan duurt de rust langer.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tattoo*, tatoe*'),
    subjects: parseSubjects(`
tattoo, tatoeage, fineline, sleeve, flash
Een verhaal in inkt
Welke tattoo staat nog op [jouw|uw] lijstje?
Dat idee in [je|uw] hoofd verdient een schets.
Het stencil zit, en dan begint het echt.
Houd een nieuwe tattoo uit de zon en krab er niet aan.`),
  },
  {
    nicheIds: ['handmade', 'art', 'interior'],
    tradeCues: splitList(
      'kerami*, pottenbak*, kaars*, sieraden*, *smid, zeep*, hout*, meubel*, naai*',
    ),
    subjects: parseSubjects(`
keramiek, mok, mokken, servies, klei, vaas, vazen
Het begon als een homp klei
Strak en effen, of juist lekker grillig?
Iets moois om elke dag even vast te pakken.
De oven openen blijft elke keer spannend.
Keramiek houdt niet van plotselinge temperatuurverschillen.

kaars, kaarsen, geurkaars, geurkaarsen, sojakaarsen
Kaarsje aan, wereld uit
Wanneer gaan bij [jou|u] de kaarsen aan?
Eén vlammetje en de hele kamer voelt anders.
Gieten gaat snel, het wachten duurt het langst.
Knip de lont voor het aansteken terug tot een halve centimeter.

sieraad, sieraden, oorbellen, ketting, armband, ring, trouwringen
Klein detail, groot effect
Goud of zilver?
Om cadeau te geven of stiekem zelf te houden.
Hoe kleiner het werk, hoe meer geduld erin zit.
Doe sieraden pas om na parfum en crème.

haken, breien, gehaakt, gehaakte, gebreide, garen, wol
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
Zet massief hout niet vlak naast de verwarming.`),
  },
  {
    nicheIds: ['art', 'handmade'],
    tradeCues: splitList('illustr*, ontwerp*, grafisch*, kunst*'),
    subjects: parseSubjects(`
schilderij, doek, olieverf, acryl
Het begon met een leeg doek
Waar gaat [jouw|uw] oog als eerste naartoe?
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
Wat [tekende jij|tekende u] vroeger het liefst?
Een tekening zegt wat met woorden niet lukt.
Achter elke rake lijn zitten er tien die zijn uitgegumd.
In spiegelbeeld valt meteen op wat nog niet klopt.

print, poster, artprint
Voor die ene lege muur
Eén grote blikvanger of een muur vol?
Lijstje erom en de kamer is anders.
Op papier ziet werk er toch altijd anders uit.
Een passe-partout geeft een print meer ruimte.

logo, huisstijl, branding
In één oogopslag herkenbaar
Welk logo [kun jij|kunt u] uit het hoofd tekenen?
Een goede eerste indruk begint bij het beeld.
Hoe simpeler het oogt, hoe meer schetsen eraan voorafgingen.
Een goed logo werkt ook klein en in zwart-wit.`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('*fotogra*, video*'),
    subjects: parseSubjects(`
bruiloft, trouwreportage, bruidspaar, huwelijk, trouw
Eén dag, voor altijd in beeld
Geposeerd of liever spontaan?
De dag vliegt voorbij, de foto's blijven.
De mooiste momenten staan nooit in het draaiboek.
Plan rond zonsondergang een kwartiertje voor foto's met z'n tweeën.

portret, portretten, fotoshoot, shoot, minishoot
Gewoon zoals [je|u] bent
Liever voor of achter de camera?
Fotogeniek zijn hoeft niet, op [je|uw] gemak zijn wel.
De beste foto valt vaak net tussen twee poses in.
Draag iets wat lekker zit, want dat is te zien.

newborn, newbornshoot, gezinsshoot, familieshoot
Voor later, als ze groot zijn
Welke foto van vroeger is [jou|u] het dierbaarst?
Deze tijd komt niet terug, de foto's blijven.
De kleinste bepaalt altijd het tempo.
Kies kleding in rustige kleuren die bij elkaar passen.

gouden uur, zonsondergang, zonsopkomst
Dat licht
Zonsopkomst of zonsondergang?
In dit licht ziet alles er op zijn best uit.
Lang wachten, en dan moet het in vijf minuten gebeuren.
Wees er een halfuur eerder, want het licht verandert snel.`),
  },
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('vintage*, kleding*, *mode*, tweedehands*, stylist*, schoen*'),
    subjects: parseSubjects(`
jurk, jurkje, kleedje, zomerjurk
Eén jurk en klaar
Met sneakers of met hakken?
Aantrekken en de outfit is af.
Sommige jurken komen pas in de paskamer tot leven.
Ga bij het passen ook even zitten.

jeans, spijkerbroek, denim
Op zoek naar die ene jeans
Wijd, recht of skinny?
Een goede jeans past bij alles in de kast.
De juiste pasvorm is meteen te zien.
Was jeans binnenstebuiten en koud, dan blijft de kleur mooi.

jas, jassen, blazer, winterjas, winterjassen
De jas maakt de outfit
Neutraal of een opvallende kleur?
Van een goede jas [heb je|hebt u] jaren plezier.
Eén laag erover en alles klopt ineens.
Let bij het passen eerst op de schouders.

trui, vest, knitwear
Truienweer is het beste weer
Oversized of aansluitend?
Om aan te trekken en niet meer uit te doen.
Iedereen wil altijd eerst even voelen.
Leg breisels opgevouwen in de kast, want op een hanger rekken ze uit.

schoenen, sneakers, laarzen
Een outfit begint onderaan
Hoeveel paar staan er bij [jou|u] in de gang?
Het juiste paar maakt alles af.
Er is altijd plek voor nog één paar.
Pas schoenen in de middag, dan zijn voeten iets groter.

tas, tassen, handtas, handtassen
De tas maakt het af
Wat zit er altijd in [jouw|uw] tas?
Een goede tas gaat overal mee naartoe.
Hoe groot een tas ook is, vol raakt hij altijd.
Vul een tas in de kast op met papier, dan blijft de vorm mooi.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList(
      '*muziek*, band, zang*, muzikant*, gitaar*, piano*, dj, podcast*, dans*, gam*, stream*',
    ),
    subjects: parseSubjects(`
gitaar, piano, gitaarles, pianoles, muziekles, zangles
Het begint met één noot
Welk nummer [zou jij|zou u] willen leren?
Voor muziek is het nooit te laat.
Twintig keer gaat het mis, en dan ineens niet meer.
Elke dag tien minuten oefenen doet meer dan één keer een uur.

optreden, concert
Live klinkt alles anders
Vooraan bij het podium of liever achterin?
Sommige muziek hoort in een zaal.
De minuut voor het eerste nummer went nooit.
Bij de mengtafel is het geluid vaak het best.

aflevering, podcast
Oortjes in
Waar [luister jij|luistert u] het liefst?
Goed gezelschap voor onderweg of bij de afwas.
Het beste verhaal komt vaak als de microfoon net uit staat.
Download een aflevering vooraf, dan speelt die ook zonder bereik.

dans, dansen, dansles, salsa, hiphop, ballet
Vijf, zes, zeven, acht
Bij welk nummer [kun jij|kunt u] niet stil blijven zitten?
Plezier komt eerst, de pasjes volgen vanzelf.
Ineens hoeft niemand meer mee te tellen.
Leer eerst de voeten, de armen komen daarna.

game, stream, speedrun
Nog één potje dan
In welke game zitten [jouw|uw] meeste uren?
Samen is het altijd leuker.
Het beste moment komt altijd als niemand opneemt.
Na een korte pauze lukt dat lastige stuk vaak ineens wel.`),
  },
  {
    nicheIds: ['plants', 'interior'],
    tradeCues: splitList('bloem*, *tuin*, hovenier*, kweker*'),
    subjects: parseSubjects(`
boeket, boeketten, bloemen, rozen, pioenrozen, plukboeket
Zeg het met bloemen
Wie verdient er van [jou|u] een bloemetje?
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
Hoeveel planten staan er bij [jou|u] in huis?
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
[Geef jij|Geeft u] eerder te veel of te weinig water?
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
Wat [zou jij|zou u] graag zelf kweken?
Een paar potten zijn al genoeg om te beginnen.
Het eerste groene puntje blijft bijzonder.
Zet er bij het zaaien meteen een naambordje bij.`),
  },
  {
    nicheIds: ['interior', 'realEstate'],
    tradeCues: splitList(
      'aannemer*, *bouw*, klus*, schilder*, loodgieter*, tegel*, stukado*, keuken*, install*',
    ),
    subjects: parseSubjects(`
woonkamer, zithoek, living
Hier begint thuiskomen
Wat is [jouw|uw] vaste plek in de woonkamer?
Een plek waar niemand meer weg wil.
Soms klopt alles pas na één keer schuiven.
Meerdere kleine lampen geven meer sfeer dan één grote.

keuken, kookeiland
Het hart van het huis
Open keuken of liever apart?
Een plek om te koken en te blijven hangen.
Elk feestje eindigt in de keuken.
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
Viltjes onder de stoelpoten voorkomen veel krassen.`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('hypothe*, immo*, vastgoed*'),
    subjects: parseSubjects(`
woning, appartement, tussenwoning, hoekwoning, gezinswoning, villa
Wie voelt zich hier straks thuis?
Wat staat bovenaan [jouw|uw] woonwensenlijst?
Foto's zeggen veel, binnenstappen zegt alles.
Achter elke voordeur zit een verhaal.
Loop op verschillende tijdstippen eens door de buurt.

bezichtiging, open huis, kijkdag
Kom binnen, kijk rond
Waar [let jij|let u] als eerste op in een huis?
Of het klopt, blijkt pas binnen.
Vaak is het bij de voordeur al te zien.
Schrijf vragen vooraf op, want ter plekke vliegt de tijd.

hypotheek, woonlening, starters
Eerst rekenen, dan dromen
Wat [vind jij|vindt u] het lastigst aan een huis kopen?
Weten wat er kan, zoekt een stuk rustiger.
Achter elke berekening zit een woonwens.
Reken ook de kosten naast de koopprijs mee.`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('hond*, kat, katten*, dieren*, trim*, *uitlaat*, paard*, manege'),
    subjects: parseSubjects(`
hond, hondje, labrador, teckel, labradoodle, doodle
Het leven is leuker met een hond
Welke gekke gewoonte heeft [jouw|uw] hond?
Voor die kwispel is geen moeite te veel.
Elke hond heeft een eigen gebruiksaanwijzing.
Beloon goed gedrag meteen, dan snapt een hond waarvoor het is.

pup, puppy, puppycursus
Kleine pootjes, grote plannen
Wat sloopte [jouw|uw] pup als eerste?
Van een goede start heeft een hond een leven lang plezier.
Eerst vol gas, dan ineens in slaap.
Oefen kort en vaak: een paar minuten is genoeg.

kat, katten, poes, kitten, kittens, kater
De echte baas in huis
Wat is de vreemdste slaapplek van [jouw|uw] kat?
Een tevreden kat maakt het hele huis gezellig.
De doos wint het altijd van het mandje.
Veel katten drinken liever niet vlak naast hun voer.

vacht, trimbeurt, trimmen, getrimd
Fris van kop tot staart
Borstelen: feest of drama bij [jou|u] thuis?
Een verzorgde vacht knuffelt nog fijner.
Na afloop eerst even flink uitschudden.
Klitten beginnen vaak achter de oren en in de oksels.

paard, pony, buitenrit, paardrijles
Het mooiste uitzicht heeft twee oren
Bos of strand voor een buitenrit?
Op stal is de rest van de dag zo vergeten.
Even naar stal duurt nooit even.
Controleer de singel nog eens na het instappen.`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('kinder*, gastouder*, onthaalouder, kraam*, doula, baby*'),
    subjects: parseSubjects(`
baby, kraamtijd
Zo klein, en alles draait erom
Welk advies [had jij|had u] eerder willen krijgen?
Alles wat de dag iets makkelijker maakt, is welkom.
De dagen zijn lang en de weken vliegen.
Stop altijd één setje kleren extra in de tas.

peuter, kleuter, dreumes
Klein mens, grote wil
Welke kinderuitspraak [vergeet jij|vergeet u] nooit meer?
Op deze leeftijd is alles een avontuur.
Zelf doen duurt langer, maar die trots is het waard.
Laat kiezen uit twee dingen die allebei goed zijn.

speelgoed, knutselen, speeltuin, buitenspelen
Spelen is serieus werk
Wat [speelde jij|speelde u] vroeger het liefst?
Een beetje fantasie doet de rest.
Hoe viezer de handen, hoe leuker de middag.
Kondig vijf minuten van tevoren aan dat het tijd is om te stoppen.`),
  },
  {
    nicheIds: ['travel'],
    tradeCues: splitList(
      'hotel, b b, bed and breakfast, camping, vakantie*, wandel*, *gids, camper*',
    ),
    subjects: parseSubjects(`
strand, zee, kust
Even uitwaaien
Meteen het water in of liever op het droge?
Aan zee gaat de klok vanzelf langzamer.
Het zand reist altijd mee naar huis.
Vroeg in de ochtend is het strand op zijn rustigst.

bergen, wandelen, wandeling, hike, bos
Stap voor stap naar buiten
Wat is de mooiste wandeling die [jij|u] ooit maakte?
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
Wat gaat er altijd mee als [jij|u] gaat kamperen?
Weinig nodig en toch alles bij de hand.
De eerste koffie buiten is de lekkerste.
Zorg dat de plek is ingericht voor het donker wordt.`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('auteur, schrij*, bibliothe*, uitgever*, boekhandel'),
    subjects: parseSubjects(`
boek, roman, leestip
Nog één hoofdstuk dan
Welk boek ligt er nu op [jouw|uw] nachtkastje?
Er past altijd nog een boek op de stapel.
Sommige verhalen blijven lang na de laatste bladzijde hangen.
Lees de eerste bladzijde, die zegt meer dan de achterflap.

thriller, detective
Dat wordt laat vanavond
[Raad jij|Raadt u] de dader meestal op tijd?
Voor wie slaap toch al overschat vond.
Wegleggen lukt nooit op het geplande moment.
Sla de achterflap over, die verklapt vaak te veel.

kinderboek, prentenboek, voorlezen
Nog een keer!
Welk boek [kende jij|kende u] vroeger uit het hoofd?
Samen lezen is het fijnste kwartier van de dag.
Eén zin overslaan wordt meteen opgemerkt.
Laat kinderen zelf kiezen, ook als het weer hetzelfde boek is.

leesclub, boekenclub
Eén boek, zoveel meningen
Over welk boek [raak jij|raakt u] niet uitgepraat?
Napraten maakt een boek twee keer zo leuk.
Soms lijkt het of iedereen een ander boek las.
Markeer tijdens het lezen één zin om te bespreken.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList(
      '*coach*, copywrit*, tekstschrij*, webdesign*, virtual*, consult*, social media*',
    ),
    subjects: parseSubjects(`
website, webshop, homepage, seo
De voordeur van elk bedrijf
Waarop [haak jij|haakt u] af bij een website?
Een duidelijke site werkt ook buiten kantooruren door.
Schrappen kost meer tijd dan schrijven.
Bekijk elke pagina eerst op een telefoon.

nieuwsbrief, mailing, e-mailmarketing
Een plekje in de inbox
Welke nieuwsbrief [open jij|opent u] altijd?
Een goede mail voelt als post van een bekende.
De verzendknop blijft een beetje spannend.
Houd het bij één onderwerp en één knop per mail.

content, reels, social media, contentplanning
Goede content begint met een idee
Wat kost [jou|u] meer tijd: bedenken of maken?
Met een plan wordt posten een stuk lichter.
De snelste post doet het soms het best.
Elke vraag van een klant is een idee voor een post.

coaching, coachtraject, kennismakingsgesprek
Het begint met een goed gesprek
Welke stap [stel jij|stelt u] al een tijdje uit?
Hardop denken gaat beter met z'n tweeën.
Na de beste vraag blijft het vaak even stil.
Maak de eerste stap zo klein dat die vandaag nog lukt.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('boekhoud*, account*, administrat*, belasting*, financ*'),
    subjects: parseSubjects(`
aangifte, btw, belastingaangifte, boekhouding, administratie, bonnetjes
Cijfers op orde, hoofd leeg
Meteen bijhouden of alles op het laatste moment?
Minder papierwerk is meer tijd voor het echte werk.
Er duikt altijd nog ergens een bonnetje op.
Maak van elk bonnetje meteen een foto.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bijles*, huiswerk*, docent*, leraar, taal*, *onderwijs'),
    subjects: parseSubjects(`
bijles, examen, examens, examentraining, wiskunde, huiswerk
Tot het kwartje valt
Welk vak [vond jij|vond u] het lastigst?
Soms is één andere uitleg al genoeg.
Het mooiste moment blijft: o, zit dat zo.
Overhoren werkt beter dan nog eens doorlezen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('schoonma*, poets*, glazenwas*, ruitenwas*, opruim*'),
    subjects: parseSubjects(`
schoonmaak, schoonmaken, poetsen, opruimen
Opgeruimd staat netjes
Welk klusje [stel jij|stelt u] het langst uit?
Binnenkomen en alles is al gedaan.
Nog één keer omkijken als alles klaar is: heerlijk.
Werk van boven naar beneden, dan hoeft niets twee keer.

ramen, ruiten
Weer helder zicht
Zelf doen of liever uit handen geven?
Schone ramen maken de hele kamer lichter.
Goed werk is hier juist onzichtbaar.
Was ramen niet in de volle zon, want dat geeft strepen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('loodgieter*, install*, verwarming*, sanitair*, elektri*'),
    subjects: parseSubjects(`
ketel, verwarming, radiator, warmtepomp
Warm de winter door
Op hoeveel graden staat [jouw|uw] thermostaat?
Een warm huis zonder omkijken, daar gaat het om.
Niemand denkt aan de verwarming, tot de eerste koude dag.
Plan onderhoud voordat het stookseizoen begint.

kraan, afvoer, leiding, buitenkraan
Water hoort te blijven stromen
[Weet jij|Weet u] waar de hoofdkraan zit?
Op tijd laten kijken scheelt een hoop dweilen.
Het meeste werk zit straks uit het zicht.
Draai de hoofdkraan eens per jaar dicht en open, dan blijft die soepel.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('garage*, auto*, banden*, fiets*, rijwiel*'),
    subjects: parseSubjects(`
banden, winterbanden, zomerbanden, bandenwissel
Met goede banden de weg op
Wanneer [heb jij|hebt u] de bandenspanning voor het laatst gecheckt?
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
Harde banden trappen lichter en gaan minder snel lek.`),
  },
];
