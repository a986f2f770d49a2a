import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Gelukkig nieuwjaar!
Wat [wil je|wilt u] dit jaar vaker doen, gewoon omdat het leuk is?
De kleine voornemens houden het vaak het langst vol.

story
Een heel jaar, nog helemaal leeg
Vandaag hoeft er nog geen plan te liggen. Een koude oliebol en een frisse neus zijn begin genoeg.
De beste wensen, met fijne mensen en veel om naar uit te kijken.
`),
  valentines: parseAngles(`
engage
Een vraag voor Valentijnsdag
Welk klein, alledaags gebaar zegt [jou|u] meer dan een bos rozen?
Vrienden, familie en huisdieren doen ook mee.

story
Liefde ziet er meestal heel gewoon uit
Een geplakte band, het laatste stukje taart, een appje met “goed thuisgekomen?”
Fijne Valentijnsdag aan iedereen die aan zulke dingen denkt.
`),
  womensDay: parseAngles(`
engage
Welke vrouw heeft voor [jou|u] een deur geopend?
Op Internationale Vrouwendag is hier plek voor wie voorging, moed insprak of kennis doorgaf.
Misschien is dit ook de dag om het haar zelf te zeggen.

story
Vandaag is het Internationale Vrouwendag
Voor de vrouwen die bouwen, lesgeven, leiden en de boel draaiend houden, vaak zonder applaus.
Eerlijke kansen en waardering verdienen ze op alle andere dagen net zo goed.
`),
  easter: parseAngles(`
engage
De belangrijkste vraag van Pasen
Melk, puur of wit: welke paaseitjes zijn bij [jou|u] als eerste op?
En welke smaak ligt er met Pinksteren nog? Vrolijk Pasen!

story
Fijne paasdagen!
<Ik wens|We wensen> [je|u] een lang ontbijt, een rustige dag en succes met eieren zoeken.
Eentje duikt er volgens traditie pas maanden later op.
`),
  earthDay: parseAngles(`
engage
Welke reparatie was het dubbel en dwars waard?
Op de Dag van de Aarde gaat het hier over schoenen, fietsen en broodroosters met een tweede leven.
Wat gaat er bij [jou|u] daardoor nog steeds mee?

story
De Dag van de Aarde begint om de hoek
Bijna iedereen heeft een paadje, een boom of een stuk water dat nooit mag verdwijnen.
Zuinig zijn op die ene plek is een mooi begin.
`),
  mothersDay: parseAngles(`
engage
Welke moederuitspraak [gebruik je|gebruikt u] nu zelf?
Voor Moederdag <verzamel ik|verzamelen we> de wijsheden van moeders en van iedereen die die rol op zich nam.
Vooral die waarbij vroeger met de ogen werd gerold.

story
Voor alles wat niemand heeft gezien
Fijne Moederdag aan iedereen die meedenkt, troost en wakker ligt tot de voordeur dichtvalt.
En een warme groet aan wie deze dag moeilijk vindt.
`),
  fathersDay: parseAngles(`
engage
Vaderdag vraagt om de flauwste vadergrap
Gezocht: die ene die iedereen al honderd keer heeft gehoord en waar hij zelf het hardst om lacht.
Vandaag krijgt hij eindelijk zijn publiek.

story
Op de vaders die er staan
Fijne Vaderdag aan iedereen die luistert, langs de lijn staat en midden in de nacht nog komt ophalen.
Voor wie vandaag iemand mist: een extra warme groet.
`),
  halloween: parseAngles(`
engage
Tijd voor verkleedverhalen
Wat was [je|uw] beste outfit voor Halloween, en welke moest de hele avond worden uitgelegd?
Het laken op het laatste moment geldt als klassieker.

engage
Hoe gaat Halloween bij [jou|u] thuis?
Met pompoenen en een griezelfilm, of met het licht uit en het snoep zelf opeten?
Het zijn allebei erkende tradities.
`),
  blackFriday: parseAngles(`
teach
Een snelle test voor Black Friday
Wilde [je|u] het al hebben voordat de prijs in beeld kwam? Dan veel plezier ermee.
Zo niet, dan helpt een uurtje wachten. Vaak is het dan alweer vergeten.

engage
Welke aankoop was elke cent waard?
Op Black Friday <ben ik|zijn we> benieuwd waar [je|u] jaren later nog steeds blij mee bent.
Het is zelden het ding met de grootste kortingssticker.
`),
  christmas: parseAngles(`
engage
Wat mag er met kerst echt niet ontbreken?
Gourmetten, die ene film of de scheve ster van de basisschool: waarover valt bij [jou|u] niet te onderhandelen?
Fijne kerstdagen, met alles erop en eraan!

story
Fijne kerstdagen!
Druk aan een lange tafel of klein en rustig: <ik wens|we wensen> [je|u] dagen die goeddoen.
Bedankt dat [je|u] er dit jaar bij was.
`),
  newYearsEve: parseAngles(`
engage
Voordat het jaar om is
Welk moment uit de afgelopen twaalf maanden zou [je|u] zo nog eens willen beleven?
Er hoeft geen foto van te bestaan.

story
Een fijne jaarwisseling!
Sommige dingen gingen dit jaar volgens plan, andere vast niet. Vanavond mag er op allebei geproost worden.
Bedankt voor het gezelschap en tot volgend jaar.
`),
  other: parseAngles(`
engage
{occasion}: [sta jij|staat u] erbij stil?
Staat de dag vast in de agenda, of komt hij meer toevallig voorbij?
Hoe dan ook <ben ik|zijn we> benieuwd wat deze dag voor [je|u] betekent.

engage
Vandaag op de kalender: {occasion}
Waar [denk je|denkt u] dan als eerste aan?
Een woord, een herinnering of een heel verhaal: alles is welkom.

story
{occasion}: even stilstaan
De meeste dagen lopen ongemerkt in elkaar over. Goed dat er soms één om wat aandacht vraagt.
<Ik wens|We wensen> [je|u] vandaag een moment voor wat belangrijk is.

engage
{occasion}: aan wie [denk je|denkt u]?
Bij sommige dagen hoort meteen één bepaald gezicht.
Misschien is dit een goede aanleiding om weer eens iets te laten horen.

engage
{occasion}: zijn er tradities?
Dezelfde datum ziet er in elk huis net anders uit.
Wat hoort er voor [jou|u] echt bij?

story
Een groet voor vandaag: {occasion}
Voor de een betekent deze datum veel, voor de ander is het een dag als alle andere.
Hoe het voor [jou|u] ook is: fijn dat [je|u] even langskomt.
`),
};
