import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Goed om te weten
hook: Even iets praktisch
hook: Even een seintje
hook: Voor wie het zich afvroeg
hook: Om rekening mee te houden
remark: Vragen? <Ik hoor|We horen> het graag.
save: Bewaar dit bericht voor de zekerheid.
share: Deel dit met wie het moet weten.`),
  vacation: parseCategory(`
hook: Even ertussenuit
hook: Handig voor de planning
hook: Tijd voor een pauze
hook: Alvast voor in de agenda
remark: Graag tot daarna.
save: Bewaar dit bericht als geheugensteuntje.
share: Deel dit met wie het moet weten.`),
  priceRise: parseCategory(`
hook: Even over de prijzen
hook: Hier <ben ik|zijn we> graag open over
hook: Zodat het geen verrassing is
hook: Er verandert iets aan de prijzen
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
save: Bewaar dit bericht om het terug te lezen.
share: Deel dit met wie het moet weten.`),
  disruption: parseCategory(`
hook: Het loopt even anders
hook: Helaas zit het even tegen
hook: Even anders dan gepland
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
remark: Sorry voor het ongemak.
share: Deel dit met wie het moet weten.
share: Deel dit, dan weten anderen het ook.`),
  recall: parseCategory(`
hook: Het loopt even anders
hook: Helaas zit het even tegen
hook: Even anders dan gepland
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
remark: Sorry voor het ongemak.
share: Deel dit met wie het moet weten.
share: Deel dit, dan weten anderen het ook.`),
  apology: parseCategory(`
hook: Dit <had ik|hadden we> graag anders gezien
hook: Even een woordje uitleg
hook: Dit <vind ik|vinden we> erg vervelend
hook: Het liep anders dan gehoopt
story: Bedankt voor [je|uw|jullie] begrip.
remark: Bedankt voor [je|uw|jullie] begrip.
share: Deel dit met wie het moet weten.`),
  setback: parseCategory(`
hook: Dit is even slikken
hook: Soms zit het tegen
hook: Dit <had ik|hadden we> liever niet geschreven
hook: Niet elke dag is een goede dag
hook: Dit valt zwaar tegen
remark: Dat moet even bezinken.
share: Dit bericht mag gedeeld worden.`),
  farewell: parseCategory(`
hook: Het einde van een hoofdstuk
hook: Afscheid nemen is nooit makkelijk
hook: Dit <wil ik|willen we> graag zelf vertellen
hook: Tijd om een bladzijde om te slaan
remark: Dat zal wennen zijn.
share: Deel dit met wie het zou willen weten.`),
  appeal: parseCategory(`
hook: Alle hulp is welkom
hook: Wie kan er helpen?
hook: Lees dit [alsjeblieft|alstublieft] even
hook: <Ik heb|We hebben> hulp nodig
hook: Scrol hier niet voorbij
hook: Een dringende oproep
hook: Help [alsjeblieft|alstublieft] mee
hook: [Jouw|Uw|Jullie] hulp kan het verschil maken
remark: Alvast heel erg bedankt.
share: Delen helpt enorm.
share: Deel dit [alsjeblieft|alstublieft] zoveel mogelijk.`),
  hardship: parseCategory(`
hook: Een moeilijk bericht
hook: Dit is niet makkelijk om te schrijven
hook: Het is een zware tijd
remark: Het is even heel veel.
share: Dit bericht mag gedeeld worden.`),
  mourning: parseCategory(`
hook: Verdrietig nieuws
hook: Met pijn in het hart
hook: Dit is moeilijk om te schrijven
hook: Een zwaar afscheid
hook: In liefdevolle herinnering
hook: Met groot verdriet
remark: Woorden schieten tekort.
share: Een herinnering delen mag altijd.
share: Dit bericht mag gedeeld worden.`),
  mishap: parseCategory(`
hook: Minder leuk nieuws
hook: Het liep anders dan gehoopt
hook: Helaas geen goed nieuws
hook: Dit <had ik|hadden we> graag anders gezien
remark: Het is helaas niet anders.
share: Delen mag.`),
  sadNews: parseCategory(`
hook: Geen makkelijk bericht
hook: Dit valt <me|ons> zwaar
hook: <Ik had|We hadden> liever ander nieuws gebracht
hook: Het is zoeken naar woorden
remark: Bedankt voor het meeleven.
share: Dit bericht mag gedeeld worden.`),
  announcement: parseCategory(`
hook: Even een seintje
hook: Goed om te weten
hook: Even laten weten
hook: Graag even aandacht hiervoor
hook: Om rekening mee te houden
remark: Bedankt voor [je|uw|jullie] begrip.
share: Deel dit met wie het moet weten.`),
  serious: parseCategory(`
hook: Dit <wil ik|willen we> laten weten
hook: Dit speelt er bij <mij|ons>
hook: <Ik moet|We moeten> iets vertellen
hook: Voor wie het nog niet wist
hook: Dit <vertel ik|vertellen we> liever zelf
hook: Nieuws van <mijn|onze> kant
hook: Voor iedereen die hier meeleest
hook: Zo staat het ervoor
hook: Neem even de tijd om dit te lezen
hook: Hier <ben ik|zijn we> graag open over
hook: Een bericht van <mij|ons>
hook: Zodat iedereen het weet
remark: Dan [ben je|bent u|zijn jullie] op de hoogte.
share: Deel dit met wie het zou willen weten.`),
};
