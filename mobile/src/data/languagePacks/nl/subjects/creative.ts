import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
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
];
