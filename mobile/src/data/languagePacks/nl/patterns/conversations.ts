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
save: Bewaar dit voor later.
share: Stuur dit naar iemand die nog twijfelt.`),
  tip: parseCategory(`
hook: Tip
hook: Handig om te weten
hook: Onthoud deze
hook: Uit de praktijk
hook: Het proberen waard
hook: Kleine moeite, groot verschil
engage: Wie heeft er nog een aanvulling?
engage: Wie doet dit al?
soft_sell: Meer advies nodig? Stuur <me|ons> een berichtje.
remark: Wie doet dit al?
remark: Aanvullingen zijn welkom.
save: Bewaar deze tip voor later.
save: Sla dit op voor de volgende keer.
share: Stuur dit naar iemand die deze tip kan gebruiken.
share: Deel deze tip met {audience}.
fallbackTag: tipvandedag`),
  fact: parseCategory(`
hook: Weetje
hook: [Wist je|Wist u|Wisten jullie] dit?
hook: Zo zit het
hook: Dit weet niet iedereen
hook: Even uitgelegd
engage: Wie wist dit al?
remark: Wie wist dit al?
remark: Weer wat geleerd.
save: Bewaar dit weetje voor later.
share: Deel dit met iemand die van weetjes houdt.
share: Deel dit weetje met {audience}.
fallbackTag: wistjedat`),
  recipe: parseCategory(`
hook: Zelf maken?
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
share: Stuur dit naar iemand die dit moet weten.
fallbackTag: letop`),
  caseStudy: parseCategory(`
hook: Uit de praktijk
hook: Wat een verschil
hook: Meten is weten
hook: Het bewijs
hook: Maakt het echt iets uit?
engage: Wie heeft zoiets al eens geprobeerd?
soft_sell: Benieuwd wat er bij [jou|u|jullie] kan? Stuur een berichtje.
remark: Wie heeft zoiets al eens geprobeerd?
remark: Zo zie je maar.
save: Bewaar dit idee voor later.
share: Stuur dit naar iemand die hier ook tegenaan loopt.
share: Deel dit met {audience}.`),
  poll: parseCategory(`
hook: Even peilen
hook: Kies maar
hook: Wat wordt het?
hook: Stemmen maar
hook: Meeste stemmen gelden
engage: Stem in de reacties.
remark: Stem in de reacties.
remark: <Ik ben|We zijn> benieuwd wat het wordt.
save: Bewaar dit en kijk later wat er wint.
share: Stuur dit door en kijk wie hetzelfde kiest.
share: Stuur dit naar {audience}.`),
  adviceRequest: parseCategory(`
hook: Hulp gevraagd
hook: Wie denkt er mee?
hook: Tijd voor een hulplijn
hook: Durf te vragen
hook: Iemand weet dit vast
engage: Alle tips zijn welkom.
remark: Alle tips zijn welkom.
save: Bewaar dit om de tips terug te lezen.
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
remark: <Ik ben|We zijn> benieuwd.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit door en vergelijk de antwoorden.
share: Stuur deze vraag door naar {audience}.`),
  quiz: parseCategory(`
hook: Raad eens
hook: Quizvraag
hook: Wie weet het?
hook: Voor de kenners
hook: Niet spieken
engage: Doe een gok in de reacties.
remark: Doe een gok in de reacties.
remark: Gokken mag ook.
save: Bewaar dit en kijk later wie het goed had.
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
save: Bewaar dit voor later.
share: Stuur dit naar iemand die zich dit ook afvraagt.
share: Deel dit met {audience}.`),
  topic: parseCategory(`
hook: Even uitgelicht
hook: Voor de liefhebbers
engage: Wat is [jouw|uw|jullie] ervaring hiermee?
soft_sell: Meer weten? Stuur even een berichtje.
teach: Vragen hierover? Stel ze in de reacties.
remark: Daar <raak ik|raken we> niet snel over uitgepraat.
save: Bewaar dit voor later.
share: Stuur dit naar een liefhebber.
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
remark: Benieuwd hoe anderen daarover denken.
share: Stuur dit naar iemand die hier iets van vindt.
fallbackTag: gedachten
fallbackTag: eerlijkiseerlijk
fallbackTag: stoftotnadenken`),
  advice: parseCategory(`
hook: Goed om te weten
hook: Onthoud deze
hook: Uit de praktijk
hook: Voor wie het nog niet wist
hook: Dit komt nog van pas
hook: Weer wat wijzer
hook: Even opfrissen
hook: Voor in het achterhoofd
engage: Wie wist dit al?
remark: Wie wist dit al?
remark: Vragen hierover zijn welkom.
save: Bewaar dit voor later.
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
remark: <Ik ben|We zijn> benieuwd.
save: Bewaar dit om de antwoorden terug te lezen.
share: Stuur dit naar iemand die hier iets van vindt.
share: Stuur deze vraag door naar {audience}.
fallbackTag: vraagje
fallbackTag: vraagvandedag
fallbackTag: praatmee`),
  everyday: parseCategory(`
hook: Even tussendoor
hook: Ondertussen hier
hook: Even onder ons
hook: Trouwens
hook: [Moet je|Moet u|Moeten jullie] horen
hook: Even bijpraten
hook: Voor <ik het vergeet|we het vergeten>
hook: Even een scrolpauze
hook: Nog even dit
hook: Nu we hier toch zijn
hook: Kort en krachtig
hook: Even dit
engage: Wat [vind jij|vindt u|vinden jullie]?
remark: Wat [vind jij|vindt u|vinden jullie]?
remark: Benieuwd naar de reacties.
save: Bewaar dit voor later.
share: Stuur dit naar iemand die dit moet zien.
share: Stuur dit naar {audience}.`),
  any: parseCategory(`
hook: Even dit
hook: Ondertussen hier
hook: Even bijpraten
hook: Korte update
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
