import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Goed om te weten
hook: Even praktisch
hook: Ter info
hook: Let op
hook: Even een seintje
remark: Vragen? <Ik hoor|We horen> het graag.
save: Bewaar dit bericht voor de zekerheid.
share: Deel dit met wie het nog niet gezien heeft.`),
  vacation: parseCategory(`
hook: Even ertussenuit
hook: Handig voor de planning
hook: Tijd voor een pauze
hook: Noteer maar vast
hook: Goed om te weten
remark: Graag tot daarna.
save: Bewaar dit bericht als geheugensteuntje.
share: Deel dit met wie het nog niet gezien heeft.
fallbackTag: vakantie`),
  priceRise: parseCategory(`
hook: Even over de prijzen
hook: Open kaart
hook: Zodat het geen verrassing is
hook: Goed om te weten
hook: Eerlijk is eerlijk
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
save: Bewaar dit bericht om het terug te lezen.
share: Deel dit met wie hier ook klant is.`),
  disruption: parseCategory(`
hook: Let op
hook: Helaas
hook: Anders dan gepland
hook: Het zit even tegen
hook: Even een seintje
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
remark: Sorry voor het ongemak.
save: Bewaar dit bericht voor de zekerheid.
share: Deel dit met wie het nog niet gezien heeft.`),
  recall: parseCategory(`
hook: Belangrijk
hook: Let op
hook: Terugroepactie
hook: Belangrijke veiligheidswaarschuwing
hook: Controleer dit [alsjeblieft|alstublieft]
remark: Neem bij twijfel contact met <me|ons> op.
save: Bewaar dit bericht en controleer [je|uw|jullie] aankoop.
share: Stuur dit naar iedereen die dit in huis kan hebben.
fallbackTag: terugroepactie
fallbackTag: productveiligheid`),
  apology: parseCategory(`
hook: Dit <had ik|hadden we> graag anders gezien
hook: Even rechtzetten
hook: Eerlijk is eerlijk
hook: Dit <vind ik|vinden we> erg vervelend
hook: Een woordje uitleg
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
share: Deel dit met wie het nog niet gezien heeft.`),
  setback: parseCategory(`
hook: Even slikken
hook: Balen
hook: Soms zit het tegen
hook: Een flinke tegenvaller
hook: Minder leuk nieuws
remark: Dat moet even bezinken.
share: Deel dit met wie meeleeft.`),
  farewell: parseCategory(`
hook: Het einde van een hoofdstuk
hook: Tijd voor afscheid
hook: Aan alles komt een eind
hook: Met gemengde gevoelens
hook: Het hoge woord moet eruit
remark: Dat zal wennen zijn.
share: Deel dit met wie het nog niet weet.
fallbackTag: afscheid`),
  appeal: parseCategory(`
hook: Hulp gevraagd
hook: Wie kan helpen?
hook: Dringende oproep
hook: Lees dit [alsjeblieft|alstublieft] even
hook: Alle hulp is welkom
hook: Scrol hier niet voorbij
remark: Alvast heel erg bedankt.
share: Deel dit, zodat het de juiste mensen bereikt.
fallbackTag: oproep
fallbackTag: helpmee
fallbackTag: hulpgevraagd`),
  hardship: parseCategory(`
hook: Een moeilijk bericht
hook: Even persoonlijk
hook: Dit is niet makkelijk om te schrijven
hook: Een zware tijd
hook: Eerlijk gezegd
remark: Het is even heel veel.
share: Deel dit met wie meeleeft.`),
  mourning: parseCategory(`
hook: Verdrietig nieuws
hook: Met pijn in het hart
hook: Dit is moeilijk om te schrijven
hook: Een zwaar afscheid
hook: In liefdevolle herinnering
hook: Met groot verdriet
remark: Woorden schieten tekort.
share: Deel een herinnering als [je|u|jullie] dat [wilt|wilt|willen].
fallbackTag: inmemoriam
fallbackTag: herinnering`),
  mishap: parseCategory(`
hook: Minder leuk nieuws
hook: Helaas
hook: Anders dan gehoopt
hook: Dit <had ik|hadden we> graag anders gezien
remark: Het is helaas niet anders.
share: Deel dit met wie het nog niet gezien heeft.`),
  sadNews: parseCategory(`
hook: Geen makkelijk bericht
hook: Dit valt <me|ons> zwaar
hook: <Ik had|We hadden> liever ander nieuws gebracht
hook: Het is zoeken naar woorden
remark: Bedankt voor het meeleven.
share: Deel dit met wie meeleeft.
fallbackTag: persoonlijk
fallbackTag: moeilijketijd`),
  announcement: parseCategory(`
hook: Let op
hook: Goed om te weten
hook: Ter info
hook: Even een seintje
hook: Om rekening mee te houden
remark: Vragen? <Ik hoor|We horen> het graag.
save: Bewaar dit bericht voor de zekerheid.
share: Deel dit met wie het nog niet gezien heeft.
fallbackTag: mededeling
fallbackTag: goedomteweten
fallbackTag: nieuws`),
  serious: parseCategory(`
hook: Een update
hook: Even dit
hook: Voor wie het nog niet wist
hook: Zo staat het ervoor
hook: Even laten weten
hook: Nieuws van <mijn|onze> kant
hook: Voor wie meeleest
hook: Het zit zo
hook: Een bericht van <mij|ons>
hook: Lees dit even
hook: Open kaart
hook: Zodat iedereen het weet
remark: Dan [ben je|bent u|zijn jullie] op de hoogte.
share: Deel dit met wie het nog niet weet.`),
};
