import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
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
];
