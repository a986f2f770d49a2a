import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Mode',
    synonyms: [
      'mode',
      'fashion',
      'kleding',
      'kledingwinkel',
      'kledingzaak',
      'kledingmerk',
      'boetiek',
      'boutique',
      'modezaak',
      'damesmode',
      'dameskleding',
      'herenmode',
      'modeblog',
      'modeblogger',
      'modeontwerper',
      'modeontwerpster',
      'kledingadvies',
      'personal stylist',
      'vintage kleding',
      'streetwear',
    ],
    topics: [
      'outfit',
      'jurk',
      'jeans',
      'trui',
      'blazer',
      'schoenen',
      'accessoires',
      'blouse',
      'tas',
      'jas',
    ],
    hashtags: {
      large: ['kleding', 'outfitinspo', 'styleinspo', 'fashionstyle', 'outfitideas'],
      medium: ['outfitinspiratie', 'stylingtips', 'kledingstijl', 'modeinspiratie', 'stijlvol'],
      small: ['eigenstijl', 'kledingtips', 'outfitvandedag', 'stijladvies', 'kledinginspiratie'],
    },
    angles: parseAngles(`
teach: outfit, kledingkast
Eerst combineren, dan kopen
[Kun je|Kunt u] drie outfits bedenken met wat er al in de kast hangt? Dan verdient dat nieuwe stuk een hanger.
Vraagt het om nieuwe schoenen en een ander leven, dan mag het in de winkel blijven.

teach: trui, vest, wol
Een trui ligt liever dan dat hij hangt
Op een hanger rekken de schouders uit en trekt het gewicht het breisel uit model.
Daarom droogt hij ook het best plat. Bij wol is luchten trouwens vaak al genoeg.

teach: blazer, jas, colbert
Bij een blazer beslissen de schouders
Bij een klassiek model valt de naad precies waar de schouder eindigt. Dat is later lastig te vermaken.
Mouwen en taille zijn voor een kleermaker veel eenvoudiger.

teach: jeans, spijkerbroek, denim
Zo blijft een donkere jeans langer donker
Binnenstebuiten wassen, op een lage temperatuur en alleen als het echt nodig is.
Drogen gaat aan de lucht, het liefst uit de zon.

teach: pasvorm, jurk, maat
Even gaan zitten in het pashokje
En daarna rekken, bukken en een stukje lopen. Kleding moet ook op de fiets nog goed zitten.
Wie nu al staat te sjorren, past beter een andere maat. Het label ziet toch niemand.

engage: vintage, kledingkast
Wat is het oudste dat [je|u] nog steeds draagt?
Vaak is er één kledingstuk dat elke verhuizing en elke opruimbui overleeft.
<Ik ben|We zijn> benieuwd naar het verhaal erachter.

engage: schoenen, outfit, accessoires
Schoenen eerst of schoenen als laatste?
De een bouwt de hele outfit van onderaf op. De ander pakt wat er in de gang staat.
Waar begint het bij [jou|u]?

engage: trend
Eerst uitgelachen, toen gekocht
Welke trend wilde [je|u] nooit dragen, tot hij opeens in twee kleuren in de kast hing?
De wijde broek heeft al heel wat mensen bekeerd.

story: jas, herinnering
Sommige kleren onthouden alles
Het jasje van de eerste werkdag, het shirt van die ene avond: even aantrekken en alles is er weer.
Daar staat op geen enkel waslabel iets over.

soft_sell: outfit, advies
Nog op zoek naar dat ene kledingstuk?
Als <ik weet|we weten> waar het voor is en waarin [je je|u zich] goed voelt, <denk ik|denken we> graag mee.
Een gewone dinsdag verdient net zoveel aandacht als een groot feest.
`),
  },
  handmade: {
    name: 'Handgemaakt',
    synonyms: [
      'handgemaakt',
      'handmade',
      'handwerk',
      'handwerken',
      'ambacht',
      'zelfgemaakt',
      'maker',
      'handgemaakte cadeaus',
      'etsy shop',
      'keramiek',
      'keramist',
      'keramiste',
      'pottenbakken',
      'pottenbakker',
      'haken',
      'breien',
      'naaien',
      'macramé',
      'handgemaakte sieraden',
      'kaarsen maken',
    ],
    topics: [
      'materiaal',
      'werktafel',
      'gereedschap',
      'cadeau',
      'verpakking',
      'details',
      'atelier',
      'marktkraam',
      'maatwerk',
      'maakproces',
    ],
    hashtags: {
      large: ['handmade', 'handgemaakt', 'handwerk', 'zelfgemaakt', 'handmadewithlove'],
      medium: ['metliefdegemaakt', 'creatiefbezig', 'ambacht', 'metdehandgemaakt', 'zelfmaken'],
      small: ['maakproces', 'koophandgemaakt', 'uithetatelier', 'echthandwerk', 'maakplezier'],
    },
    angles: parseAngles(`
teach: details, maakproces
Waarom geen twee stuks precies gelijk zijn
Het materiaal is elke keer net anders, en elke handbeweging ook. Kleine verschillen horen bij handwerk.
Wie een setje wil, vraagt het best naar stukken die tegelijk zijn gemaakt.

teach: materiaal, techniek
Eerst een proefje, dan het goede materiaal
Een nieuwe techniek doet zelden wat [je|u] verwacht. Op een restje blijkt dat voordat het iets kost.
Met een label eraan worden die proefjes vanzelf het beste naslagwerk.

teach: formaat, maten
Online handwerk kopen? Een liniaal helpt
Op een close-up is het formaat lastig te schatten. De maten even op papier tekenen voorkomt verrassingen.
Bij twijfel is een foto van het stuk in iemands hand zo gevraagd.

teach: cadeau, maatwerk, verpakking
Een handgemaakt cadeau heeft tijd nodig
Maken, afwerken en versturen duurt even. De datum hoort daarom al in het allereerste bericht.
Een week speling kan nooit kwaad, want sommige stappen laten zich niet opjagen.

teach: project, werktafel
Nog even een briefje voor het opruimen
Materiaal, maten en de volgende stap opschrijven en bij het project leggen scheelt later veel puzzelen.
Zeker als morgen stiekem volgende maand wordt.

engage: cadeau, aandenken
Wat is het mooiste stuk handwerk in [je|uw] huis?
Misschien een deken van oma, of een scheef kommetje dat voor geen goud weg mag.
En wie heeft het gemaakt?

engage: project, materiaal
Hoeveel halve projecten liggen er bij [jou|u]?
Die in de la tellen mee. Die waarvoor alleen nog de spullen zijn gekocht ook.
Niemand hier is in de positie om te oordelen.

engage: ambacht, gereedschap
Morgen wakker worden met een nieuw talent
Pottenbakken, breien, meubels maken of glasblazen: welk ambacht [kies jij|kiest u]?
En wat wordt dan het eerste werkstuk?

story: maakproces, atelier
De uren zijn aan het eindresultaat niet te zien
Er zitten proefjes in, tweede pogingen en al het eerdere werk waarvan de handen hebben geleerd.
Als het er uiteindelijk moeiteloos uitziet, is het gelukt.

soft_sell: materiaal, details
Benieuwd naar iets wat <ik heb|we hebben> gemaakt?
Vragen over formaat, materiaal of onderhoud zijn altijd welkom. Over details <praat ik|praten we> maar al te graag.
Dat is het fijne van handwerk: het antwoord komt uit de eerste hand.
`),
  },
  art: {
    name: 'Kunst en illustratie',
    synonyms: [
      'kunst',
      'kunstenaar',
      'kunstenares',
      'beeldend kunstenaar',
      'illustratie',
      'illustraties',
      'illustrator',
      'illustratrice',
      'kunst en illustratie',
      'kunstschilder',
      'schilderijen',
      'schilderkunst',
      'tekenen',
      'tekenaar',
      'tekenares',
      'aquarel',
      'olieverf',
      'schilderles',
    ],
    topics: [
      'schilderij',
      'schetsboek',
      'tekening',
      'illustratie',
      'portret',
      'doek',
      'atelier',
      'verf',
      'aquarel',
      'print',
    ],
    hashtags: {
      large: ['kunstwerk', 'kunstenaar', 'artwork', 'dutchartist', 'creativiteit'],
      medium: ['atelier', 'beeldendekunst', 'kunstinhuis', 'kunstliefhebber', 'kunstaandemuur'],
      small: ['uithetatelier', 'creatiefproces', 'kunstmaken', 'origineelwerk', 'kunstkijken'],
    },
    angles: parseAngles(`
teach: schilderij, contrast
Even door de wimpers kijken
De details vervagen en alleen licht en donker blijven over. Is het beeld nog leesbaar, dan staat het.
Een zwart-witfoto met de telefoon doet hetzelfde.

teach: tekening, portret, verhoudingen
Er klopt iets niet, maar wat?
In de spiegel laat een tekening meteen zien waar [je|uw] ogen al aan gewend waren geraakt.
Bij portretten is hij extra eerlijk.

teach: schets, schetsboek, tekening
Eens alleen de tussenruimte tekenen
Wie de vlakken om de dingen heen schetst, krijgt het onderwerp er bijna gratis bij.
Van die vormen heeft het hoofd geen vast plaatje, dus moeten de ogen echt kijken.

teach: verf, kleuren, illustratie
Minder kleuren geven meer samenhang
Als alles uit drie tinten is gemengd, zijn alle mengsels familie van elkaar.
Een kleur temperen gaat vaak mooier met een tikje complementaire kleur dan met zwart.

teach: print, aquarel, lijst
Werk op papier hangt graag in de schaduw
Direct zonlicht laat pigment verbleken, en van vochtige lucht gaat papier golven.
Een zuurvrij passe-partout beschermt en houdt het werk los van het glas.

engage: museum, schilderij
Eén kunstwerk ter wereld, cadeau
Geld en suppoosten spelen geen rol. Welk werk gaat er met [je|u] mee naar huis?
En aan welke muur komt het?

engage: tekening, vroeger
Wat tekende [jij|u] als kind altijd?
Paarden, raketten of een huis met de zon in het hoekje van het blad?
Grote kans dat het tijdens het bellen nog steeds op een kladblok verschijnt.

engage: schetsboek, schets
Snelle schets of afgerond werk?
De een laat de gedachte zien, de ander waar die uitkwam. Waar [kijk jij|kijkt u] langer naar?
Voor allebei valt veel te zeggen.

story: doek, atelier
Bijna elk werk heeft een lelijke fase
Ergens halverwege lijkt het totaal niet op het idee. Dan helpt alleen de volgende streek.
Het beste stuk ontstaat vaak vlak na de neiging om opnieuw te beginnen.

soft_sell: kunstwerk, schilderij
Blijft een van <mijn|onze> werken in [je|uw] hoofd hangen?
<Ik hoor|We horen> graag welk het is, en <vertel|vertellen> met plezier hoe het is ontstaan.
Verstand van kunst is niet nodig. Het mooi vinden is genoeg.
`),
  },
  photography: {
    name: 'Fotografie',
    synonyms: [
      'fotografie',
      'fotograaf',
      'fotografe',
      'fotostudio',
      'photography',
      'fotoshoot',
      'fotoshoots',
      'portretfotograaf',
      'portretfotografie',
      'trouwfotograaf',
      'trouwfotografie',
      'bruidsfotograaf',
      'bruidsfotografie',
      'familiefotograaf',
      'familiefotografie',
      'bedrijfsfotograaf',
      'lifestylefotograaf',
    ],
    topics: [
      'portret',
      'fotoshoot',
      'avondlicht',
      'camera',
      'landschap',
      'bruiloft',
      "familiefoto's",
      'studio',
      'licht',
      'afdrukken',
    ],
    hashtags: {
      large: ['fotograaf', 'fotoshoot', 'photographer', 'photoshoot', 'dutchphotographer'],
      medium: ['fotograferen', 'fotoliefde', 'fotosessie', 'fotoreportage', 'momentopname'],
      small: [
        'achterdecamera',
        'momentenvastleggen',
        'mooilicht',
        'verhaleninbeeld',
        'fotografenleven',
      ],
    },
    angles: parseAngles(`
teach: licht, portret, raam
Het mooiste licht in huis is bij het raam
Plafondlamp uit en schuin naar het glas gaan staan, net buiten de directe zon. Meer is er niet nodig.
Een wit stuk karton aan de andere kant verzacht de schaduwen.

teach: poseren, fotoshoot, portret
Waar [laat je je|laat u uw] handen op een foto?
Ze hebben een taak nodig: een jas vasthouden, een zak opzoeken of een mouw goed doen.
Een beetje beweging oogt bijna altijd natuurlijker dan een vaste pose.

teach: avondlicht, zonsondergang, landschap
Waarom fotografen zo van de avond houden
In het laatste uur voor zonsondergang is het licht warm en zacht, en knijpt bijna niemand met de ogen.
Kan het alleen midden op de dag, dan is een plek in de open schaduw het best.

teach: compositie, camera, achtergrond
Voor de klik nog even langs de randen
Afgesneden voeten, een prullenbak of een paal die uit een hoofd groeit: in de zoeker valt het op tijd op.
Eén stap opzij gaat sneller dan elke bewerking.

teach: familiefoto's, kinderen
Kinderen [fotografeer je|fotografeert u] op ooghoogte
Even door de knieën, en de foto staat opeens midden in hun wereld.
Een gekke vraag levert een echtere lach op dan het vogeltje ooit deed.

engage: herinneringen, afdrukken
Welke foto zou [je|u] als eerste redden?
Misschien is hij onscherp of te donker, en toch door niets te vervangen.
Wat staat erop?

engage: telefoon, afdrukken
Hoeveel foto's staan er nu op [je|uw] telefoon?
Even spieken mag. En voor wie durft: hoeveel daarvan zijn ooit afgedrukt?
Screenshots tellen helaas mee.

engage: camera, familiefoto's
Liever voor of achter de camera?
Elke familie heeft iemand die alle foto's maakt en er zelf nooit op staat.
Wie is dat bij [jou|u]?

story: fotoshoot, bruiloft
De beste foto komt vaak net na de pose
Iedereen denkt dat het erop staat, de schouders zakken en iemand schiet in de lach.
Een goede reden om de camera nog een tel omhoog te houden.

soft_sell: fotoshoot, aanvraag
Al beelden in [je|uw] hoofd?
<Ik hoor|We horen> graag wie of wat er op de foto moet en welke sfeer erbij hoort. Een ruw idee is genoeg.
Zenuwen mogen ook genoemd worden. Die heeft bijna iedereen.
`),
  },
} satisfies Record<string, Niche>;
