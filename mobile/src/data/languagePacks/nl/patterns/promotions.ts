import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Mooi meegenomen
hook: Dit is [je|uw|jullie] kans
hook: Goed nieuws voor de portemonnee
hook: Zin in een voordeeltje?
hook: Meevaller
engage: Wie gaat ervoor?
engage: Wie <maak ik|maken we> hier blij mee?
remark: Wie <maak ik|maken we> hier blij mee?
save: Bewaar dit, zodat [je|u|jullie] de actie niet [vergeet|vergeet|vergeten].
share: Stuur dit naar iemand die van een koopje houdt.
share: Deel dit met {audience}.
tag: aanbieding`),
  launch: parseCategory(`
hook: Nieuw
hook: Het is zover
hook: Leuk nieuws
hook: Primeur
hook: Tromgeroffel
hook: Hier <heb ik|hebben we> naar uitgekeken
engage: Wat [vind je|vindt u|vinden jullie] ervan?
soft_sell: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
story: <Ik ben|We zijn> er heel blij mee.
teach: Vragen? Stel ze in de reacties.
remark: Wat [vind je|vindt u|vinden jullie] ervan?
remark: <Ik ben|We zijn> er heel blij mee.
save: Bewaar dit alvast.
share: Stuur dit naar iemand die hier blij van wordt.
share: Deel het nieuws met {audience}.
fallbackTag: nieuw`),
  restock: parseCategory(`
hook: Goed nieuws
hook: Terug van weggeweest
hook: Het wachten is voorbij
hook: Voor de liefhebbers
hook: Wie zat hierop te wachten?
engage: Wie wordt hier blij van?
soft_sell: Dit is [je|uw|jullie] kans.
story: Daar <word ik|worden we> zelf ook blij van.
remark: Wie zat hierop te wachten?
remark: Daar <word ik|worden we> zelf ook blij van.
save: Bewaar dit als geheugensteuntje.
share: Stuur dit naar iemand die erop zat te wachten.
share: Deel het nieuws met {audience}.`),
  lastChance: parseCategory(`
hook: Nu kan het nog
hook: Wacht niet te lang
hook: Nog aan het twijfelen?
hook: Even een seintje
hook: Voor de late beslissers
engage: Wie is er nog op tijd bij?
soft_sell: Wees er op tijd bij.
remark: Wees er op tijd bij.
save: Bewaar dit als geheugensteuntje.
share: Stuur dit naar iemand die nog twijfelt.
share: Stuur dit snel naar {audience}.`),
  product: parseCategory(`
hook: Aanrader
hook: Al gezien?
hook: Even uitgelicht
hook: Voor de liefhebbers
hook: Iets voor [jou|u|jullie]?
engage: Klinkt dat goed?
engage: Wie <maak ik|maken we> hier blij mee?
remark: Wie <maak ik|maken we> hier blij mee?
save: Bewaar dit, dan [vind je|vindt u|vinden jullie] het zo terug.
share: Stuur dit naar iemand die hier blij van wordt.
share: Stuur dit naar {audience}.`),
  listing: parseCategory(`
hook: Wordt dit 'm?
hook: Even binnenkijken?
hook: Nog op zoek?
hook: Aan het rondkijken?
hook: Toe aan een nieuwe plek?
engage: Zou dit iets voor [jou|u|jullie] zijn?
soft_sell: Interesse? Neem contact op.
remark: Interesse? Neem contact op.
save: Bewaar deze post om rustig terug te kijken.
share: Stuur dit naar iemand die nog zoekt.
fallbackTag: wonen`),
  booking: parseCategory(`
hook: Er is nog plek
hook: Zullen we iets inplannen?
hook: Ruimte in de agenda
hook: Nog niets geboekt?
hook: Wie het eerst komt, het eerst maalt
engage: Wie <mag ik|mogen we> noteren?
soft_sell: Neem gerust contact op voor een afspraak.
remark: Neem gerust contact op voor een afspraak.
remark: Van harte welkom.
save: Bewaar dit als geheugensteuntje.
share: Stuur dit naar iemand die nog een plekje zoekt.`),
  course: parseCategory(`
hook: [Doe je|Doet u|Doen jullie] mee?
hook: Altijd al willen proberen?
hook: Voor in de agenda
hook: Zin in iets nieuws?
hook: Kom het zelf ervaren
engage: Wie is erbij?
engage: Wie heeft er zin in?
soft_sell: Meedoen? Laat het <me|ons> weten.
story: <Ik kijk|We kijken> er nu al naar uit.
remark: <Ik kijk|We kijken> er nu al naar uit.
save: Bewaar dit, dan [heb je|hebt u|hebben jullie] de info bij de hand.
share: Stuur dit naar iemand die mee moet.
share: Stuur dit naar {audience} en kom samen.`),
  event: parseCategory(`
hook: Voor in de agenda
hook: Al plannen?
hook: [Kom je|Komt u|Komen jullie] ook?
hook: Noteer maar vast
hook: Iets om naar uit te kijken
engage: Wie is er van de partij?
soft_sell: Tot dan!
story: <Ik heb|We hebben> er zin in.
remark: Wie is erbij?
remark: Tot dan!
save: Bewaar dit, dan [heb je|hebt u|hebben jullie] de info bij de hand.
share: Stuur dit naar iemand die mee moet.
share: Stuur dit naar {audience} en kom samen.`),
  giveaway: parseCategory(`
hook: Winactie
hook: Kans maken?
hook: Er valt iets te winnen
hook: Wie wordt de gelukkige?
hook: Waag een kansje
engage: Wie doet er mee?
soft_sell: Succes!
remark: Succes!
save: Bewaar dit en doe op tijd mee.
share: Stuur dit naar iemand die ook wil winnen.
share: Deel deze winactie met {audience}.
fallbackTag: winactie`),
  invitation: parseCategory(`
hook: Pak de agenda erbij
hook: [Ben je|Bent u|Zijn jullie] erbij?
hook: Van harte welkom
hook: Noteer maar vast
hook: Samen is het leuker
engage: Wie is er van de partij?
soft_sell: Tot dan!
remark: Wie is erbij?
remark: Tot dan!
save: Bewaar dit, dan [heb je|hebt u|hebben jullie] de info bij de hand.
share: Stuur dit naar iemand die mee moet.
share: Stuur dit naar {audience} en kom samen.
fallbackTag: uitje
fallbackTag: uittip
fallbackTag: eropuit`),
  goods: parseCategory(`
hook: Voor op het lijstje
hook: Al gezien?
hook: Voor de liefhebbers
hook: Even uitgelicht
engage: Wat [vind je|vindt u|vinden jullie] ervan?
remark: Wie <maak ik|maken we> hier blij mee?
save: Bewaar dit, dan [vind je|vindt u|vinden jullie] het zo terug.
share: Stuur dit naar iemand die hier blij van wordt.
share: Stuur dit naar {audience}.`),
  promotion: parseCategory(`
hook: Iets voor [jou|u|jullie]?
hook: Hoe klinkt dit?
hook: Niet te missen
hook: Het overwegen waard
hook: Even een seintje
hook: Zegt het voort
hook: Goed om te weten
hook: Voor wie het gemist heeft
engage: Wie heeft er interesse?
remark: Interesse? Laat het <me|ons> weten.
save: Bewaar dit, dan [vind je|vindt u|vinden jullie] het zo terug.
share: Stuur dit naar iemand die dit niet mag missen.
share: Stuur dit naar {audience}.
fallbackTag: steunlokaal
fallbackTag: kleineondernemer
fallbackTag: lokaalondernemen`),
  newContent: parseCategory(`
hook: Vers van de pers
hook: Even tijd over?
hook: Net uit
hook: Voor in de pauze
hook: Ga er even voor zitten
hook: Voor wie het gemist heeft
engage: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
remark: Benieuwd wat [je ervan vindt|u ervan vindt|jullie ervan vinden].
save: Nu geen tijd? Bewaar dit voor later.
share: Stuur dit naar iemand die dit niet mag missen.
share: Deel dit met {audience}.`),
  hiring: parseCategory(`
hook: Versterking gezocht
hook: Toe aan iets nieuws?
hook: Vacature
hook: Er is plek in het team
hook: Kom bij <mij|ons> werken
engage: Interesse? Neem contact op.
soft_sell: Interesse? Neem contact op.
remark: <Ik maak|We maken> graag kennis.
save: Interesse? Bewaar deze vacature.
share: Iemand in gedachten? Stuur dit door.
share: Deel dit met iemand die hier zou passen.
tag: vacature
fallbackTag: werkenbij
fallbackTag: collegagezocht`),
  callout: parseCategory(`
hook: Oproepje
hook: Wie o wie?
hook: Vragen staat vrij
hook: Wie helpt?
hook: Zegt het voort
engage: Laat het <me|ons> weten.
soft_sell: Laat het <me|ons> weten.
remark: Laat het <me|ons> weten.
remark: <Ik hoor|We horen> het graag.
save: Bewaar dit voor als [je|u|jullie] iemand [weet|weet|weten].
share: Iemand in gedachten? Stuur dit door.`),
  recruitment: parseCategory(`
hook: Wie o wie?
hook: Oproepje
hook: Iets voor [jou|u|jullie]?
hook: Wie kent er iemand?
hook: Zegt het voort
hook: Wie meldt zich?
remark: <Ik hoor|We horen> het graag.
save: Interesse? Bewaar deze post.
share: Iemand in gedachten? Stuur dit door.
fallbackTag: gezocht
fallbackTag: oproep`),
};
