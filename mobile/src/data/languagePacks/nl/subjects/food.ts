import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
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
];
