import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Even eerlijk
hook: Hardop gedacht
hook: Dit houdt <me|ons> bezig
hook: Even persoonlijk
hook: Onder ons gezegd
engage: Wie herkent dit?
engage: Herkenbaar?
remark: Wie herkent dit?
remark: <Ik ben|We zijn> vast niet de enige.
save: Bewaar dit voor als [je|u|jullie] het nodig [hebt|hebt|hebben].
share: Stuur dit naar iemand die dit herkent.`),
  opinion: parseCategory(`
hook: Eerlijk is eerlijk
hook: Iemand moet het zeggen
hook: <Mijn|Onze> mening
hook: Even recht voor z'n raap
hook: Het hoge woord moet eruit
engage: Eens of oneens?
engage: Hoe [zie jij|ziet u|zien jullie] dat?
remark: Eens of oneens?
remark: Zo, dat is eruit.
save: Bewaar dit voor de volgende discussie.
share: Stuur dit naar iemand die hier iets van vindt.`),
  review: parseCategory(`
hook: <Mijn|Ons> oordeel
hook: Eerlijk is eerlijk
hook: Uit eigen ervaring
hook: Voor wie benieuwd was
hook: Minirecensie
engage: Wie heeft er ook een mening over?
remark: Benieuwd wat anderen ervan vinden.
save: Bewaar dit voor de volgende keer.
share: Stuur dit naar iemand die nog twijfelt.`),
  tip: parseCategory(`
hook: Handig om te weten
hook: Scheelt een hoop gedoe
hook: Onthoud deze
hook: Uit de praktijk
hook: Het proberen waard
engage: Wie heeft er nog een aanvulling?
engage: Wie doet dit al?
soft_sell: Meer advies nodig? Laat het <me|ons> weten.
remark: Wie doet dit al?
save: Bewaar deze tip voor later.
save: Sla dit op voor de volgende keer.
share: Stuur dit naar iemand die deze tip kan gebruiken.
share: Deel deze tip met {audience}.
fallbackTag: tipvandedag`),
  fact: parseCategory(`
hook: Goed om te weten
hook: [Wist je|Wist u|Wisten jullie] dit?
hook: Zo zit het
hook: Het onthouden waard
hook: Even uitgelegd
engage: Wie wist dit al?
remark: Wie wist dit al?
save: Bewaar dit, het kan nog van pas komen.
share: Deel dit met iemand die er iets aan heeft.
share: Deel dit met {audience}.
fallbackTag: wistjedat`),
  recipe: parseCategory(`
hook: Zin in iets lekkers?
hook: Schort om
hook: Uit <mijn|onze> keuken
hook: Aan de slag
hook: Het proberen waard
engage: Wie gaat dit proberen?
remark: Wie gaat dit maken?
remark: Laat weten hoe het smaakte.
save: Bewaar dit recept voor later.
share: Stuur dit naar iemand die dit voor [je|u|jullie] moet maken.
fallbackTag: recept
fallbackTag: zelfmaken`),
  warning: parseCategory(`
hook: Let op
hook: Goed om te weten
hook: Even opletten
hook: Belangrijk
hook: Houd hier rekening mee
remark: Een gewaarschuwd mens telt voor twee.
save: Bewaar dit als geheugensteuntje.
share: Deel dit met wie het nog niet weet.
fallbackTag: letop`),
  caseStudy: parseCategory(`
hook: Uit de praktijk
hook: Wat een verschil
hook: Meten is weten
hook: Het bewijs
hook: Maakt het echt iets uit?
engage: Wie heeft zoiets al eens geprobeerd?
soft_sell: Benieuwd wat er bij [jou|u|jullie] kan? Vraag het gerust.
remark: Wie heeft zoiets al eens geprobeerd?
save: Bewaar dit idee voor later.
share: Stuur dit naar iemand die hier ook tegenaan loopt.
share: Deel dit met {audience}.`),
  poll: parseCategory(`
hook: Even peilen
hook: Eerlijk zeggen
hook: [Zeg|Zegt u] het maar
hook: Even de meningen polsen
hook: Nu <ben ik|zijn we> benieuwd
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit door en vergelijk de antwoorden.
share: Stuur dit naar {audience}.`),
  adviceRequest: parseCategory(`
hook: Wie denkt er mee?
hook: Help <me|ons> even
hook: Samen weten we meer
hook: Even sparren
hook: Iemand weet dit vast
engage: Alle suggesties zijn welkom.
remark: Alle suggesties zijn welkom.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit naar iemand die er verstand van heeft.
share: [Ken je|Kent u|Kennen jullie] {audience}? Stuur dit door.
fallbackTag: durftevragen`),
  question: parseCategory(`
hook: Vertel eens
hook: Vraagje
hook: Even uit nieuwsgierigheid
hook: Eerlijk zeggen
hook: Nu <ben ik|zijn we> benieuwd
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit door en vergelijk de antwoorden.
share: Stuur deze vraag door naar {audience}.`),
  quiz: parseCategory(`
hook: Voor de kenners
hook: Kijk eens goed
hook: Wie o wie?
hook: Raad eens
hook: Niet spieken
engage: Zet het in de reacties.
remark: Zet het in de reacties.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit naar iemand die altijd alles weet.
share: Stuur deze vraag door naar {audience}.
fallbackTag: quiz`),
  openTopic: parseCategory(`
hook: Vraag maar raak
hook: Praat mee
hook: Vragen zijn welkom
hook: Altijd al willen weten?
hook: Kom maar op met die vragen
remark: Wat [wil je|wilt u|willen jullie] hierover weten? Vraag het in de reacties.
remark: Vragen hierover? <Ik beantwoord|We beantwoorden> ze graag.
save: Bewaar dit ter inspiratie.
share: Stuur dit naar iemand die zich dit ook afvraagt.
share: Deel dit met {audience}.`),
  topic: parseCategory(`
hook: Even uitgelicht
hook: Voor de liefhebbers
engage: Wat is [jouw|uw|jullie] ervaring hiermee?
soft_sell: Nieuwsgierig geworden?
teach: Vragen hierover? Stel ze in de reacties.
remark: Daar <raak ik|raken we> niet snel over uitgepraat.
save: Bewaar dit ter inspiratie.
share: Deel dit met iemand die hier ook van houdt.
share: Stuur dit naar {audience}.`),
  thought: parseCategory(`
hook: Even eerlijk
hook: Zo <zie ik|zien wij> het
hook: Hardop gedacht
hook: Stof tot nadenken
hook: Voor wat het waard is
hook: Zonder omwegen
hook: Eerlijk is eerlijk
hook: Even tussen ons
engage: Hoe [zie jij|ziet u|zien jullie] dat?
remark: Hoe [zie jij|ziet u|zien jullie] dat?
share: Stuur dit naar iemand die hier iets van vindt.
fallbackTag: inzicht
fallbackTag: reflectie
fallbackTag: stoftotnadenken`),
  advice: parseCategory(`
hook: Goed om te weten
hook: Onthoud deze
hook: Uit de praktijk
hook: Voor wie het nog niet wist
hook: Sta hier eens bij stil
hook: Weer wat wijzer
hook: Voor in het achterhoofd
engage: Hoe [zie jij|ziet u|zien jullie] dat?
remark: Wie wist dit al?
remark: Vragen hierover zijn welkom.
save: Bewaar dit, het kan nog van pas komen.
share: Stuur dit naar iemand die er iets aan heeft.
share: Deel dit met {audience}.
fallbackTag: tips
fallbackTag: goedomteweten
fallbackTag: handig`),
  request: parseCategory(`
hook: Vraagje
hook: <Ik ben|We zijn> benieuwd
hook: [Zeg|Zegt u] het maar
hook: Praat mee
hook: Laat maar horen
hook: Even rondvragen
hook: Wie bijt het spits af?
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit naar iemand die hier iets van vindt.
share: Stuur deze vraag door naar {audience}.
fallbackTag: vraagje
fallbackTag: vraagvandedag
fallbackTag: praatmee`),
  everyday: parseCategory(`
hook: [Moet je|Moet u|Moeten jullie] horen
hook: Even onder ons
hook: Dit <wil ik|willen we> even kwijt
hook: Ondertussen hier
hook: Heel even de aandacht
hook: Even bijpraten
hook: Voor <ik het vergeet|we het vergeten>
hook: Even een scrolpauze
hook: Nog even dit
hook: Nu we hier toch zijn
hook: Even tussendoor
hook: Even dit
engage: Wat [vind jij|vindt u|vinden jullie]?
remark: Wat [vind jij|vindt u|vinden jullie]?
save: Bewaar dit om nog eens terug te lezen.
share: Stuur dit naar iemand die dit kan waarderen.
share: Stuur dit naar {audience}.`),
  any: parseCategory(`
hook: Even dit
hook: Ondertussen hier
hook: Even bijpraten
hook: Heel even de aandacht
hook: Van <mijn|onze> kant
hook: Voor wie meeleest
hook: Lees even mee
hook: Het zit zo
hook: Voor wie het nog niet wist
hook: Even laten weten
hook: Kort gezegd
hook: Zo staat het ervoor
remark: Reageren mag altijd.
share: Stuur dit naar iemand die dit wil weten.`),
};
