import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Dat is mooi meegenomen
hook: Goed nieuws voor de portemonnee
hook: Tijd voor een mooie actie
hook: Zin in een voordeeltje?
hook: Daar zegt niemand nee tegen
hook: Zonde om te laten liggen
hook: ~Even een meevaller tussendoor
engage: Wie gaat ervoor?
engage: Wie <maak ik|maken we> hier blij mee?
soft_sell: Een mooi moment om de knoop door te hakken.
soft_sell: Vragen? Stuur even een berichtje.
remark: Een mooi moment om de knoop door te hakken.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie hier blij van wordt.
share: Deel de actie gerust.
tag: aanbieding`),
  launch: parseCategory(`
hook: Tijd voor iets nieuws
hook: Het is zover
hook: <Ik heb|We hebben> leuk nieuws
hook: Eindelijk <mag ik|mogen we> het vertellen
hook: Hier <heb ik|hebben we> naar uitgekeken
hook: Een kleine primeur
hook: ~Tromgeroffel, graag
engage: Wat [vind je|vindt u|vinden jullie] ervan?
soft_sell: Meer weten? Stuur even een berichtje.
soft_sell: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
story: <Ik ben|We zijn> er heel blij mee.
teach: Vragen? Stel ze in de reacties.
remark: <Ik ben|We zijn> er heel blij mee.
save: Bewaar deze post alvast.
share: Deel het nieuws gerust.
share: Stuur dit door naar wie hier blij van wordt.`),
  restock: parseCategory(`
hook: Het wachten is voorbij
hook: Terug van weggeweest
hook: Goed nieuws voor de liefhebbers
hook: Wie zat hierop te wachten?
hook: Vorige keer misgegrepen?
hook: Kijk eens wat er weer is
engage: Wie wordt hier blij van?
soft_sell: Voor wie erop zat te wachten: dit is het moment.
story: Daar <word ik|worden we> zelf ook blij van.
remark: Daar <word ik|worden we> zelf ook blij van.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar een liefhebber.
share: Deel dit met wie erop zat te wachten.`),
  lastChance: parseCategory(`
hook: Wacht niet te lang
hook: Nu kan het nog
hook: Nog aan het twijfelen?
hook: Even een seintje
hook: Voor de late beslissers
hook: Zonde om net te laat te zijn
engage: Wie is er nog op tijd bij?
soft_sell: Het zou zonde zijn om het net te missen.
remark: Het zou zonde zijn om het net te missen.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie nog twijfelt.
share: Deel dit nu het nog kan.`),
  product: parseCategory(`
hook: Even uitgelicht
hook: Eentje om te onthouden
hook: Al gezien?
hook: Misschien net wat [je zoekt|u zoekt|jullie zoeken]
hook: Deze mag even in de schijnwerpers
engage: Klinkt dat goed?
engage: Wie <maak ik|maken we> hier blij mee?
soft_sell: Meer weten? Stuur even een berichtje.
remark: Meer weten? Stuur even een berichtje.
save: Bewaar deze post voor later.
share: Stuur dit door naar wie dit zoekt.
share: Delen mag altijd.`),
  listing: parseCategory(`
hook: Wordt dit de plek?
hook: Nog op zoek naar de juiste plek?
hook: Een bezichtiging waard
hook: Toe aan een nieuwe plek?
hook: Misschien stopt de zoektocht hier
hook: Even binnenkijken?
hook: Wie ziet zichzelf hier al zitten?
hook: Kom eens een kijkje nemen
engage: Zou dit iets voor [jou|u|jullie] zijn?
soft_sell: Interesse? Stuur <me|ons> een bericht.
remark: Interesse? Stuur <me|ons> een bericht.
save: Bewaar deze post om rustig terug te kijken.
share: Stuur dit door naar wie nog zoekt.
share: Deel dit met iemand bij wie dit past.`),
  booking: parseCategory(`
hook: Er is nog plek
hook: Zullen we iets inplannen?
hook: Er is ruimte in de agenda
hook: Nog niets vastgelegd?
hook: Op zoek naar een plekje?
hook: Wie het eerst komt, het eerst maalt
hook: Een goed moment om te boeken
engage: Wie <mag ik|mogen we> noteren?
soft_sell: Stuur een berichtje, dan <regel ik|regelen we> het.
remark: Stuur een berichtje, dan <regel ik|regelen we> het.
remark: Van harte welkom.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie nog zoekt.
share: Deel dit met wie nog een plekje zoekt.`),
  course: parseCategory(`
hook: Zin om mee te doen?
hook: Altijd al eens willen proberen?
hook: Een goed plan voor in de agenda
hook: Zin om iets nieuws te proberen?
hook: Kom het zelf ervaren
engage: Wie is erbij?
engage: Wie heeft er zin in?
soft_sell: Aanmelden? Stuur <me|ons> een berichtje.
story: <Ik kijk|We kijken> er nu al naar uit.
remark: <Ik kijk|We kijken> er nu al naar uit.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie mee wil doen.
share: Stuur dit door naar wie interesse kan hebben.`),
  event: parseCategory(`
hook: Eentje voor in de agenda
hook: Al plannen?
hook: Iets om naar uit te kijken
hook: Hier [wil je|wilt u|willen jullie] bij zijn
hook: Houd de agenda maar vrij
engage: Wie is er van de partij?
soft_sell: Hopelijk tot dan.
story: <Ik heb|We hebben> er zin in.
remark: Hopelijk tot dan.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie erbij moet zijn.
share: Deel dit met wie ook wil komen.`),
  giveaway: parseCategory(`
hook: Tijd voor een winactie
hook: Er valt iets te winnen
hook: Wie wordt de gelukkige?
hook: Waag een kansje
hook: Iemand moet winnen
hook: Zin om iets te winnen?
engage: Wie doet er mee?
soft_sell: Veel succes allemaal.
remark: Veel succes allemaal.
save: Bewaar deze post en doe op tijd mee.
share: Stuur dit door naar wie ook wil winnen.
share: Deel de actie gerust.`),
  invitation: parseCategory(`
hook: Pak de agenda er maar bij
hook: [Ben je|Bent u|Zijn jullie] erbij?
hook: Van harte uitgenodigd
hook: Iets om naar uit te kijken
hook: Noteer het alvast
hook: Samen is het leuker
engage: Wie is er van de partij?
soft_sell: Hopelijk tot dan.
remark: Hopelijk tot dan.
save: Bewaar deze post als geheugensteuntje.
share: Stuur dit door naar wie erbij moet zijn.`),
  goods: parseCategory(`
hook: Eentje voor op het lijstje
hook: Even uitgelicht
hook: Hier <maak ik|maken we> vast iemand blij mee
hook: Al gezien?
engage: Wat [vind je|vindt u|vinden jullie] ervan?
remark: Meer weten? Stuur even een berichtje.
remark: Vragen zijn altijd welkom.
save: Bewaar deze post voor later.
share: Stuur dit door naar wie hier blij van wordt.
share: Delen mag altijd.`),
  promotion: parseCategory(`
hook: Misschien iets voor [jou|u|jullie]?
hook: Al gehoord?
hook: Dit [wil je|wilt u|willen jullie] niet missen
hook: Voor wie het nog niet wist
hook: Hoe klinkt dit?
hook: Even een seintje
hook: Goed om te weten
hook: Eentje om te onthouden
hook: Voor wie het gemist heeft
hook: <Ik heb|We hebben> iets voor [je|u|jullie]
hook: Zegt het voort
hook: Het overwegen waard
engage: Wie heeft er interesse?
soft_sell: Vragen? Stuur even een berichtje.
remark: Vragen? Stuur even een berichtje.
remark: Vragen zijn altijd welkom.
save: Bewaar deze post voor later.
share: Stuur dit door naar wie interesse kan hebben.
share: Delen mag altijd.`),
  newContent: parseCategory(`
hook: Vers van de pers
hook: Even tijd over?
hook: Er staat iets nieuws klaar
hook: Hier <heb ik|hebben we> aan gewerkt
hook: Eentje voor in de pauze
hook: Voor wie het gemist heeft
hook: Ga er even voor zitten
hook: Voor een rustig moment
hook: Nieuw van <mijn|onze> hand
hook: Pak er iets te drinken bij
hook: Voor [jou|u|jullie] gemaakt
hook: Al helemaal bij?
engage: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
remark: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
save: Nu geen tijd? Bewaar dit voor later.
share: Deel dit met wie het ook boeiend vindt.`),
  hiring: parseCategory(`
hook: <Ik zoek|We zoeken> versterking
hook: Wie komt <mij|ons> versterken?
hook: Toe aan een nieuwe werkplek?
hook: Er is plek in het team
hook: Kom bij <mij|ons> werken
hook: Wie wordt <mijn|onze> nieuwe collega?
engage: Interesse? Stuur <me|ons> een bericht.
soft_sell: Interesse? Stuur <me|ons> een bericht.
remark: <Ik maak|We maken> graag kennis.
save: Bewaar deze post om er rustig over na te denken.
share: Iemand in gedachten? Stuur dit door.
share: Delen helpt enorm.
tag: vacature`),
  callout: parseCategory(`
hook: Even een oproepje
hook: Wie o wie?
hook: Vragen staat vrij
hook: Hopelijk bereikt dit de juiste mensen
engage: Stuur <me|ons> vooral een berichtje.
soft_sell: Stuur <me|ons> vooral een berichtje.
remark: <Ik hoor|We horen> het graag.
save: Bewaar deze post om er later op terug te komen.
share: Iemand in gedachten? Stuur dit door.
share: Delen helpt enorm.`),
  recruitment: parseCategory(`
hook: <Ik ben|We zijn> op zoek
hook: Wie o wie?
hook: Even een oproepje
hook: Iets voor [jou|u|jullie]?
hook: De zoektocht is begonnen
hook: Wie kent er iemand?
hook: Zegt het voort
hook: Wie voelt zich geroepen?
hook: Even rondvragen
hook: Via via lukt het vaak het best
hook: Wie meldt zich?
hook: Hopelijk leest de juiste persoon dit
remark: <Ik hoor|We horen> het graag.
save: Interesse? Bewaar deze post.
share: Iemand in gedachten? Stuur dit door.`),
};
