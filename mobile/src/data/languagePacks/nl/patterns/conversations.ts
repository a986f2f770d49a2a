import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Dit houdt <me|ons> bezig
hook: Even heel eerlijk
hook: Even hardop denken
hook: Iets persoonlijks tussendoor
hook: Dit zette <me|ons> aan het denken
engage: Wie herkent dit?
engage: Herkenbaar?
remark: Misschien klinkt het bekend.
share: Deel dit met wie er iets aan heeft.`),
  opinion: parseCategory(`
hook: Dit moet <me|ons> even van het hart
hook: Iemand moet het zeggen
hook: Zo <denk ik|denken wij> erover
hook: <Mijn|Onze> eerlijke mening
hook: <Ik zeg|We zeggen> het maar gewoon
engage: Eens of oneens?
engage: Hoe [zie jij|ziet u|zien jullie] dat?
remark: Zo, dat is eruit.
share: Mee eens? Deel het gerust.`),
  review: parseCategory(`
hook: <Mijn|Onze> eerlijke mening
hook: Dit <vond ik|vonden we> ervan
hook: Uit eigen ervaring
hook: Een korte recensie
hook: Voor wie benieuwd was
engage: Wie heeft er ook een mening over?
remark: Benieuwd wat anderen ervan vinden.
save: Bewaar deze post voor later.
share: Stuur dit door naar wie nog twijfelt.
share: Deel dit met wie er iets aan heeft.`),
  tip: parseCategory(`
hook: Een tip om te onthouden
hook: Het proberen waard
hook: Kleine moeite, groot verschil
hook: Een tip uit de praktijk
hook: Zo kan het ook
hook: Dit zouden meer mensen moeten weten
hook: Het zit in de details
engage: Wie heeft er nog een aanvulling?
engage: Wie doet dit al?
soft_sell: Meer advies nodig? Stuur <me|ons> een berichtje.
remark: Het zit vaak in de kleine dingen.
save: Bewaar deze tip voor later.
save: Sla dit op voor de volgende keer.
share: Deel dit met wie er iets aan heeft.
share: Stuur dit door naar wie het kan gebruiken.`),
  fact: parseCategory(`
hook: [Wist je|Wist u|Wisten jullie] dit al?
hook: Dit weet niet iedereen
hook: Zo zit het
hook: Even uitgelegd
hook: Een weetje tussendoor
engage: Voor wie is dit nieuw?
remark: Weer wat geleerd.
save: Bewaar dit weetje voor later.
share: Deel dit met wie het nog niet wist.`),
  recipe: parseCategory(`
hook: Eentje om thuis te maken
hook: Een recept om te onthouden
hook: Zo [maak je|maakt u|maken jullie] het zelf
hook: Zin om zelf aan de slag te gaan?
hook: Uit <mijn|onze> keuken
hook: Het proberen waard
engage: Wie gaat dit proberen?
remark: Laat vooral weten hoe het smaakte.
save: Bewaar dit recept voor later.
share: Stuur dit door naar een lekkerbek.`),
  warning: parseCategory(`
hook: Iets om op te letten
hook: Goed om te weten
hook: Dit wordt snel over het hoofd gezien
hook: Houd hier rekening mee
hook: Beter om dit nu te weten
hook: Dit zouden meer mensen moeten weten
remark: Even opletten kan veel schelen.
save: Bewaar deze post als geheugensteuntje.
share: Deel dit met wie er iets aan heeft.`),
  caseStudy: parseCategory(`
hook: Het resultaat spreekt voor zich
hook: Een voorbeeld uit de praktijk
hook: Wat een verschil
hook: Maakt het echt iets uit?
hook: Dit leverde het op
hook: Meten is weten
engage: Wie heeft zoiets al eens geprobeerd?
soft_sell: Benieuwd wat er bij [jou|u|jullie] kan? Stuur een berichtje.
remark: Iets anders proberen loont.
save: Bewaar dit idee voor later.
share: Deel dit met wie er iets aan heeft.`),
  poll: parseCategory(`
hook: Even peilen
hook: [Jouw|Uw|Jullie] mening telt
hook: Tijd om te stemmen
hook: Wat wordt het?
hook: Denk even mee
hook: Meeste stemmen gelden
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
remark: Elke stem telt.
share: Stuur dit door, elke mening telt.
share: Deel dit en laat anderen meestemmen.`),
  adviceRequest: parseCategory(`
hook: Wie denkt er even mee?
hook: <Ik kan|We kunnen> wel wat hulp gebruiken
hook: Tijd voor een hulplijn
hook: Iemand weet dit vast
hook: Samen weten we meer
engage: Alle suggesties zijn welkom in de reacties.
remark: Alle suggesties zijn welkom.
save: Bewaar deze post om de reacties terug te lezen.
share: Stuur dit door naar wie het kan weten.`),
  question: parseCategory(`
hook: Even uit nieuwsgierigheid
hook: Vertel eens
hook: Dit <vraag ik me|vragen we ons> af
hook: ~Eerlijk zeggen
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
remark: <Ik hoor|We horen> het graag.
save: Bewaar deze post om de reacties terug te lezen.
share: Stuur dit door en vergelijk de antwoorden.
share: Deel deze vraag gerust.`),
  quiz: parseCategory(`
hook: Tijd voor een quizvraag
hook: Wie weet het?
hook: Raad eens
hook: Wie heeft het als eerste goed?
hook: ~Niet spieken
engage: Doe een gok in de reacties.
remark: Doe een gok in de reacties.
remark: Gokken mag ook.
share: Stuur dit door en laat anderen meeraden.`),
  openTopic: parseCategory(`
hook: Laten we het hier eens over hebben
hook: Vraag maar raak
hook: Ook benieuwd?
hook: Altijd al willen weten?
hook: Vragen hierover?
hook: Hier valt veel over te zeggen
hook: Praat mee
hook: Een onderwerp dat aandacht verdient
hook: Kom maar op met die vragen
hook: Tijd voor een vragenrondje
hook: Wie is hier ook mee bezig?
hook: Even ervaringen uitwisselen
remark: Wat [wil je|wilt u|willen jullie] hierover weten? Vraag het in de reacties, dan <geef ik|geven we> antwoord.
remark: Vragen hierover? <Ik beantwoord|We beantwoorden> ze graag.
save: Bewaar deze post om later terug te lezen.
share: Stuur dit door naar wie ook benieuwd is.`),
  topic: parseCategory(`
hook: Dit verdient een post
hook: Even uitgelicht
engage: Wat is [jouw|uw|jullie] ervaring hiermee? Laat het weten in de reacties.
soft_sell: Meer weten? Stuur even een berichtje.
teach: Vragen hierover? Stel ze in de reacties.
remark: Daar <raak ik|raken we> niet snel over uitgepraat.
save: Bewaar deze post voor later.
share: Stuur dit gerust door.`),
  thought: parseCategory(`
hook: Zomaar een gedachte
hook: Dit <wil ik|willen we> even kwijt
hook: Zo <zie ik|zien wij> het
hook: Even heel eerlijk
hook: Dit houdt <me|ons> bezig
hook: Voor wat het waard is
hook: Laten we het hier eens over hebben
hook: Stof tot nadenken
hook: Een paar eerlijke woorden
hook: Dit mag ook eens gezegd worden
hook: Zonder omwegen
hook: <Mijn|Onze> kijk erop
engage: Hoe [zie jij|ziet u|zien jullie] dat?
remark: Benieuwd hoe anderen daarover denken.
share: Herkenbaar? Deel het gerust.`),
  advice: parseCategory(`
hook: Goed om te weten
hook: Eentje om te onthouden
hook: Uit de praktijk
hook: Dit komt nog eens van pas
hook: Het zit in de details
hook: Voor wie het nog niet wist
hook: Dit maakt verschil
hook: Het onthouden waard
hook: Handig om te weten
hook: Voor wie hier ook mee bezig is
hook: Dit <geef ik|geven we> graag mee
hook: Weer een beetje wijzer
engage: Wat [vind jij|vindt u|vinden jullie]?
remark: Vragen hierover zijn altijd welkom.
save: Bewaar deze post voor later.
share: Deel dit met wie er iets aan heeft.`),
  request: parseCategory(`
hook: Even een vraagje
hook: <Ik ben|We zijn> benieuwd
hook: Een vraag voor [jou|u|jullie]
hook: [Zeg|Zegt u] het maar
hook: Even tijd voor een vraag?
hook: Praat mee
hook: Een vraag tussendoor
hook: Laat maar horen
hook: Even rondvragen
hook: <Ik ben|We zijn> een en al oor
hook: Het woord is aan [jou|u|jullie]
hook: Wie bijt het spits af?
engage: Laat het weten in de reacties.
remark: Laat het weten in de reacties.
remark: <Ik hoor|We horen> het graag.
save: Bewaar deze post om de reacties terug te lezen.
share: Deel deze vraag gerust.
share: Stuur dit door en laat anderen meedenken.`),
  everyday: parseCategory(`
hook: Even tussendoor
hook: Even onder ons
hook: Ondertussen bij <mij|ons>
hook: Dit houdt <me|ons> bezig
hook: Even bijpraten
hook: Uit het leven gegrepen
hook: Een kijkje in <mijn|onze> wereld
hook: Voor <ik het vergeet|we het vergeten>
hook: Nog even dit
hook: Voor wie hier graag meeleest
hook: Even een scrolpauze
hook: Nu we hier toch zijn
engage: Wat [vind jij|vindt u|vinden jullie]?
remark: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
remark: Dat <wilde ik|wilden we> even vertellen.
save: Bewaar deze post voor later.
share: Deel dit gerust.
share: Stuur dit gerust door.`),
  any: parseCategory(`
hook: Dit <wil ik|willen we> even vertellen
hook: Dit speelt er bij <mij|ons>
hook: Dit houdt <me|ons> bezig
hook: <Ik heb|We hebben> iets te vertellen
hook: Voor iedereen die hier meeleest
hook: Voor wie het nog niet wist
hook: Nieuws van <mijn|onze> kant
hook: Dit <wil ik|willen we> even kwijt
hook: <Ik praat|We praten> [je|u|jullie] even bij
hook: Lees even mee
hook: Dit <vertel ik|vertellen we> liever zelf
hook: Van <mij|ons> aan [jou|u|jullie]
remark: Dat <wilde ik|wilden we> even vertellen.
share: Deel dit gerust.`),
};
